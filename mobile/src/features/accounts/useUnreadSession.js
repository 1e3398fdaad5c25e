import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onForeground } from '../../services/lifecycle';
import { restoreSession, selectSession } from './accountsSlice';

/**
 * The system may launch the app while the keychain is locked. Signing in again needs a signal,
 * which a loft may not have, so the keychain is asked again whenever the app is opened.
 */
export const useUnreadSession = () => {
  const dispatch = useDispatch();
  const { unread } = useSelector(selectSession);
  useEffect(() => {
    if (!unread) return undefined;
    const readAgain = () => dispatch(restoreSession());
    readAgain();
    return onForeground(readAgain);
  }, [unread, dispatch]);
};
