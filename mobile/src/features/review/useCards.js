import { SECOND } from '@pigeon-race/rules';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useResource } from '../../store/useResource';

const POLL_MS = 3 * SECOND;

/**
 * Polled, and forgotten once left, so that a screen opened again offers no card that was decided
 * long ago. `argument` must keep its identity.
 */
export const useCards = (resource, argument) => {
  const dispatch = useDispatch();
  useEffect(
    () => () => {
      dispatch(resource.put(argument, undefined));
    },
    [dispatch, resource, argument],
  );
  return useResource(resource, argument, { pollMs: POLL_MS });
};
