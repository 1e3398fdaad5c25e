import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Draws nothing again while another screen opens or lies over this one, and catches up on the way
 * back. `select` must give a part of the state as it is.
 */
export const useSelectorInView = (select) => {
  const store = useStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
};
