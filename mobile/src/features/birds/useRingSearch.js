import { ringSearchKey } from '@pigeon-race/rules';
import { useDeferredValue, useMemo, useState } from 'react';

/** Filters anything that has a `ring`. `searchProps` go to a SearchInput. */
export const useRingSearch = (birds) => {
  const [search, setSearch] = useState('');
  const wanted = ringSearchKey(useDeferredValue(search));
  const found = useMemo(
    () => (wanted ? birds?.filter(({ ring }) => ringSearchKey(ring).includes(wanted)) : birds),
    [birds, wanted],
  );
  return {
    found,
    searching: wanted !== '',
    searchProps: {
      label: 'Search by ring',
      autoCapitalize: 'characters',
      value: search,
      onChangeText: setSearch,
    },
  };
};
