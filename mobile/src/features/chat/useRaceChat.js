import { SECOND } from '@pigeon-race/rules';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useResource } from '../../store/useResource';
import { selectSession } from '../accounts/accountsSlice';
import { messagesGone, raceMessages, selectWritten } from './chatSlice';
import { useInForeground } from './useInForeground';

const POLL_MS = 3 * SECOND;

/** `messages` are newest first: mine that no poll has brought back yet, then the server's. */
export const useRaceChat = (raceId) => {
  const dispatch = useDispatch();
  const myId = useSelector(selectSession).userId;
  const written = useSelector(selectWritten);
  const enabled = useInForeground();
  const resource = useResource(raceMessages, raceId, { pollMs: POLL_MS, enabled });
  const { data } = resource;

  const [messages, caughtUp] = useMemo(() => {
    const polled = data?.items ?? [];
    const polledIds = new Set(polled.map(({ id }) => id));
    const isPolled = ({ id, number = Infinity }) =>
      polledIds.has(id) || number < (polled.at(-1)?.number ?? 0);
    const mine = written.filter((held) => held.userId === myId && held.raceId === raceId);
    return [
      [...mine.filter((held) => !isPolled(held)).reverse(), ...polled],
      mine.filter((held) => held.number && isPolled(held)).map(({ id }) => id),
    ];
  }, [data, written, myId, raceId]);

  // Were they kept, they would show as sent on a server that has been restored without them.
  useEffect(() => {
    if (caughtUp.length > 0) dispatch(messagesGone(caughtUp));
  }, [dispatch, caughtUp]);

  return { resource, messages, myId };
};
