import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { colors, radius, space } from '../theme/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** Mount it to show it. It draws its own closing button, titled `closeTitle`. */
export const Dialog = ({ title, message, onClose, closeTitle = 'Cancel', children }) => (
  <Modal
    isVisible
    avoidKeyboard
    aria-label={title}
    animationIn="fadeIn"
    animationInTiming={120}
    backdropOpacity={0.8}
    onBackButtonPress={onClose}
    onBackdropPress={onClose}
  >
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.dialog}
      contentContainerStyle={styles.content}
    >
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(message) && <Text tone="muted">{message}</Text>}
      {children}
      <Button kind="secondary" title={closeTitle} onPress={onClose} />
    </ScrollView>
  </Modal>
);

/** `busy` and `error` are those of the command that it confirms. */
export const ConfirmDialog = ({
  confirmTitle,
  onConfirm,
  kind = 'danger',
  busy,
  error,
  ...dialog
}) => (
  <Dialog {...dialog}>
    <Notice message={error?.message} />
    <Button kind={kind} title={confirmTitle} busy={busy} onPress={onConfirm} />
  </Dialog>
);

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
});
