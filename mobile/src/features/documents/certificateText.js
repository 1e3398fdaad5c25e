import { formatDuration } from '@pigeon-race/rules';
import { formatTimeSince } from '../../utils/times';
import { countOf } from '../../utils/words';
import { describeCorrection, missingNightText } from '../races/raceText';
import { remarksOn } from './documentText';

const CORRECTIONS_NAMED = 2;
const WORD_JOINER = '\u2060';

export const flightText = ({ startAt, ntpTime, flightMs, nightMs, pausedMs }) => {
  const parts = Object.entries({ flying: flightMs, darkness: nightMs, pause: pausedMs })
    .filter(([, ms]) => ms > 0)
    .map(([name, ms]) => `${formatDuration(ms)} of ${name}`);
  return `Clocked ${formatTimeSince(startAt, ntpTime)}, after ${parts.join(', ')}`;
};

/** There is room for only the latest of those that are about the whole race, or this bird. */
const correctionLines = ({ corrections, correctionCount }, winner) => {
  const named = corrections
    .filter(({ ring }) => !ring || ring === winner.ring)
    .slice(-CORRECTIONS_NAMED)
    .map(describeCorrection);
  const others = correctionCount - named.length;
  const selfCorrectors = new Set(corrections.filter((it) => it.ownBird).map((it) => it.byName));
  return [
    ...named.map(({ title, reason }) => (reason ? `${title}: “${reason}”` : title)),
    others > 0 && `The results list ${countOf(others, 'further correction')}`,
    ...[...selfCorrectors].map((name) => `A correction by ${name} touches their own bird`),
  ];
};

/** A line may break after any hyphen, so those of a ring are joined to what follows. */
export const smallPrint = (race, winner) =>
  [...remarksOn(winner), missingNightText(race), ...correctionLines(race, winner)]
    .filter(Boolean)
    .join(' · ')
    .replace(/[A-Z\d]-(?=[A-Z\d])/g, `$&${WORD_JOINER}`);
