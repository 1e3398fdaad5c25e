import { createAsyncThunk } from '@reduxjs/toolkit';
import { dataOutdated } from './actions';

const serializeError = ({ message, kind, status, code, fields, current }) => ({
  message,
  kind,
  status,
  code,
  fields,
  current,
});

/** A thunk that rejects with the API's error, whole. */
export const createRequest = (type, run) => createAsyncThunk(type, run, { serializeError });

/** A request that writes. Screens load again after it, and after a refusal, which may be news. */
export const createCommand = (type, run) =>
  createRequest(type, async (argument, thunk) => {
    try {
      return await run(argument, thunk);
    } finally {
      thunk.dispatch(dataOutdated());
    }
  });
