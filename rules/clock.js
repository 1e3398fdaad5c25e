import { DAY, HOUR, SECOND } from './time.js';

// A reading is { wallTime, counterMs, counterId }. The user can set the wall clock but not the
// counter, and two readings share a counterId only if it counted all the time between them.
// A sync is a reading plus { serverTime, roundTripMs }.

export const SYNC_LIFETIME_MS = DAY;
const RECENT_SYNC_MS = HOUR;
// A sync is wrong by half its round trip at most, so this keeps an honest phone within 5 s.
const SLOWEST_ROUND_TRIP_MS = 10 * SECOND;
const MUCH_SLOWER_MS = 250;

export const isUnbroken = (earlier, later) =>
  earlier !== null &&
  earlier.counterId !== null &&
  earlier.counterId === later.counterId &&
  later.counterMs >= earlier.counterMs;

/** By the counter where that can be trusted, else by the wall clock. */
export const elapsedMs = (earlier, later) =>
  isUnbroken(earlier, later)
    ? later.counterMs - earlier.counterMs
    : later.wallTime - earlier.wallTime;

/** Null when the round trip cannot be trusted. The server is taken to answer half way through. */
export const syncFromRoundTrip = (sent, serverTime, received) => {
  if (!isUnbroken(sent, received)) return null;
  const roundTripMs = elapsedMs(sent, received);
  if (roundTripMs > SLOWEST_ROUND_TRIP_MS) return null;
  return { serverTime: serverTime + Math.round(roundTripMs / 2), roundTripMs, ...received };
};

/** A slow sync never replaces a much faster one that is recent and still unbroken. */
export const betterSync = (held, fresh) => {
  const heldStands =
    isUnbroken(held, fresh) &&
    elapsedMs(held, fresh) <= RECENT_SYNC_MS &&
    fresh.roundTripMs > 2 * held.roundTripMs + MUCH_SLOWER_MS;
  return heldStands ? held : fresh;
};

/** The time at `reading`, given the last sync (or null), and how far it can be trusted. */
export const stampTime = (sync, reading) => {
  const unbroken = isUnbroken(sync, reading);
  if (sync === null || Math.abs(elapsedMs(sync, reading)) > SYNC_LIFETIME_MS) {
    return { ntpTime: reading.wallTime, offsetMs: 0, synced: false, unbroken };
  }
  return {
    ntpTime: sync.serverTime + elapsedMs(sync, reading),
    offsetMs: sync.serverTime - sync.wallTime,
    synced: true,
    unbroken,
  };
};
