import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsExpired } from '../accounts/accountsSlice';
import { isPreview, isUnnamed } from './engine/capture';
import { selectCaptures } from './outboxSlice';

/**
 * A race's shots that wait for the fancier, and the one that is `open`. A camera opened from
 * Sign-in may be in anyone's hands, so it shows only those that `noteTaken` is told of.
 */
export const useShots = (params) => {
  const captures = useSelector(selectCaptures);
  const expired = useSelector(selectIsExpired);
  const [takenHere, setTakenHere] = useState(expired ? [] : null);
  // A later link to this screen overrules what was opened before it.
  const [opened, setOpened] = useState(null);
  const { id, alone } = opened?.params === params ? opened : { id: params.shotId };
  const isRead = useSelector((state) => state.outbox.opened);

  const shots = useMemo(
    () =>
      captures.filter(
        (it) =>
          isPreview(it) && it.raceId === params.raceId && (takenHere?.includes(it.id) ?? true),
      ),
    [captures, params.raceId, takenHere],
  );
  // When the open shot is done with, the next to name takes its place, unless it was opened `alone`.
  const next = id && !alone ? shots.find(isUnnamed) : undefined;
  const open = shots.find((shot) => shot.id === id) ?? next;
  if (isRead && id && open?.id !== id) setOpened({ id: open?.id, params });

  return {
    shots,
    open,
    openShot: (shotId, options) => setOpened({ id: shotId, params, ...options }),
    noteTaken: (shotId) => setTakenHere((ids) => ids && [...ids, shotId]),
  };
};
