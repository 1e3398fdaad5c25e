import { LIMITS, stampTime } from '@pigeon-race/rules';
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { api } from '../../api';
import { readClock } from '../../services/clock';
import { createRequest } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';
import { selectSession } from '../accounts/accountsSlice';
import { selectSync } from '../time/timeSlice';
import { readQueued, removeQueued, writeQueued } from './queueStorage';

const readMessages = async (raceId, params) => {
  const { items, more } = await api.get(`/races/${raceId}/messages`, { params });
  return { items: items.reverse(), more };
};

/** The server does not count messages, so `total` is one over while there are older ones. */
const pageOf = ({ items, more }) => ({ items, total: items.length + Number(more) });

/** Newest first. It fetches only what is newer than those held, and older ones when asked. */
const raceMessagesOf = async (raceId, { count, held }) => {
  if (!held?.items.length) return pageOf(await readMessages(raceId));

  const more = held.total > held.items.length;
  if (more && count > held.items.length) {
    const older = await readMessages(raceId, { before: held.items.at(-1).number });
    return pageOf({ ...older, items: [...held.items, ...older.items] });
  }
  // The newest held is asked for again: after a restore the server may lack it, or reuse its number.
  const [newest] = held.items;
  const since = await readMessages(raceId, { after: newest.number - 1, limit: LIMITS.pageSize });
  // Then, and after a long absence, it starts again from the latest, so that there is never a gap.
  if (since.more || since.items.at(-1)?.id !== newest.id) return pageOf(await readMessages(raceId));
  const newer = since.items.slice(0, -1);
  return newer.length > 0 ? pageOf({ items: [...newer, ...held.items], more }) : held;
};

export const chatSlice = createResourceSlice('chat', {
  raceMessages: raceMessagesOf,
  clubChats: (clubId) => api.get(`/clubs/${clubId}/chats`),
});

export const { raceMessages, clubChats } = chatSlice.resources;

const queue = createEntityAdapter({ sortComparer: (a, b) => a.place - b.place });

/**
 * Messages written on this phone. One has a `refusal` if the server would not take it, and a
 * `number` once it has; that one stays here, to be shown until a poll brings it.
 */
export const chatQueueSlice = createSlice({
  name: 'chatQueue',
  initialState: queue.getInitialState(),
  reducers: { queueRead: queue.addMany, messageKept: queue.setOne, messagesGone: queue.removeMany },
});

export const { queueRead, messageKept, messagesGone } = chatQueueSlice.actions;

export const selectWritten = queue.getSelectors((state) => state.chatQueue).selectAll;

export const isWaiting = ({ number, refusal }) => !number && !refusal;

export const keepMessage = (message) => async (dispatch) => {
  await writeQueued(message);
  dispatch(messageKept(message));
};

/** Its place follows the last one's, not the clock, which the user can set back. */
export const queueMessage = createRequest('chat/queue', async (message, { dispatch, getState }) => {
  const { userId } = selectSession(getState());
  const writtenAt = Math.round(stampTime(selectSync(getState()), readClock()).ntpTime);
  try {
    const earlier = [...(await readQueued(userId)), ...selectWritten(getState())];
    const place = Math.max(0, ...earlier.map((other) => other.place)) + 1;
    await dispatch(keepMessage({ id: uuid(), writtenAt, ...message, userId, place }));
  } catch {
    throw new Error('The message could not be saved on this phone. Free some space and try again.');
  }
});

export const resendMessage = ({ id, raceId, text, writtenAt }) =>
  queueMessage({ id, raceId, text, writtenAt });

export const discardMessage = createRequest('chat/discard', async (message, { dispatch }) => {
  await removeQueued(message);
  dispatch(messagesGone([message.id]));
});
