import { SECOND, stampTime } from '@pigeon-race/rules';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { readClock } from '../../services/clock';
import { onForeground } from '../../services/lifecycle';
import { later } from '../../utils/later';
import { selectSync } from './timeSlice';

/** The stamp that a bird clocked now would get, drawn again on each whole `tickMs`. */
export const useStamp = (tickMs = SECOND) => {
  const [, tick] = useReducer((count) => count + 1, 0);
  const stamp = stampTime(useSelector(selectSync), readClock());
  useEffect(() => later(tickMs - (stamp.ntpTime % tickMs), tick));
  useEffect(() => onForeground(tick), []);
  return stamp;
};

const everySecond = (tick) => {
  const timer = setInterval(tick, SECOND);
  return () => clearInterval(timer);
};

/** A plain value from `valueAt(now, stamp)`. It draws again only when that value changes. */
export const useFromNow = (valueAt) => {
  const sync = useSelector(selectSync);
  return useSyncExternalStore(everySecond, () => {
    const stamp = stampTime(sync, readClock());
    return valueAt(stamp.ntpTime, stamp);
  });
};

/** The synced time. */
export const useNow = (tickMs) => useStamp(tickMs).ntpTime;
