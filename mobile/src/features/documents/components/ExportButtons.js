import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components';

export const ExportButtons = ({ race }) => {
  const navigation = useNavigation();
  if (race.myRole !== 'admin' || race.status !== 'closed') return null;

  const opening = (screen) => () => navigation.navigate(screen, { raceId: race.id });
  return (
    <Row wrap>
      <Button
        title="Export PDF"
        icon="file-pdf-box"
        kind="secondary"
        grow
        onPress={opening('ResultsPdf')}
      />
      <Button
        title="Certificates"
        icon="certificate-outline"
        kind="secondary"
        grow
        onPress={opening('Certificates')}
      />
    </Row>
  );
};
