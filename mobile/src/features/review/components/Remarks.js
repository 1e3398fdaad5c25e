import { useNavigation } from '@react-navigation/native';
import { Button, FlagList, Notice, Row, Stack, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { capitalise } from '../../../utils/words';
import { Mark } from '../../results/components/Mark';
import { attemptText } from '../reviewText';

const RETURNED = 'It has changed since it was approved. Look again, then confirm or reverse.';

const Verdict = ({ card: { id, raceId, ring, status, decision, rejectReason } }) => {
  const navigation = useNavigation();
  const approved = status === 'approved';
  return (
    <Row>
      <Stack gap="xs" grow>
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
      <Button
        kind="plain"
        icon="history"
        title="Log"
        label={`Log of ${ring}`}
        onPress={() => navigation.navigate('RaceLog', { raceId, arrivalId: id, ring })}
      />
    </Row>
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
