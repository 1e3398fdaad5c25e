import { useEffect, useState } from 'react';
import { onBackground, onForeground } from '../../services/lifecycle';

export const useInForeground = () => {
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => onForeground(() => setInForeground(true)), []);
  useEffect(() => onBackground(() => setInForeground(false)), []);
  return inForeground;
};
