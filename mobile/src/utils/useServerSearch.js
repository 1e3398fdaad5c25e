import { LIMITS } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `search` follows what is typed once the typing pauses. `searchProps` go to a SearchInput. */
export const useServerSearch = () => {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return {
    search,
    searchProps: { maxLength: LIMITS.nameChars, value: typed, onChangeText: setTyped },
  };
};
