import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  info: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

/** Draws nothing without a message, so `message={error?.message}` needs no condition. */
export const Notice = ({ message, tone = 'bad', icon = ICONS[tone], action }) =>
  Boolean(message) && (
    <Row role="alert" style={[styles.notice, { borderColor: colors[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </Row>
  );

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  message: { flex: 1, paddingVertical: space.md },
});
