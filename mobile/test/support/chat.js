import { randomUUID } from 'node:crypto';
import { openClubAs } from './clubs';
import { fill, ok, openTab, press, screen, see, server, startLine, waitFor } from './index';

export const say = async (text) => {
  await fill({ Message: text });
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
};

export const startChat = async (raceChanges) => {
  const line = await startLine(server, raceChanges);
  const path = `/races/${line.race.id}/messages`;
  return {
    ...line,
    adminSays: (text) => ok(line.admin.post(path, { id: randomUUID(), text })),
    heard: async () => (await ok(line.admin.get(path))).items.map(({ text }) => text),
  };
};

export const openChatAs = async (user) => {
  await openClubAs(user, 'Chat');
  await see('No messages yet');
};

export const listed = () =>
  screen.getByLabelText('Messages').props.data.map(({ number }) => number);

export const reopenChat = async () => {
  await press(/Sample Club/);
  await openTab('Chat');
};

/** Lets `meddle(request, pass)` stand between the app and the server for chat calls. */
export const onChatCalls = (meddle) => {
  const realFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation((request, ...rest) => {
    const pass = (sent = request) => realFetch(sent, ...rest);
    return request.url?.includes('/messages') ? meddle(request, pass) : pass();
  });
};
