import { flyingEndsAt } from '@pigeon-race/rules';
import { Notice, Row, Text } from '../../../components';
import { formatDayAndTime, formatTimeSince } from '../../../utils/times';
import { stageOf } from '../raceStatus';
import { basketingText, missingNightText, movedText } from '../raceText';
import { RaceStatusPill } from './RaceStatusPill';

const LINES = {
  draft: () => 'Only admins see it until it is published.',
  open: ({ enrolmentOpen, startAt }) =>
    `${enrolmentOpen ? 'Enrol before' : 'Starts'} ${formatDayAndTime(startAt)}`,
  live: ({ endAt }) => `Flying until ${formatDayAndTime(endAt)}`,
  paused: ({ pauses, startAt }) => `Since ${formatTimeSince(startAt, pauses.at(-1).from)}`,
  closed: (race) => `Ended ${formatDayAndTime(flyingEndsAt(race))}`,
  cancelled: () => 'Called off. It gives no places or points.',
};

const UNRESUMED =
  'This race ended while paused. Its results are provisional until an admin says when flying resumed.';

const clockText = ({ problem }) =>
  `The server has lost its time source, so its clock may drift, and every phone's with it. Tell whoever runs it: “${problem}”`;

export const RaceSummary = ({ race }) => (
  <>
    <Row wrap gap="sm">
      <RaceStatusPill status={stageOf(race)} />
      <Text variant="small" tone="muted">
        {LINES[race.status](race)}
      </Text>
    </Row>
    {Boolean(race.basketing) && (
      <Text variant="small" tone="muted">
        {basketingText(race)}
      </Text>
    )}
    <Notice tone="info" icon="calendar-arrow-right" message={movedText(race)} />
    <Notice tone="warning" message={race.endedWhilePaused && UNRESUMED} />
    <Notice
      tone="warning"
      icon="weather-night"
      message={race.status !== 'cancelled' && missingNightText(race)}
    />
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={race.serverClock && clockText(race.serverClock)}
    />
  </>
);
