import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api';
import { userKnown } from '../../store/actions';
import { createCommand, createRequest } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';
import { dropToken, forgetSession, heldSession, keepSession, readSession } from './session';

export const accountsSlice = createResourceSlice('accounts', { me: () => api.get('/me') });

export const { me } = accountsSlice.resources;

/** The status is "starting", "signedOut", "signedIn" or "expired", which still has a user. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', userId: null },
  reducers: { sessionChanged: (_, { payload }) => payload },
});

export const selectSession = (state) => state.session;

export const selectIsExpired = (state) => state.session.status === 'expired';

const { sessionChanged } = sessionSlice.actions;

const signedOut = (dispatch, why) =>
  dispatch(sessionChanged({ status: 'signedOut', userId: null, ...why }));

const begin = (dispatch, { userId, token }, user) => {
  dispatch(userKnown(userId));
  if (user) dispatch(me.put(undefined, user));
  dispatch(sessionChanged({ status: token ? 'signedIn' : 'expired', userId }));
};

/** A keychain that cannot be read leaves the session `unread`, and may yet give it up. */
export const restoreSession = () => (dispatch, getState) =>
  readSession().then(
    (session) => (session ? begin(dispatch, session) : signedOut(dispatch)),
    () => selectSession(getState()).status === 'starting' && signedOut(dispatch, { unread: true }),
  );

/** A late 401 for an earlier token must not end the session that replaced it. */
export const expireSession = (token) => (dispatch) => {
  const session = heldSession();
  if (!token || token !== session?.token) return;
  dropToken();
  dispatch(sessionChanged({ status: 'expired', userId: session.userId }));
};

const enterBy = (type, path) =>
  createRequest(type, async (credentials, { dispatch }) => {
    const { token, user } = await api.post(path, credentials);
    await keepSession({ userId: user.id, token });
    begin(dispatch, heldSession(), user);
  });

export const signIn = enterBy('accounts/signIn', '/sessions');

export const signUp = enterBy('accounts/signUp', '/accounts');

export const signOut = createRequest('accounts/signOut', async (_, { dispatch }) => {
  // Not awaited: signing out must work with no signal, and the token is forgotten either way.
  api.delete('/sessions/current').catch(() => {});
  await forgetSession();
  signedOut(dispatch);
  dispatch(userKnown(null));
});

export const saveProfile = createCommand('accounts/saveProfile', async (profile, { dispatch }) => {
  dispatch(me.put(undefined, await api.put('/me', profile)));
});

export const changePassword = createRequest('accounts/changePassword', (passwords) =>
  api.put('/me/password', passwords),
);
