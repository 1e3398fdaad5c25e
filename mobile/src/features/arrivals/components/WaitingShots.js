import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { useSelectorInView } from '../../../store/useSelectorInView';
import { countOf } from '../../../utils/words';
import { selectIsExpired } from '../../accounts/accountsSlice';
import { isPreview, isUnnamed } from '../engine/capture';
import { previewReopened, selectCaptures } from '../outboxSlice';

const paramsOf = ({ raceId, id }) => ({ raceId, shotId: id });

/** One for each preview, and one for all the unnamed shots of a race. */
const remindersOf = (shots) =>
  shots.flatMap((shot) => {
    if (!isUnnamed(shot)) {
      return { shot, title: 'Open', message: `${shot.ring} was photographed, but not submitted.` };
    }
    const unnamed = shots.filter((it) => isUnnamed(it) && it.raceId === shot.raceId);
    const message = `${countOf(unnamed.length, 'shot')} to name in ${shot.raceName}. A time counts once its bird is named.`;
    return shot === unnamed[0] ? { shot, title: 'Name', message } : [];
  });

/**
 * An app that was killed in a preview reopens on it, and shots left behind stay in plain sight.
 * Anyone may be holding a phone whose session has ended, so there they are only counted.
 */
export const WaitingShots = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const expired = useSelector(selectIsExpired);
  const toReopen = useSelector((state) => state.outbox.previewToReopen);
  const shots = useSelectorInView(selectCaptures).filter(isPreview);

  useEffect(() => {
    if (!toReopen) return;
    dispatch(previewReopened());
    if (!expired) navigation.navigate('Capture', paramsOf(toReopen));
  }, [toReopen, expired, dispatch, navigation]);

  if (expired) {
    const message = `Sign in to finish ${countOf(shots.length, 'shot')}. No time is lost.`;
    return shots.length > 0 && <Notice tone="warning" message={message} />;
  }
  return remindersOf(shots).map(({ shot, title, message }) => (
    <Notice
      key={shot.id}
      tone="warning"
      message={message}
      action={{ title, onPress: () => navigation.navigate('Capture', paramsOf(shot)) }}
    />
  ));
};
