import { SECOND } from '@pigeon-race/rules';
import { useResource } from '../../store/useResource';
import { myClubs, otherClub } from './clubsSlice';

const POLL_MS = 15 * SECOND;

/** Polled, since an admin may approve, promote or remove me at any moment. */
export const useMyClubs = () => useResource(myClubs, undefined, { pollMs: POLL_MS });

/** A club as a resource. One of mine comes from the list that Home caches, so it opens offline. */
export const useClub = (clubId) => {
  const mine = useMyClubs();
  const listed = mine.data?.items.find(({ id }) => id === clubId);
  const other = useResource(otherClub, clubId, { enabled: !listed });
  return listed ? { ...mine, data: listed } : other;
};
