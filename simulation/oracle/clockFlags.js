// Where the rules leave room, a flag may be there or not.
export const EITHER = 'either';

const LONGEST_ROUND_TRIP_MS = 10_000;

/** The step that may touch a record: one that came after its sync, of a clock in doubt at receipt. */
const stepNear = ({ receipt }, { syncedAt = receipt.trueAt }, { diary }) =>
  diary
    .of('clock step')
    .find(
      ({ at, byMs, since }) =>
        receipt.trueAt >= since && syncedAt < at + Math.abs(byMs) + LONGEST_ROUND_TRIP_MS,
    );

/** The server logs a contact once a minute at most, and knows a device by the key of its session. */
const wasOnlineSince = ({ receipt, press, time }, { diary, ownerOfToken }) => {
  const { record } = receipt;
  const calls = diary.events
    .slice(0, diary.events.indexOf(receipt))
    .filter(({ kind }) => kind === 'call');
  const contacts = calls.filter(
    ({ at, phone, token }) =>
      phone === press.phone &&
      ownerOfToken.get(token) === record.userId &&
      at > time &&
      receipt.at - at > 600_000,
  );
  const isKnownDevice = ({ token }) =>
    calls.some((it) => it.token === token && it.keyId === record.keyId);
  if (contacts.some((it) => it.at > time + 60_000 && isKnownDevice(it))) return true;
  return contacts.length > 0 && EITHER;
};

/**
 * A phone is judged as if the server's clock had been right. The server knows only the size of its
 * step, so it may let a phone off by twice that, and may never blame one that was within a limit.
 */
export const clockFlags = (arrival, clock, outcome) => {
  const { receipt } = arrival;
  const step = stepNear(arrival, clock, outcome);
  if (step && outcome.books.stepWaits) {
    const inDoubt = ['clock offset', 'clock unverified', 'impossible time', 'late upload'];
    return {
      ...Object.fromEntries(inDoubt.map((it) => [it, EITHER])),
      'unsynced clock': !clock.synced,
    };
  }
  const slackMs = 2 * Math.abs(step?.byMs ?? 0);
  const isOver = (value, limit) => value > limit && (value > limit + slackMs || EITHER);
  const errors = [clock.serverErrorMs, receipt.at - receipt.trueAt];
  const delayMs = receipt.trueAt - (clock.time - clock.serverErrorMs);
  const isLate = isOver(delayMs, 7_200_000);
  const wasOnline = isLate && wasOnlineSince(arrival, outcome);
  return {
    'server clock changed': errors.some((ms) => Math.abs(ms) > 2000) || (step && EITHER),
    'clock offset': isOver(Math.abs(clock.offsetMs - clock.serverErrorMs), 120_000),
    'unsynced clock': !clock.synced,
    'clock unverified': !clock.unbroken && isOver(Math.abs(delayMs), 10_000),
    'impossible time': isOver(-delayMs, 5000),
    'late upload': wasOnline && (isLate === true ? wasOnline : EITHER),
  };
};
