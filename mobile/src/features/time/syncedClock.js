import { betterSync, stampTime, syncFromRoundTrip } from '@pigeon-race/rules';
import { parseStored } from '../../utils/stored.js';
import { oneAtATime } from '../../utils/turns.js';

const STORED_AS = 'sync';
const VERSION = 1;
const ROUND_TRIPS = 3;
const TIMES = ['serverTime', 'roundTripMs', 'wallTime', 'counterMs'];

const isSync = (sync) => TIMES.every((name) => Number.isSafeInteger(sync?.[name]));

/**
 * Holds the phone's last good sync with the server, across restarts. `onTouch` is told whether the
 * server answered each attempt. Nothing here rejects.
 */
export const createSyncedClock = ({ api, storage, readClock, signal, onSync, onTouch }) => {
  let held = null;

  const hold = (sync) => {
    held = sync;
    onSync(sync);
  };

  const ready = storage.getItem(STORED_AS).then(
    (text) => {
      const sync = parseStored(text, VERSION)?.sync;
      if (isSync(sync)) hold(sync);
    },
    () => {},
  );

  const roundTrip = async () => {
    const sent = readClock();
    const reply = await api.get('/time').catch(() => null);
    const sync = syncFromRoundTrip(sent, reply?.now ?? NaN, readClock());
    return isSync(sync) ? sync : null;
  };

  const sync = oneAtATime(async () => {
    await ready;
    const before = held;
    let shortestMs = Infinity;
    for (let trip = 0; trip < ROUND_TRIPS && !signal.aborted; trip += 1) {
      const fresh = await roundTrip();
      if (!fresh) break;
      // Each is held as it comes, because a bird may land before the last trip is back.
      if (fresh.roundTripMs < shortestMs) hold(betterSync(before, fresh));
      shortestMs = Math.min(shortestMs, fresh.roundTripMs);
    }
    onTouch?.(shortestMs < Infinity);
    if (held === before) return;
    // On a full disk it still serves this run of the app.
    await storage
      .setItem(STORED_AS, JSON.stringify({ version: VERSION, sync: held }))
      .catch(() => {});
  });

  return { ready, sync, heldSync: () => held, now: () => stampTime(held, readClock()).ntpTime };
};
