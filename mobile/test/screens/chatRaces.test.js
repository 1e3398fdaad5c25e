import { randomUUID } from 'node:crypto';
import {
  act,
  at,
  closeApp,
  fill,
  ok,
  openApp,
  openRace,
  phone,
  pickOption,
  press,
  screen,
  see,
  timeIs,
  waitFor,
} from '../support';
import { listed, onChatCalls, openChatAs, reopenChat, say, startChat } from '../support/chat';
import { returnToApp, seeNo } from '../support/clubs';

const FIRST = 'Sample Race · Sun 7 Mar 2027';
const LATER = 'Later Race · Sun 7 Mar 2027';

const twoChats = async () => {
  const chat = await startChat();
  const later = await openRace(chat.admin, chat.club, { name: 'Later Race', startAt: at('10:00') });
  const adminSaysLater = (text) =>
    ok(chat.admin.post(`/races/${later.id}/messages`, { id: randomUUID(), text }));
  return { ...chat, later, adminSaysLater };
};

afterEach(() => jest.restoreAllMocks());

test('the chat stays on its race when another starts, and a draft stays with its race', async () => {
  const { fancier, heard } = await twoChats();
  await openChatAs(fancier);
  await fill({ Message: 'Half typed' });
  await timeIs(at('10:01'));
  await returnToApp();
  await see(FIRST);

  await pickOption('Race', LATER);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pickOption('Race', FIRST);
  await press('Send');
  await waitFor(async () => expect(await heard()).toEqual(['Half typed']));
});

test('the chosen race outlasts a restart, and unsent messages elsewhere are pointed to', async () => {
  await openChatAs((await twoChats()).fancier);
  await pickOption('Race', LATER);
  await act(async () => phone.setOnline(false));
  await say('Unsent');
  await waitFor(() => expect(phone.databases.cache.get('persist:chatRace')).toMatch(/byClub":{"/));
  await openApp();
  await reopenChat();
  await see('Unsent');

  await pickOption('Race', FIRST);
  await see('Unsent messages in Later Race');
  await press('Open');
  await see('Waiting to send');
});

test("another race's new messages are pointed to until they are read", async () => {
  const { fancier, adminSaysLater } = await twoChats();
  await openChatAs(fancier);
  await adminSaysLater('Basketing at six');
  await returnToApp();
  await see('New messages in Later Race');
  await press('Open');
  await see('Basketing at six');
  await pickOption('Race', FIRST);
  await see('No messages yet');
  expect(screen.queryByText(/^New messages/)).toBeNull();
});

test('a delayed message says when it was written', async () => {
  await openChatAs((await startChat()).fancier);
  await say('At once');
  await seeNo('Waiting to send');
  expect(screen.queryByText(/^Written/)).toBeNull();
  await act(async () => phone.setOnline(false));
  await timeIs(at('08:20:30'));
  await say('Delayed');
  const written = screen.getByText(/^Written .*[25]0$/).props.children;
  closeApp();
  await timeIs(at('09:05:30'));
  phone.setOnline(true);
  await openApp();
  await reopenChat();
  await see(/^Sent .*5$/);
  await see(written);
});

test.each([
  ['fewer', ['Anew']],
  ['as many', ['Other', 'Other', 'Anew']],
  ['more', ['Other', 'Other', 'Other', 'Anew']],
])('a restored server that has %s messages replaces those held', async (_, texts) => {
  const { fancier, race, later, adminSays, adminSaysLater } = await twoChats();
  await openChatAs(fancier);
  for (const text of ['Lost', 'Lost']) await adminSays(text);
  await say('Lost');
  await waitFor(() => expect(screen.getAllByText('Lost')).toHaveLength(3));
  await seeNo('Waiting to send');

  // The other race's chat stands in for what the restored server holds.
  for (const text of texts) await adminSaysLater(text);
  onChatCalls(({ url, headers }, pass) =>
    pass(new Request(url.replace(race.id, later.id), { headers })),
  );
  await see('Anew');
  expect(listed()).toHaveLength(texts.length);
});
