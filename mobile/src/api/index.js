import { serverUrl } from '../services/config';
import { bearer, createClient } from './client';

const baseURL = `${serverUrl}/api`;

let sessionSource = null;

/** The client is handed its token source, so that it never imports the store. */
export const connectApi = (source) => {
  sessionSource = source;
};

export const api = createClient({
  baseURL,
  getSession: () => sessionSource.getSession(),
  onUnauthorized: (token) => sessionSource.onUnauthorized(token),
});

/** The props for a RemoteImage of a photo on the server. */
export const photoSource = (path) => ({
  uri: `${baseURL}${path}`,
  headers: bearer(sessionSource.getSession()?.token),
});
