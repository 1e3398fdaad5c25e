import { formatCount } from '@pigeon-race/rules';
import { Notice, Row, Stack, Text } from '../../../components';
import { countOf } from '../../../utils/words';
import { RaceStatusPill } from '../../races/components/RaceStatusPill';
import { stageOf } from '../../races/raceStatus';
import { missingNightText } from '../../races/raceText';

const whyProvisional = ({ endedWhilePaused }, { undecided }) =>
  [
    'Provisional.',
    undecided > 0 && `${countOf(undecided, 'arrival')} still to be reviewed.`,
    endedWhilePaused && 'The race ended while paused: an admin must say when flying resumed.',
  ]
    .filter(Boolean)
    .join(' ');

export const ResultsSummary = ({ race, results, onReview }) => (
  <Stack gap="sm">
    <Row wrap spread>
      <RaceStatusPill status={stageOf(race)} />
      {race.status !== 'cancelled' && (
        <Text variant="small" tone="muted">
          {formatCount(results.clocked)} clocked of {formatCount(results.entered)} entered
        </Text>
      )}
    </Row>
    {results.provisional && (
      <Notice
        tone="warning"
        icon="timer-sand"
        message={whyProvisional(race, results)}
        action={
          race.myRole === 'admin' && results.undecided > 0 && { title: 'Review', onPress: onReview }
        }
      />
    )}
    <Notice tone="warning" icon="weather-night" message={missingNightText(race)} />
  </Stack>
);
