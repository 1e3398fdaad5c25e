import { useCallback, useEffect, useState } from 'react';
import { listContacts } from '../../services/contacts';

const UNREADABLE = { status: 'failed', error: { message: 'Your contacts could not be read.' } };

/**
 * The phone's contacts as a resource, whose data is null if the user refused. They are read once
 * and kept out of the store: a load on each return to the app would ask for permission again.
 */
export const useContacts = () => {
  const [state, setState] = useState({ status: 'loading' });
  const refresh = useCallback(
    () =>
      listContacts().then(
        (data) => setState({ status: 'ready', data }),
        () => setState(UNREADABLE),
      ),
    [],
  );
  useEffect(() => {
    refresh();
  }, [refresh]);
  return { ...state, refresh };
};
