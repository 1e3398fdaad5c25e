import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

export const clubsSlice = createResourceSlice('clubs', {
  // With those that rejected or removed me, so that none of them just vanishes.
  myClubs: () => getPages('/me/clubs', { params: { state: 'all' } }),
});

/** What is of no use without a connection, and so is never cached. */
export const clubLookupsSlice = createResourceSlice('clubLookups', {
  clubSearch: (search, paging) => getPages('/clubs', { ...paging, params: { search } }),
  otherClub: (clubId) => api.get(`/clubs/${clubId}`),
  clubInvites: (clubId, paging) => getPages(`/clubs/${clubId}/invites`, paging),
  inviteCheck: (token) => api.post('/invites/check', { token }),
  invitingClub: (token) => api.post('/invites/preview', { token }),
});

export const { myClubs } = clubsSlice.resources;
export const { clubSearch, otherClub, clubInvites, inviteCheck, invitingClub } =
  clubLookupsSlice.resources;

/** Changes the cached list at once, so that no screen shows the old membership in between. */
const replaceMyClub = (clubId, replacements) => (dispatch, getState) => {
  dispatch(otherClub.put(clubId, undefined));
  const held = myClubs.select(getState());
  if (!held) return;
  const items = [...held.items.filter(({ id }) => id !== clubId), ...replacements];
  dispatch(myClubs.put(undefined, { items, total: items.length }));
};

/** A command whose reply is a club that I am now in, or have asked to join. */
export const createJoining = (type, post) =>
  createCommand(type, async (argument, { dispatch }) => {
    const club = await post(argument);
    dispatch(replaceMyClub(club.id, [club]));
    return club;
  });

export const saveClub = createJoining('clubs/save', ({ clubId, club }) =>
  clubId ? api.put(`/clubs/${clubId}`, club) : api.post('/clubs', club),
);

export const askToJoin = createJoining('clubs/askToJoin', (clubId) =>
  api.post(`/clubs/${clubId}/membership`),
);

const createParting = (type, pathOf) =>
  createCommand(type, async (club, { dispatch }) => {
    await api.delete(pathOf(club));
    dispatch(replaceMyClub(club.id, []));
  });

export const leaveClub = createParting(
  'clubs/leave',
  ({ id, membership }) => `/clubs/${id}/membership?status=${membership.status}`,
);

export const deleteClub = createParting('clubs/delete', ({ id }) => `/clubs/${id}`);
