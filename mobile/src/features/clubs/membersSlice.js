import { api } from '../../api';
import { getPages } from '../../api/pages';
import { createCommand } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

export const membersSlice = createResourceSlice('members', {
  clubMembers: (clubId, paging) => getPages(`/clubs/${clubId}/members`, paging),
});

export const { clubMembers } = membersSlice.resources;

const pathOf = ({ clubId, userId }) => `/clubs/${clubId}/members/${userId}`;

export const approveMember = createCommand('members/approve', (who) =>
  api.post(`${pathOf(who)}/approval`),
);

export const rejectMember = createCommand('members/reject', (who) =>
  api.post(`${pathOf(who)}/rejection`),
);

export const setRole = createCommand('members/setRole', ({ role, ...who }) =>
  api.put(`${pathOf(who)}/role`, { role }),
);

export const removeMember = createCommand('members/remove', (who) => api.delete(pathOf(who)));
