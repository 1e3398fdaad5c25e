import { SECOND } from '@pigeon-race/rules';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { onBackground, onForeground } from '../../services/lifecycle';
import { useResource } from '../../store/useResource';
import { selectSession } from '../accounts/accountsSlice';
import { raceMessages, selectWritten } from './chatSlice';

const POLL_MS = 3 * SECOND;

const useInForeground = () => {
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => onForeground(() => setInForeground(true)), []);
  useEffect(() => onBackground(() => setInForeground(false)), []);
  return inForeground;
};

/** `messages` are newest first: mine that no poll has brought back yet, then the server's. */
export const useRaceChat = (raceId) => {
  const myId = useSelector(selectSession).userId;
  const written = useSelector(selectWritten);
  const enabled = useInForeground();
  const resource = useResource(raceMessages, raceId, { pollMs: POLL_MS, enabled });
  const { data } = resource;

  const messages = useMemo(() => {
    const polled = data?.items ?? [];
    const polledIds = new Set(polled.map(({ id }) => id));
    const isUnpolled = ({ id, number = Infinity }) =>
      !polledIds.has(id) && number > (polled[0]?.number ?? 0);
    const mine = written.filter((held) => held.userId === myId && held.raceId === raceId);
    return [...mine.filter(isUnpolled).reverse(), ...polled];
  }, [data, written, myId, raceId]);

  return { resource, messages, myId };
};
