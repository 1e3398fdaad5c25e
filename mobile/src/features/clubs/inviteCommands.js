import { v4 as uuid } from 'uuid';
import { api } from '../../api';
import { serverUrl } from '../../services/config';
import { composeSms } from '../../services/sms';
import { createCommand, createRequest } from '../../store/createCommand';
import { createJoining } from './clubsSlice';

// The ids of invites that got no reply, so that trying a number again makes no twin.
const unanswered = new Map();

export const createInvite = createRequest('invites/create', async ({ clubId, phone }) => {
  const key = `${clubId} ${phone}`;
  const id = unanswered.get(key) ?? uuid();
  unanswered.delete(key);
  const invite = await api.post(`/clubs/${clubId}/invites`, { id, phone }).catch((error) => {
    if (error.kind !== 'refused') unanswered.set(key, id);
    throw error;
  });
  return { ...invite, link: `${serverUrl}/invite/${invite.token}` };
});

export const cancelInvite = createCommand('invites/cancel', ({ clubId, inviteId }) =>
  api.delete(`/clubs/${clubId}/invites/${inviteId}`),
);

export const textInvite = createRequest('invites/text', ({ clubName, invite: { phone, link } }) =>
  composeSms(phone, `You are invited to join ${clubName} on Pigeon Race: ${link}`).catch(() => {
    throw new Error('This device cannot send an SMS. Copy the link and send it another way.');
  }),
);

export const acceptInvite = createJoining('invites/accept', (token) =>
  api.post('/invites/acceptance', { token }),
);
