import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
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
  const load = (options) =>
    dispatch(resource.load(argument, { count: Math.max(held, FIRST_PAGE), ...options }));
  const isLoading = () => Boolean(selectRequest(store.getState(), key)?.requestId);

  const latest = useRef(null);
  latest.current = { load, isLoading };

  // Unlike useIsFocused, this does not draw a screen again as another opens over it.
  const loadKey = enabled && `${key} ${generation}`;
  useFocusEffect(
    useCallback(() => {
      if (!loadKey) return undefined;
      latest.current.load();
      if (!pollMs) return undefined;
      const timer = setInterval(() => latest.current.isLoading() || latest.current.load(), pollMs);
      return () => clearInterval(timer);
    }, [loadKey, pollMs]),
  );

  return {
    data,
    error,
    status: statusOf(data, error),
    refresh: () => load({ retry: true }),
    loadMore: () => held < data?.total && load({ count: held + NEXT_PAGE }),
  };
};
