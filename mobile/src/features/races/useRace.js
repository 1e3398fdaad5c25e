import { SECOND } from '@pigeon-race/rules';
import { useMemo } from 'react';
import { useResource } from '../../store/useResource';
import { useFromNow } from '../time/useNow';
import { race } from './racesSlice';
import { statusAt } from './raceStatus';

export const RACE_POLL_MS = 5 * SECOND;

/** The race as it stands now: polled, and started by the clock while the server is out of reach. */
export const useRace = (raceId) => {
  const resource = useResource(race, raceId, { pollMs: RACE_POLL_MS });
  const told = resource.data;
  const status = useFromNow((now) => told && statusAt(told, now));
  const data = useMemo(
    () => (status === told?.status ? told : { ...told, status, enrolmentOpen: false }),
    [told, status],
  );
  return { ...resource, data };
};
