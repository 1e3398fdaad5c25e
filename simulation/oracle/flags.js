import { clockFlags, EITHER } from './clockFlags.js';
import { trueClock, trueFix } from './stamp.js';
import { courseOf, metresBetween, milliVelocity, nameOf, timeOfDay } from './truth.js';

const CLOCK_FLAGS = [
  ...['clock offset', 'unsynced clock', 'clock unverified', 'impossible time'],
  'server clock changed',
];

/** Judged on the true order of the presses, not on the seqs that the phone gave them. */
const outOfSequence = ({ receipt, press, time }, { books, diary }) => {
  const cameFirst = (it) => diary.events.indexOf(it.receipt) < diary.events.indexOf(receipt);
  const earlier = books.arrivals.filter((it) => it.receipt && cameFirst(it));
  const others = earlier
    .filter((it) => it.receipt.record.keyId === receipt.record.keyId && it.press !== press)
    .sort((a, b) => a.time - b.time);
  const clashes = (other) => other.time <= time === other.press.number > press.number;
  const neighbours = [
    others.findLast((it) => it.time <= time),
    others.find((it) => it.time > time),
  ];
  const hasTwin = earlier.some((it) => it.press === press);
  if (!hasTwin && neighbours.some((it) => it && clashes(it))) return true;
  return others.some(clashes) && EITHER;
};

const placeFlags = (fix, { entry }, { books: { liberation, pins } }) => {
  if (!fix) return { 'no GPS fix': true };
  const pin = pins[entry.userId];
  const isFar = metresBetween(fix.position, pin) > 200;
  const shortM = metresBetween(liberation, pin) - metresBetween(liberation, fix.position);
  return {
    'far from loft': isFar,
    'short of the loft': !isFar && shortM > 50 + fix.accuracyM,
    'poor accuracy': fix.accuracyM > 100,
    'mock location': fix.mocked,
  };
};

/** Those that a hand entry can have too. */
const raceFlags = (arrival, outcome) => {
  const { entry, time, verdict, receipt, claimed } = arrival;
  const course = courseOf(outcome, entry);
  const isInside = (spans) => spans.some(([from, to]) => from < time && time < to);
  return {
    'outside race window': time < course.start || time > course.end,
    'during pause': isInside(course.pauses),
    'in the dark': isInside(course.nights),
    'implausible speed': milliVelocity(course, time) > 2_500_000,
    'second arrival': outcome.books.arrivals.find((it) => it.entry === entry) !== arrival,
    'photo missing': Boolean(verdict?.withoutPhoto),
    'entered by hand': !receipt,
    'wrong bird reported': Boolean(claimed),
  };
};

const differences = (flags, expected) => [
  ...flags.map((name) => !expected[name] && `is wrongly flagged "${name}"`),
  ...Object.keys(expected).map(
    (name) => expected[name] === true && !flags.includes(name) && `lacks the flag "${name}"`,
  ),
];

const faultsOfRecord = (arrival, flags, outcome) => {
  const { press, receipt, time } = arrival;
  const { record } = receipt;
  const clock = trueClock({ record, press });
  const { fix, fault = clock.fault } = trueFix({ record, press });
  if (fault) return [fault];

  const gainedMs = press.at - time;
  const ownErrorMs = Math.abs(gainedMs + clock.serverErrorMs);
  const isMarked = flags.some((name) => CLOCK_FLAGS.includes(name));
  const gainThatCountsMs = gainedMs + (outcome.books.stepWaits ? clock.serverErrorMs : 0);
  const named = outcome.entries.find(({ id }) => id === record.entryId);
  const isCredited = ({ entry }) => entry.birdId !== named.birdId;
  return [
    time !== clock.time && `is ${time - clock.time} ms from its true stamp`,
    gainThatCountsMs > 10_000 && !isMarked && `gained ${gainedMs} ms with no flag`,
    clock.unbroken && clock.synced && ownErrorMs > 5000 && `is ${ownErrorMs} ms out, unbroken`,
    ...differences(flags, {
      ...raceFlags(arrival, outcome),
      ...placeFlags(fix, arrival, outcome),
      ...clockFlags(arrival, clock, outcome),
      'out of sequence': outOfSequence(arrival, outcome),
      'bad signature': record.deviceModel !== press.phone.model,
      'other bird named': isCredited(arrival),
      'credited away':
        !isCredited(arrival) &&
        outcome.books.arrivals.some((it) => it.press === press && isCredited(it)),
    }),
  ];
};

const faultsOf = (arrival, outcome) => {
  const shown = outcome.shown.find(({ id }) => id === arrival.id);
  if (!shown) return ['is missing'];
  const flags = shown.flags.map(({ name }) => name);
  return [
    shown.entryId !== arrival.entry.id && 'counts for another entry',
    shown.ntpTime !== arrival.time && 'is shown with another time',
    ...(arrival.receipt
      ? faultsOfRecord(arrival, flags, outcome)
      : differences(flags, raceFlags(arrival, outcome))),
  ].filter(Boolean);
};

/** Each arrival has its true time, and exactly the flags that what really happened calls for. */
export const checkFlags = (outcome) =>
  outcome.books.arrivals.flatMap((arrival) => {
    const name = arrival.press ? nameOf(arrival.press) : `Hand entry ${timeOfDay(arrival.time)}`;
    return faultsOf(arrival, outcome).map((fault) => `Misjudged: ${name} ${fault}.`);
  });
