import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { afterFrame } from '../utils/later';
import { FIRST_PAGE } from './fetched';
import { selectRequest } from './requestsSlice';

const NEXT_PAGE = 100;

const statusOf = (data, error) => {
  if (data !== undefined) return 'ready';
  return error ? 'failed' : 'loading';
};

/**
 * What is cached, at once; and a fresh load whenever the screen comes into view, after any write,
 * on reconnecting, and every `pollMs` while it is in view.
 */
export const useResource = (resource, argument, { pollMs, enabled = true } = {}) => {
  const dispatch = useDispatch();
  const store = useStore();
  const key = resource.keyOf(argument);
  const data = useSelector((state) => resource.select(state, argument));
  const error = useSelector((state) => selectRequest(state, key)?.error);
  const generation = useSelector((state) => state.requests.generation);

  const held = data?.items?.length ?? 0;
  const load = useLatestCallback((options) =>
    dispatch(resource.load(argument, { count: Math.max(held, FIRST_PAGE), ...options })),
  );

  // What is held is drawn first, since setting a request off takes a while.
  const begin = useLatestCallback(() => {
    if (data !== undefined) return afterFrame(load);
    load();
    return undefined;
  });
  const poll = useLatestCallback(() => selectRequest(store.getState(), key)?.requestId || load());

  // Unlike useIsFocused, this does not draw a screen again as another opens over it.
  const loadKey = enabled && `${key} ${generation}`;
  useFocusEffect(
    useCallback(() => {
      if (!loadKey) return undefined;
      const cancel = begin();
      const timer = pollMs && setInterval(poll, pollMs);
      return () => {
        cancel?.();
        clearInterval(timer);
      };
    }, [loadKey, pollMs, begin, poll]),
  );

  return {
    data,
    error,
    status: statusOf(data, error),
    refresh: () => load({ retry: true }),
    loadMore: () => held < data?.total && load({ count: held + NEXT_PAGE }),
  };
};
