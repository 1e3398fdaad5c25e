import { formatDuration, MINUTE } from '@pigeon-race/rules';
import { Card, Fact, SectionTitle } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { describeNight, describePause } from '../raceText';
import { FirstFew } from './FirstFew';

const Span = ({ label, hours, length }) => (
  <Fact label={label} value={[hours, length].filter(Boolean).join('\n')} />
);

export const TimesCard = ({ race }) => (
  <>
    <SectionTitle title="Times" />
    <Card>
      <Fact label="Start" value={formatDayAndTime(race.startAt)} />
      <Fact label="End" value={formatDayAndTime(race.endAt)} />
      {race.closedAt !== null && <Fact label="Closed at" value={formatDayAndTime(race.closedAt)} />}
      <FirstFew items={race.nights ?? []} noun="night">
        {(night) => <Span key={night.from} label="Night" {...describeNight(night)} />}
      </FirstFew>
      {race.pauses.map((pause) => (
        <Span key={pause.from} label="Pause" {...describePause(pause, race)} />
      ))}
      {race.reportWithinMin > 0 && (
        <Fact label="Report within" value={formatDuration(race.reportWithinMin * MINUTE)} />
      )}
    </Card>
  </>
);
