import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { storage } from '../../services/storage';

// An opened invite is kept on the phone until it is answered, so that it outlasts signing up and
// a restart. If storage fails, opening the link again still works.

const KEY = 'invite/held';

const ignore = () => {};

export const useHoldInvite = (token) =>
  useEffect(() => {
    storage.setItem(KEY, token).catch(ignore);
  }, [token]);

export const dropHeldInvite = () => {
  storage.removeItem(KEY).catch(ignore);
};

/** Opens the held invite once the user has a profile, unless another screen is over this one. */
export const useResumeInvite = (hasProfile) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!hasProfile) return;
    const resume = (token) =>
      token && navigation.isFocused() && navigation.navigate('Invite', { token });
    storage.getItem(KEY).then(resume, ignore);
  }, [navigation, hasProfile]);
};
