import { FlagList, Mark, Notice, Stack, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { capitalise, countOf } from '../../../utils/words';
import { attemptText, twinText } from '../reviewText';

const RETURNED = 'It has changed since it was approved. Look again, then confirm or reverse.';

const AFTER_FINAL = 'It came after the result was made final, and changes nothing in it.';

const Verdict = ({ card: { status, decision, rejectReason } }) => {
  const approved = status === 'approved';
  return (
    <Stack gap="xs">
      <Mark
        icon={approved ? 'check-circle' : 'close-circle'}
        tone={approved ? 'good' : 'bad'}
        label={`${capitalise(status)} by ${decision.byName}`}
      />
      {Boolean(rejectReason) && <Text>{rejectReason}</Text>}
      <Text variant="small" tone="muted">
        {formatDayAndTime(decision.at)}
      </Text>
    </Stack>
  );
};

/** All that is out of the ordinary about an arrival, and what was decided. */
export const Remarks = ({ card }) => (
  <>
    <FlagList flags={card.flags} />
    {card.otherAttempts.map((attempt) => (
      <Mark key={attempt.id} icon="repeat" tone="info" label={attemptText(attempt)} />
    ))}
    {card.attemptCount > card.otherAttempts.length + 1 && (
      <Mark
        icon="repeat"
        tone="warning"
        label={`${countOf(card.attemptCount, 'attempt')} in all`}
      />
    )}
    {card.samePhoto.map((twin) => (
      <Mark key={twin.id} icon="link-variant" tone="info" label={twinText(twin)} />
    ))}
    {card.reversal && (
      <Mark icon="undo" tone="info" label={`Decision reversed: ${card.reversal.reason}`} />
    )}
    {card.decision && <Verdict card={card} />}
    <Notice tone="info" message={card.afterFinal && AFTER_FINAL} />
    <Notice tone="info" message={card.needsConfirmation && RETURNED} />
  </>
);
