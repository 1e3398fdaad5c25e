import { Linking, Platform } from 'react-native';
import { Button } from '../../../components';

/** A web link opens the app by itself only where the server's operator has set that up. */
export const OpenInAppButton = ({ token }) =>
  Platform.OS === 'web' && (
    <Button
      kind="secondary"
      icon="cellphone"
      title="Open in the app"
      onPress={() => Linking.openURL(`pigeonrace://invite/${encodeURIComponent(token)}`, '_self')}
    />
  );
