import { canClock, SECOND } from '@pigeon-race/rules';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useResource } from '../../store/useResource';
import { useSelectorInView } from '../../store/useSelectorInView';
import { useFromNow } from '../time/useNow';
import { arrivalRows, birdsToClock } from './arrivalRows';
import { enteredRaces, myArrivals, myRaceArrivals, selectReceipts } from './arrivalsSlice';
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
const usePolling = () => {
  const sending = useSelector(selectIsSending);
  return { pollMs: POLL_MS, enabled: !sending };
};

export const useMyArrivals = () => {
  const resource = useResource(myArrivals, undefined, usePolling());
  return { resource, rows: useRows(resource.data) };
};

/** Those of `races` in which a bird can be clocked now. */
export const useClockable = (races) => {
  const clockableAt = (now) => races.filter((race) => canClock(race, now)).map(({ id }) => id);
  const ids = useFromNow((now) => clockableAt(now).join());
  return races.filter(({ id }) => ids.includes(id));
};

/** One race as this phone can clock it. `race` is undefined if it is closed or was not entered. */
export const useRaceClocking = (raceId, { poll } = {}) => {
  const races = useResource(enteredRaces);
  const polling = usePolling();
  const listed = useResource(myRaceArrivals, raceId, poll ? polling : {});
  const race = races.data?.items.find(({ id }) => id === raceId);
  const rows = useRows(listed.data, raceId);
  const birds = useMemo(() => birdsToClock(race?.birds ?? [], rows), [race, rows]);
  return { races, race, rows, birds };
};
