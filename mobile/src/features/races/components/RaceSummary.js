import { flyingEndsAt } from '@pigeon-race/rules';
import { Notice, Row, Text } from '../../../components';
import { formatClockTime, formatDayAndTime } from '../../../utils/times';
import { RaceStatusPill } from './RaceStatusPill';

const LINES = {
  draft: () => 'Only admins see it until it is published.',
  open: ({ enrolmentOpen, startAt }) =>
    enrolmentOpen ? `Enrol before ${formatDayAndTime(startAt)}` : 'Enrolment has closed.',
  live: ({ endAt }) => `Flying until ${formatDayAndTime(endAt)}`,
  paused: ({ pauses }) => `Since ${formatClockTime(pauses.at(-1).from)}`,
  closed: (race) => `Ended ${formatDayAndTime(flyingEndsAt(race))}`,
};

const UNRESUMED =
  'This race ended while paused. Its results are provisional until an admin says when flying resumed.';

export const RaceSummary = ({ race }) => (
  <>
    <Row wrap gap="sm">
      <RaceStatusPill status={race.status} />
      <Text variant="small" tone="muted">
        {LINES[race.status](race)}
      </Text>
    </Row>
    <Notice tone="warning" message={race.endedWhilePaused && UNRESUMED} />
  </>
);
