import { createSlice, freeze, nanoid } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { userKnown } from './actions';
import { loadEnded, loadStarted, selectRequest } from './requestsSlice';

const createResource = ({ name: sliceName, actions }, name, fetch) => {
  const keyOf = (argument) => `${sliceName}/${name}/${JSON.stringify(argument ?? null)}`;
  const select = (state, argument) => state[sliceName].entries[keyOf(argument)];
  // Immer walks every row of whatever is not frozen.
  const put = (argument, data) => actions.stored({ key: keyOf(argument), data: freeze(data) });

  const fetchAndPut =
    (argument, { count, retry } = {}) =>
    async (dispatch, getState) => {
      const key = keyOf(argument);
      const requestId = nanoid();
      dispatch(loadStarted({ key, requestId, retry }));
      const { data, error } = await fetch(argument, { count, held: select(getState(), argument) })
        .then((fetched) => ({ data: fetched }))
        .catch(({ kind, message }) => ({ error: { kind, message } }));
      if (selectRequest(getState(), key)?.requestId !== requestId) return;

      const held = select(getState(), argument);
      const kept = error?.kind === 'refused' ? undefined : held;
      const next = error ? kept : copyWithStructuralSharing(held, data);
      if (next !== held) dispatch(put(argument, next));
      dispatch(loadEnded({ key, error }));
    };

  const latest = new Map();

  /** Never rejects. Of two loads of one thing only the later counts, and both end with it. */
  const load = (argument, options) => (dispatch) => {
    const key = keyOf(argument);
    const loading = dispatch(fetchAndPut(argument, options)).then(() =>
      latest.get(key) === loading ? latest.delete(key) : latest.get(key),
    );
    latest.set(key, loading);
    return loading;
  };

  return { keyOf, select, put, load };
};

/**
 * A slice of things read from the server, which is emptied when the user changes. Each fetcher is
 * `(argument, { count, held }) => Promise`, and gives the resource of the same name, for
 * `useResource`. Entries stand in the order in which they last changed.
 */
export const createResourceSlice = (name, fetchers) => {
  const slice = createSlice({
    name,
    initialState: { ownerId: null, entries: {} },
    reducers: {
      stored: (state, { payload: { key, data } }) => {
        delete state.entries[key];
        if (data !== undefined) state.entries[key] = data;
      },
    },
    extraReducers: (builder) =>
      builder.addCase(userKnown, (state, { payload: ownerId }) =>
        state.ownerId === ownerId ? state : { ownerId, entries: {} },
      ),
  });
  const resources = Object.entries(fetchers).map(([resourceName, fetch]) => [
    resourceName,
    createResource(slice, resourceName, fetch),
  ]);
  return { name, reducer: slice.reducer, resources: Object.fromEntries(resources) };
};
