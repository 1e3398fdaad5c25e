import { reasonSchema } from '@pigeon-race/rules';
import { StyleSheet } from 'react-native';
import {
  ConfirmDialog,
  Dialog,
  Row,
  SubmitButton,
  Text,
  TextField,
  Touchable,
  useSchemaForm,
} from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { colors, radius, space } from '../../../theme/theme';
import { approveArrival, isRejectedAlone, rejectArrival, reverseDecision } from '../reviewSlice';

const REASONS_TO_REJECT = [
  'Wrong seal',
  'Ring cannot be read',
  'Wrong bird',
  'Not at the loft',
  'Time is in doubt',
  'Clocked twice',
];

const REASONS_TO_REVERSE = ['Decided by mistake', 'New evidence', 'Protest upheld'];

const DAMAGED = 'The file that came cannot be opened as a photo.';
const ON_ITS_WAY = 'When the photo comes, the arrival returns here to be confirmed.';

const ReasonDialog = ({ card, command, verb, reasons, onOutcome, ...dialog }) => {
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    save:
      ({ reason }) =>
      async (dispatch) => {
        const ended = await dispatch(command({ card, reason }));
        onOutcome({ value: ended.payload, error: ended.error });
        return ended;
      },
  });
  const typed = form.watch('reason');

  return (
    <Dialog title={`${verb} ${card.ring}?`} {...dialog}>
      <Row wrap gap="sm">
        {reasons.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === typed}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            style={[styles.choice, reason === typed && styles.chosen]}
          >
            <Text variant="label" tone={reason === typed ? 'onAccent' : 'text'}>
              {reason}
            </Text>
          </Touchable>
        ))}
      </Row>
      <TextField form={form} name="reason" label="Reason" placeholder="Pick one, or type" />
      <SubmitButton form={form} kind="danger" title={verb} />
    </Dialog>
  );
};

const alsoRejected = (card) => {
  const twins = card.samePhoto.filter(({ status }) => ['uploaded', 'flagged'].includes(status));
  if (twins.length === 0 || isRejectedAlone(card)) return '';
  return `This also rejects it in ${twins.map(({ categoryName }) => categoryName).join(', ')}. `;
};

export const RejectDialog = (props) => (
  <ReasonDialog
    verb="Reject"
    message={`${alsoRejected(props.card)}The fancier will see your reason.`}
    command={rejectArrival}
    reasons={REASONS_TO_REJECT}
    {...props}
  />
);

export const ReverseDialog = (props) => (
  <ReasonDialog
    verb="Reverse"
    message="The arrival will wait for review again. The fancier will see your reason."
    command={reverseDecision}
    reasons={REASONS_TO_REVERSE}
    {...props}
  />
);

export const WithoutPhotoDialog = ({ card, onOutcome, onClose }) => {
  const { run, busy, error } = useCommand(approveArrival);
  return (
    <ConfirmDialog
      kind="primary"
      title={`Approve ${card.ring} without its photo?`}
      message={`The result will say "photo missing". ${card.photoDamaged ? DAMAGED : ON_ITS_WAY}`}
      confirmTitle="Approve without the photo"
      busy={busy}
      error={error}
      onConfirm={async () => onOutcome(await run({ card, withoutPhoto: true }))}
      onClose={onClose}
    />
  );
};

const styles = StyleSheet.create({
  choice: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
