import { formatDuration, SECOND } from '@pigeon-race/rules';
import { Card, Fact, SectionTitle, Stack, Text } from '../../../components';
import { formatClockTime, formatDay, formatDayAndTime } from '../../../utils/times';

const describePause = ({ from, to }, { startAt }) => {
  const timeOf = (time) =>
    formatDay(time) === formatDay(startAt)
      ? formatClockTime(time)
      : `${formatDay(time)}, ${formatClockTime(time)}`;
  if (to === null) return `${timeOf(from)}, not resumed`;
  const lengthMs = Math.round((to - from) / SECOND) * SECOND;
  return `${timeOf(from)} to ${timeOf(to)}\n${formatDuration(lengthMs)}`;
};

export const TimesCard = ({ race }) => (
  <>
    <SectionTitle title="Times" />
    <Card>
      <Fact label="Start" value={formatDayAndTime(race.startAt)} />
      <Fact label="End" value={formatDayAndTime(race.endAt)} />
      {race.closedAt !== null && <Fact label="Closed at" value={formatDayAndTime(race.closedAt)} />}
      {race.pauses.map((pause) => (
        <Fact key={pause.from} label="Pause" value={describePause(pause, race)} />
      ))}
      {race.corrections.map(({ at, byName, reason }, index) => (
        <Stack key={index} gap="none">
          <Text variant="small" tone="muted">
            Corrected by {byName}, {formatDayAndTime(at)}
          </Text>
          <Text>{reason}</Text>
        </Stack>
      ))}
    </Card>
  </>
);
