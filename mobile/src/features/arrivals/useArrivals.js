import { canClock, MINUTE, SECOND } from '@pigeon-race/rules';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useResource } from '../../store/useResource';
import { useSelectorInView } from '../../store/useSelectorInView';
import { selectInTouch } from '../time/timeSlice';
import { useFromNow } from '../time/useNow';
import { arrivalRows, birdsToClock, labelled } from './arrivalRows';
import {
  enteredRaces,
  myArrivals,
  myRaceArrivals,
  pastRace,
  selectReceipts,
} from './arrivalsSlice';
import { selectCaptures, selectIsSending } from './outboxSlice';

const POLL_MS = 15 * SECOND;

const useRows = (listed, raceId) => {
  const captures = useSelectorInView(selectCaptures);
  const receipts = useSelectorInView(selectReceipts);
  return useMemo(
    () =>
      arrivalRows({ captures, receipts, listed }).filter((row) => !raceId || row.raceId === raceId),
    [captures, receipts, listed, raceId],
  );
};

// A list that reloads would compete with the outbox for a poor link.
const usePolling = (wanted = true) => {
  const sending = useSelector((state) => wanted && selectIsSending(state));
  return { pollMs: POLL_MS, enabled: !sending };
};

export const useMyArrivals = () => {
  const resource = useResource(myArrivals, undefined, usePolling());
  return { resource, rows: useRows(resource.data) };
};

const offerOf = (race, now, clockInDoubt) => {
  if (!canClock(race, now, { clockInDoubt })) return '';
  if (race.status === 'closed') return 'late';
  return canClock(race, now) ? 'live' : 'doubt';
};

/**
 * Those of `races` in which a bird can be clocked now, as { race, offer }. The offer is "live",
 * "late" once the race is known to have closed, or "doubt" if only a wrong clock would allow it.
 */
export const useClockable = (races) => {
  // Every return to an iPhone breaks its counter, until the sync that follows.
  const cannotSync = useSelector(selectInTouch) === false;
  const offers = useFromNow((now, { synced, unbroken }) =>
    races.map((race) => offerOf(race, now, cannotSync && !(synced && unbroken))).join(),
  ).split(',');
  return races.map((race, index) => ({ race, offer: offers[index] })).filter(({ offer }) => offer);
};

/**
 * One race as this phone can clock it. `race` is undefined once it is too late for that, or if it
 * was not entered. With `naming`, its `birds` are then fetched all the same.
 */
export const useRaceClocking = (raceId, { poll, naming } = {}) => {
  const races = useResource(enteredRaces, undefined, { pollMs: MINUTE });
  const race = races.data?.items.find(({ id }) => id === raceId);
  const past = useResource(pastRace, raceId, { enabled: Boolean(naming) && !race });
  const entered = (race ?? past.data)?.birds;

  const polling = usePolling(Boolean(poll));
  const listed = useResource(myRaceArrivals, raceId, poll ? polling : { pollMs: MINUTE });
  const rows = useRows(listed.data, raceId);
  const inOrder = useMemo(() => labelled(entered ?? []), [entered]);
  // Most steps of a bird's sending change nothing on the tiles.
  const birds = useRef([]);
  birds.current = useMemo(
    () => copyWithStructuralSharing(birds.current, birdsToClock(inOrder, rows)),
    [inOrder, rows],
  );
  return { races, race, past, rows, birds: birds.current };
};
