import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Stack, Text } from '../../../components';
import { canOpenSettings, openSettings } from '../../../services/device';

export const CheckRow = ({ check: { tone, icon, title, advice }, children }) => (
  <Row style={styles.row}>
    <Icon name={icon} tone={tone} />
    <Stack gap="xs" grow>
      <Text variant="strong" tone={tone === 'good' ? 'text' : tone}>
        {title}
      </Text>
      {Boolean(advice) && (
        <Text variant="small" tone="muted">
          {advice}
        </Text>
      )}
      {children}
    </Stack>
  </Row>
);

/** The way to allow `name`, the camera or location, from where its permission now stands. */
export const AllowAction = ({ name, permission, kind }) => {
  if (permission.state === 'undetermined') {
    return <Button kind={kind} title={`Allow ${name}`} onPress={permission.request} />;
  }
  if (canOpenSettings) return <Button kind={kind} title="Open Settings" onPress={openSettings} />;
  return (
    <Text variant="small">
      Allow {name} in the site settings beside the address bar, then reload. The address must start
      with https.
    </Text>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
