import { trueClock, trueFix } from './stamp.js';
import { milliVelocity, nameOf, tracedArrivals, windowOf } from './truth.js';

// Where the rules leave room, a flag may be there or not.
const EITHER = 'either';

const CLOCK_FLAGS = ['clock offset', 'unsynced clock', 'clock unverified', 'impossible time'];

/** The server logs a contact once a minute at most, and knows a device by the key of its session. */
const lateUpload = ({ record, press, receivedAt }, time, { diary, ownerOfToken }) => {
  if (receivedAt - time <= 7_200_000) return false;
  const contacts = diary.calls.filter(
    ({ at, phone, token }) =>
      phone === press.phone &&
      ownerOfToken.get(token) === record.userId &&
      at > time &&
      receivedAt - at > 600_000,
  );
  const isKnownDevice = ({ token }) =>
    diary.calls.some((it) => it.token === token && it.keyId === record.keyId && it.at < receivedAt);
  if (contacts.some((it) => it.at > time + 60_000 && isKnownDevice(it))) return true;
  return contacts.length > 0 && EITHER;
};

/** Judged on the true order of the presses, not on the seqs that the phone gave them. */
const outOfSequence = ({ record, press }, earlier) => {
  const others = earlier
    .filter((it) => it.record.keyId === record.keyId && it.press !== press)
    .sort((a, b) => a.record.ntpTime - b.record.ntpTime);
  const clashes = (other) =>
    other.record.ntpTime <= record.ntpTime === other.press.number > press.number;
  const neighbours = [
    others.findLast((it) => it.record.ntpTime <= record.ntpTime),
    others.find((it) => it.record.ntpTime > record.ntpTime),
  ];
  const hasTwin = earlier.some((it) => it.press === press);
  if (!hasTwin && neighbours.some((it) => it && clashes(it))) return true;
  return others.some(clashes) && EITHER;
};

const expectedFlags = (traced, earlier, { clock, fix }, outcome) => {
  const { arrival, press, receivedAt } = traced;
  const { time } = clock;
  const window = windowOf(outcome, arrival.categoryId);
  const verdict = outcome.verdicts.get(arrival.id);
  return {
    'outside race window': time < window.start || time > window.end,
    'during pause': window.pauses.some(([from, to]) => from < time && time < to),
    'implausible speed': milliVelocity(window, press.fancier.distanceM, time) > 2_500_000,
    'far from loft': fix?.metres > 200,
    'poor accuracy': fix?.accuracyM > 100,
    'no GPS fix': !fix,
    'mock location': Boolean(fix?.mocked),
    'clock offset': Math.abs(clock.offsetMs) > 120_000,
    'unsynced clock': !clock.synced,
    'clock unverified': !clock.unbroken && Math.abs(receivedAt - time) > 10_000,
    'impossible time': time - receivedAt > 5000,
    'late upload': lateUpload(traced, time, outcome),
    'out of sequence': outOfSequence(traced, earlier),
    'second arrival': earlier.some((it) => it.arrival.entryId === arrival.entryId),
    'photo missing': Boolean(verdict?.approved && verdict.withoutPhoto),
  };
};

const faultsOf = (traced, earlier, outcome) => {
  const { arrival, press } = traced;
  const clock = trueClock(traced);
  const { fix, fault = clock.fault } = trueFix(traced);
  if (fault) return [fault];

  const flags = arrival.flags.map(({ name }) => name);
  const expected = expectedFlags(traced, earlier, { clock, fix }, outcome);
  const gainedMs = press.at - arrival.ntpTime;
  const isMarked = flags.some((name) => CLOCK_FLAGS.includes(name));
  return [
    arrival.ntpTime !== clock.time && `is ${arrival.ntpTime - clock.time} ms from its true stamp`,
    gainedMs > 10_000 && !isMarked && `gained ${gainedMs} ms with no flag`,
    clock.unbroken && Math.abs(gainedMs) > 5000 && `is ${gainedMs} ms out on an unbroken counter`,
    ...flags.map((name) => !expected[name] && `is wrongly flagged "${name}"`),
    ...Object.keys(expected).map(
      (name) => expected[name] === true && !flags.includes(name) && `lacks the flag "${name}"`,
    ),
  ].filter(Boolean);
};

/** Each arrival has its true time, and exactly the flags that what really happened calls for. */
export const checkFlags = (outcome) =>
  tracedArrivals(outcome).flatMap((traced, index, all) =>
    faultsOf(traced, all.slice(0, index), outcome).map(
      (fault) => `Misjudged: ${nameOf(traced.press)} ${fault}.`,
    ),
  );
