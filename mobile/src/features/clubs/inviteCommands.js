import { api } from '../../api';
import { serverUrl } from '../../services/config';
import { composeSms } from '../../services/sms';
import { createRequest } from '../../store/createCommand';
import { createJoining } from './clubsSlice';

export const createInvite = createRequest('invites/create', async ({ clubId, phone }) => {
  const invite = await api.post(`/clubs/${clubId}/invites`, { phone });
  return { ...invite, link: `${serverUrl}/invite/${invite.token}` };
});

export const textInvite = createRequest('invites/text', ({ clubName, invite: { phone, link } }) =>
  composeSms(phone, `You are invited to join ${clubName} on Pigeon Race: ${link}`).catch(() => {
    throw new Error('This device cannot send an SMS. Copy the link and send it another way.');
  }),
);

export const acceptInvite = createJoining('invites/accept', (token) =>
  api.post('/invites/acceptance', { token }),
);
