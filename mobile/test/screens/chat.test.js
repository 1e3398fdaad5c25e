import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  act,
  closeApp,
  fill,
  joinClub,
  ok,
  openApp,
  openRace,
  openTab,
  phone,
  pickOption,
  press,
  screen,
  see,
  signInAs,
  waitFor,
} from '../support';
import { listed, onChatCalls, openChatAs, reopenChat, say, startChat } from '../support/chat';
import { openClubAs, returnToApp, seeNo } from '../support/clubs';

afterEach(() => jest.restoreAllMocks());

test('messages go both ways, each shown once, in the chosen race only', async () => {
  const { admin, club, fancier, race, adminSays, heard } = await startChat();
  await openRace(admin, club, { name: 'Later Race', startAt: race.startAt + 60_000 });
  await openChatAs(fancier);
  await say('  புறா வந்தது <b>  ');
  await seeNo('Waiting to send');
  await adminSays('Well done');
  await see('Well done');
  await see('Sample Admin');
  expect(screen.getAllByText('புறா வந்தது <b>')).toHaveLength(1);
  expect(await heard()).toEqual(['புறா வந்தது <b>', 'Well done']);

  await pickOption('Race', 'Later Race · Sun 7 Mar 2027');
  await see('No messages yet');
});

test('500 characters go, and 501 do not', async () => {
  const { fancier, heard } = await startChat();
  await openChatAs(fancier);
  await fill({ Message: '🕊'.repeat(501) });
  await see('501 / 500. The message can have 500 characters at most.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await fill({ Message: '🕊'.repeat(500) });
  await see('500 / 500');
  await say('🕊'.repeat(500));
  await waitFor(async () => expect(await heard()).toEqual(['🕊'.repeat(500)]));
});

test('offline messages outlast a restart and a wound-back clock, and arrive once, in order', async () => {
  const { fancier, heard } = await startChat();
  await openChatAs(fancier);
  await act(async () => phone.setOnline(false));
  await say('One');
  await say('Two');
  closeApp();
  phone.setWallClock(phone.trueTime() - 3_600_000);
  await openApp();
  await reopenChat();
  await say('Three');
  expect(screen.getAllByText('Waiting to send')).toHaveLength(3);

  let lostReplies = 0;
  onChatCalls(async (request, pass) => {
    const reply = await pass();
    if (request.method !== 'POST' || lostReplies > 0) return reply;
    lostReplies += 1;
    throw new TypeError('fetch failed');
  });
  await act(async () => phone.setOnline(true));
  await seeNo('Waiting to send');
  expect(lostReplies).toBe(1);
  expect(await heard()).toEqual(['One', 'Two', 'Three']);
});

test('a queued message waits through a sign-out for its own author', async () => {
  const { admin, fancier, heard } = await startChat();
  const signOut = async () => {
    await press('Back');
    await openTab('Profile');
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByLabelText('Password');
  };
  await openChatAs(fancier);
  phone.online = false;
  await say('Mine');
  await signOut();
  phone.online = true;

  await signInAs(admin);
  await reopenChat();
  await see('No messages yet');
  await signOut();
  expect(await heard()).toEqual([]);

  await signInAs(fancier);
  await reopenChat();
  await see('Mine');
  await seeNo('Waiting to send');
  expect(await heard()).toEqual(['Mine']);
});

test('a refused message says why, blocks nothing, and can be sent again or discarded', async () => {
  const { admin, club, fancier, heard } = await startChat();
  await openChatAs(fancier);
  phone.online = false;
  await say('Refused');
  await say('Unwanted');
  closeApp();
  phone.online = true;
  await ok(admin.delete(`/clubs/${club.id}/members/${fancier.id}`));
  const app = await openApp();
  await act(app.wake);

  await joinClub(admin, club, fancier);
  await returnToApp();
  await seeNo(/An admin removed you/);
  await reopenChat();
  await see(/^Not sent\. .*member/);
  await say('Later');
  await seeNo('Waiting to send');
  await press('Send again');
  await waitFor(() => expect(screen.getAllByText(/^Not sent/)).toHaveLength(1));
  await press('Discard');
  await seeNo('Unwanted');
  await seeNo('Waiting to send');
  expect(await heard()).toEqual(['Later', 'Refused']);
});

test('a full disk keeps the text in the box', async () => {
  const { fancier } = await startChat();
  await openChatAs(fancier);
  phone.intercept = async (_operation, name) => {
    if (name?.startsWith('chat/')) throw new Error('No space left');
  };
  await fill({ Message: 'Kept' });
  await press('Send');
  await see(/could not be saved on this phone/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Kept');
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('older messages load on scrolling, and a poll asks only from the newest held', async () => {
  const { fancier, adminSays } = await startChat();
  for (let number = 1; number <= 60; number += 1) await adminSays(`Message ${number}`);
  await openClubAs(fancier, 'Chat');
  await see('Message 60');
  expect(listed()).toHaveLength(50);
  await act(async () => fireEvent(screen.getByLabelText('Messages'), 'endReached'));
  await waitFor(() => expect(listed()).toHaveLength(60));

  const asked = new Set();
  onChatCalls((request, pass) => {
    asked.add(new URL(request.url).searchParams.get('after'));
    return pass();
  });
  await adminSays('Message 61');
  await see('Message 61');
  expect([...asked][0]).toBe('59');
  expect(listed()).toEqual(Array.from({ length: 61 }, (_, index) => 61 - index));
});

test('after a long absence the chat starts again from the latest, with no gap', async () => {
  const { fancier, adminSays } = await startChat();
  await adminSays('Before');
  await openClubAs(fancier, 'Chat');
  await see('Before');
  closeApp();
  for (let count = 0; count < 501; count += 1) await adminSays('Meanwhile');
  await openApp();
  await reopenChat();
  await see('Meanwhile');
  expect(listed()).toEqual(Array.from({ length: 50 }, (_, index) => 502 - index));
});

test('the race picker gives way to the keyboard', async () => {
  await openChatAs((await startChat()).fancier);
  const keyboard = (event) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 340 } }));
  await keyboard('keyboardDidShow');
  expect(screen.queryByText('Race')).toBeNull();
  expect(screen.getByLabelText('Message')).toBeVisible();
  await keyboard('keyboardDidHide');
  await see('Race');
});

test('nothing is polled from another tab, or from the background', async () => {
  const { fancier } = await startChat();
  const started = jest.spyOn(globalThis, 'setInterval');
  const cleared = jest.spyOn(globalThis, 'clearInterval');
  const polls = () =>
    started.mock.results.filter(
      ({ value }, index) =>
        started.mock.calls[index][1] === 3000 && !cleared.mock.calls.flat().includes(value),
    );
  await openChatAs(fancier);
  expect(polls()).toHaveLength(1);
  await act(async () => phone.background());
  expect(polls()).toHaveLength(0);
  await act(async () => phone.foreground());
  expect(polls()).toHaveLength(1);
  await openTab('Races');
  expect(polls()).toHaveLength(0);
});
