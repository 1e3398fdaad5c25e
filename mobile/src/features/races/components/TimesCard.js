import { formatDuration, MINUTE } from '@pigeon-race/rules';
import { Card, Fact, SectionTitle } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { describeNight, describePause } from '../raceText';
import { FirstFew } from './FirstFew';

const Span = ({ label, hours, length }) => (
  <Fact label={label} value={length ? `${hours}\n${length}` : hours} />
);

// Its two dates do not fit one line of a small phone.
const Night = ({ hours, length }) => (
  <Span label="Night" hours={hours.replace(' to ', '\nto ')} length={length} />
);

export const TimesCard = ({ race }) => (
  <>
    <SectionTitle title="Times" />
    <Card>
      <Fact label="Start" value={formatDayAndTime(race.startAt)} />
      <Fact label="End" value={formatDayAndTime(race.endAt)} />
      {race.closedAt !== null && <Fact label="Closed at" value={formatDayAndTime(race.closedAt)} />}
      <FirstFew items={race.nights ?? []} noun="night">
        {(night) => <Night key={night.from} {...describeNight(night)} />}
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
