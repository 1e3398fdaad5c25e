import { FlagList, Mark, Notice, Stack, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { capitalise } from '../../../utils/words';
import { attemptText } from '../reviewText';

const RETURNED = 'It has changed since it was approved. Look again, then confirm or reverse.';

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
    {card.decision && <Verdict card={card} />}
    <Notice tone="info" message={card.needsConfirmation && RETURNED} />
  </>
);
