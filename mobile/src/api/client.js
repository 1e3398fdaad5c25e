import axios from 'axios';
import { SECOND } from '@pigeon-race/rules';
import { ApiError, apiErrorOf } from './ApiError.js';

const CALL_TIMEOUT_MS = 15 * SECOND;

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/**
 * Calls resolve to the reply's body, and reject with an ApiError. A call made with
 * `{ asUser: id }` is never sent with anyone else's token.
 */
export const createClient = ({ getSession, onUnauthorized, ...options }) => {
  const client = axios.create({ timeout: CALL_TIMEOUT_MS, ...options });

  client.interceptors.request.use((config) => {
    const session = getSession();
    if (config.asUser && !(session?.token && session.userId === config.asUser)) {
      throw new ApiError('signedOut');
    }
    if (session?.token) config.headers.set(bearer(session.token));
    // Left to itself, axios calls an empty POST a form, which the server does not take.
    if (config.method === 'post') config.data ??= {};
    return Object.assign(config, { sentToken: session?.token });
  });

  client.interceptors.response.use(
    ({ status, data }) => {
      if (status === 204) return null;
      // A Wi-Fi login page answers 200 to anything.
      if (data === null || typeof data !== 'object') throw new ApiError('offline');
      return data;
    },
    (error) => {
      if (!axios.isAxiosError(error)) throw error;
      const apiError = apiErrorOf(error);
      if (apiError.kind === 'signedOut') onUnauthorized(error.config.sentToken);
      throw apiError;
    },
  );

  return client;
};
