import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsExpired } from '../accounts/accountsSlice';
import { isPreview } from './engine/capture';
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
  const openId = opened?.params === params ? opened.id : params.shotId;

  const shots = useMemo(
    () =>
      captures.filter(
        (it) =>
          isPreview(it) && it.raceId === params.raceId && (takenHere?.includes(it.id) ?? true),
      ),
    [captures, params.raceId, takenHere],
  );
  return {
    shots,
    open: shots.find(({ id }) => id === openId),
    openShot: useCallback((id) => setOpened({ id, params }), [params]),
    noteTaken: (id) => setTakenHere((ids) => ids && [...ids, id]),
  };
};
