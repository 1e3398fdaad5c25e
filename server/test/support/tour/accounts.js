import { randomUUID } from 'node:crypto';
import * as api from '../api.js';
import { ACTORS, ANYONE, sending } from './callers.js';

export const ACCOUNTS_TOUR = {
  'GET /health': [ANYONE],
  'GET /time': [ANYONE],
  'GET /ping': [ANYONE],
  'HEAD /ping': [ANYONE],
  'POST /accounts': [
    ANYONE,
    () => ({ body: { login: `${randomUUID()}@example.org`, password: api.PASSWORD } }),
  ],
  'POST /sessions': [
    ANYONE,
    ({ actors }, name) => ({
      body: { login: actors[name]?.login ?? 'nobody@example.org', password: api.PASSWORD },
    }),
  ],
  'DELETE /sessions/current': [ACTORS],
  'PUT /me/password': [
    ACTORS,
    sending({ currentPassword: api.PASSWORD, newPassword: api.PASSWORD }),
  ],
  'PUT /keys/:keyId': [ACTORS, ({ phone }) => ({ body: { publicKey: phone.publicKey } })],
};
