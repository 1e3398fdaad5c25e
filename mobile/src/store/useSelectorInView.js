import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Keeps its last value while another screen is over this one, and catches up on the way back. */
export const useSelectorInView = (select) => {
  const inView = useIsFocused();
  return useSelector(select, (before, after) => !inView || before === after);
};
