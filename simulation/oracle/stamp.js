// What a phone may put in a record: which sync and which fix, given all that it really received.

const sameSpell = (a, b) => a.spell !== null && a.spell === b.spell;

const roundTripOf = (sync) => sync.at - sync.sent.at;

const isUsable = (sync) => sameSpell(sync.sent, sync) && roundTripOf(sync) <= 10_000;

/** This run of the engine made the sync, or an earlier one had every chance to store it. */
const mustRemember = (press) => (sync) =>
  sync.run === press.run ||
  (sync.run?.endedAt - sync.at > 60_000 && press.lastDiskTroubleAt < sync.at);

/** Gives { time, offsetMs, synced, unbroken, syncedAt, serverErrorMs }, or { fault }. */
export const trueClock = ({ record, press }) => {
  const received = press.phone.syncs.filter((sync) => sync.at < press.at && isUsable(sync));
  const owed = received.filter(mustRemember(press));
  const sync = press.phone.syncs.find(
    (it) =>
      it.wallTime === record.sync?.wallTime &&
      it.counterMs === record.sync.counterMs &&
      roundTripOf(it) === record.sync.roundTripMs,
  );
  if (record.sync && !(sync && isUsable(sync))) return { fault: 'names a sync that never was' };
  const unbroken = Boolean(sync) && sameSpell(sync, press);
  if (!sync && owed.length > 0) return { fault: 'forgot its sync' };
  if (!unbroken && owed.some((it) => sameSpell(it, press))) return { fault: 'used a stale sync' };

  const sinceSyncMs = sync && (unbroken ? press.at - sync.at : press.wallTime - sync.wallTime);
  if (!sync || Math.abs(sinceSyncMs) > 86_400_000) {
    return { time: press.wallTime, offsetMs: 0, synced: false, unbroken, serverErrorMs: 0 };
  }
  const syncedTo = sync.serverTime + Math.round(roundTripOf(sync) / 2);
  return {
    time: syncedTo + sinceSyncMs,
    offsetMs: syncedTo - sync.wallTime,
    synced: true,
    unbroken,
    syncedAt: sync.at,
    serverErrorMs: sync.serverErrorMs,
  };
};

/** Gives { fix }, which is undefined if there was none to have, or { fault }. */
export const trueFix = ({ record, press }) => {
  const { fixes, gpsStops, lastDiskTroubleAt } = press.phone;
  const close = fixes.filter(
    (fix) => sameSpell(fix, press) && Math.abs(fix.at - press.at) <= 30_000,
  );
  const fix = close.find(({ accuracyM }) => accuracyM === record.fix?.accuracyM);
  if (record.fix) return fix ? { fix } : { fault: 'holds a fix from some other time' };

  const wasInHand = ({ at, app }) => app === press.app && at < press.at;
  const couldBeStored = ({ at, run }) =>
    run === press.run &&
    at > press.at &&
    run.endedAt > at + 5000 &&
    lastDiskTroubleAt < press.at &&
    !gpsStops.some((stop) => press.at <= stop && stop <= at);
  return close.some((it) => wasInHand(it) || couldBeStored(it)) ? { fault: 'dropped its fix' } : {};
};
