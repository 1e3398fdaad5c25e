import { DAY } from '@pigeon-race/rules';
import {
  act,
  at,
  closeApp,
  fill,
  ok,
  openApp,
  openAppAs,
  openRace,
  openTab,
  phone,
  pickDateTime,
  press,
  raceBody,
  screen,
  see,
  server,
  switchPhone,
  timeIs,
  waitFor,
  within,
} from '../support';
import { openRaceAs, openRacesAs, setUpRace, storedRace } from '../support/races';

const button = (name) => screen.queryByRole('button', { name });

const firstAction = () => screen.getAllByRole('button')[1];

const saveTimes = async (reason) => {
  await fill({ Reason: reason });
  await press('Save times');
  await see(/^By Sample Admin/);
};

test('the list leads with the race in the air, and hides drafts from members', async () => {
  const { admin, fancier, club } = await setUpRace();
  const between = (name, start, end) => ({ name, startAt: at(start), endAt: at(end) });
  await openRace(admin, club, between('Trial over', '06:10', '06:20'));
  await openRace(admin, club, between('Trial later', '15:00', '16:00'));
  await openRace(admin, club, between('Trial next', '12:00', '13:00'));
  await ok(admin.post(`/clubs/${club.id}/races`, raceBody({ name: 'Trial draft' })));
  await timeIs(at('08:00'));
  await openRacesAs(fancier);
  await see('Trial over');
  const names = screen.getAllByText(/^(Trial \w+|Sample Race)$/).map(({ props }) => props.children);
  expect(names).toEqual(['Sample Race', 'Trial next', 'Trial later', 'Trial over']);
  expect(button('New race')).toBeNull();
});

test('a race picker starts on the next race, then the live one, then the last flown', async () => {
  const { admin, club } = await setUpRace();
  await openRace(admin, club, { name: 'Trial', startAt: at('09:00'), endAt: at('10:00') });
  const seeChosen = async (time, closedCount, name) => {
    await timeIs(at(time));
    await press('Back');
    await press(/Sample Club/);
    await waitFor(() => expect(screen.queryAllByText('Closed')).toHaveLength(closedCount));
    await openTab('Leaderboard');
    await within(await screen.findByTestId('select Race')).findByText(new RegExp(`^${name} ·`));
  };
  await openRacesAs(admin);
  await seeChosen('06:30', 0, 'Sample Race');
  await seeChosen('11:00', 1, 'Sample Race');
  await seeChosen('19:00', 2, 'Trial');
});

test('an admin pauses, resumes and, after a question, closes', async () => {
  const { admin, race } = await setUpRace();
  await timeIs(at('08:30'));
  await openRaceAs(admin);
  await press('Pause');
  await see('Paused');
  expect(firstAction()).toHaveAccessibleName('Resume');
  await timeIs(at('08:40'));
  await press('Resume');
  await see('Live');
  await see(/^\d\d:\d\d:\d\d to \d\d:\d\d:\d\d/);

  await press('Close race');
  await press('Cancel');
  expect((await storedRace(admin, race)).status).toBe('live');
  await press('Close race');
  await press('Yes, close');
  await see('Closed');
  expect(firstAction()).toHaveAccessibleName('Results');
});

test('waiting arrivals are counted, and come first for an admin', async () => {
  const day = await setUpRace();
  await day.arrive(await day.enter(), '08:20');
  await timeIs(at('08:21'));
  await openRaceAs(day.admin);
  await screen.findByRole('button', { name: 'Review arrivals (1)' });
  expect(firstAction()).toHaveAccessibleName('Review arrivals (1)');
});

test('a member sees a pause and a correction come by themselves, and has no controls', async () => {
  const day = await setUpRace();
  await timeIs(at('08:00'));
  await openRaceAs(day.fancier);
  await see('Live');
  await act(async () => {
    await day.correct({ startAt: at('07:25'), reason: 'Fog at the release' });
    await day.control('pause', '08:30');
  });
  await see('Paused');
  await see('“Fog at the release”');
  expect(button(/Resume|Close race|Correct times|Review arrivals|Enrol birds/)).toBeNull();
});

test('offline after a restart, an open race past its start reads as live', async () => {
  const { fancier } = await setUpRace();
  await openRaceAs(fancier);
  await see('You have no birds in this race.');
  closeApp();
  phone.setOnline(false);
  await timeIs(at('08:00'));
  await openApp();
  await press(/Sample Race/);
  await see(/^Flying until/);
  await see(/You are offline/);
  expect(button('Enrol birds')).toBeNull();
});

test('a correction needs a reason, and leaves untouched times exact', async () => {
  const day = await setUpRace({ endAt: at('18:00:12.345') });
  await day.control('pause', '08:30:27.123');
  await day.control('resume', '08:40:01.999');
  await timeIs(at('09:00'));
  await openRaceAs(day.admin);
  await press(/Correct times/);
  await see(/^Recorded at \d\d:\d\d:27\.$/);
  await pickDateTime('Start', at('07:25'));
  await press('Save times');
  await see('Enter the reason.');
  await saveTimes('Late release');
  expect(await storedRace(day.admin, day.race)).toMatchObject({
    startAt: at('07:25'),
    endAt: at('18:00:12.345'),
    pauses: [{ from: at('08:30:27.123'), to: at('08:40:01.999') }],
  });
});

test('pauses are removed and added, and one in the future is refused at its field', async () => {
  const day = await setUpRace();
  await day.control('pause', '07:30');
  await day.control('resume', '07:40');
  await timeIs(at('09:00'));
  await openRaceAs(day.admin);
  await press(/Correct times/);
  await press('Add a pause');
  await press('Remove pause 1');
  await pickDateTime('Paused at', at('08:30'));
  await pickDateTime('Resumed at', at('10:00'));
  await fill({ Reason: 'Rain' });
  await press('Save times');
  await see('A pause cannot end in the future.');
  await pickDateTime('Resumed at', at('08:40'));
  await saveTimes('Rain');
  expect((await storedRace(day.admin, day.race)).pauses).toEqual([
    { from: at('08:30'), to: at('08:40') },
  ]);
});

test('a pause made elsewhere joins an open correction, and is not wiped by it', async () => {
  const day = await setUpRace();
  await timeIs(at('08:00'));
  await openRaceAs(day.admin);
  await press(/Correct times/);
  await pickDateTime('Start', at('07:25'));
  await act(() => day.control('pause', '08:30'));
  await see(/The times changed while you were here/);
  await see('Pause 1');
  await saveTimes('Late release');
  expect(await storedRace(day.admin, day.race)).toMatchObject({
    startAt: at('07:25'),
    pauses: [{ from: at('08:30'), to: null }],
  });
});

test('a race that ended while paused asks its admin when flying resumed', async () => {
  const day = await setUpRace();
  await day.control('pause', '08:30');
  await timeIs(at('19:00'));
  await openRaceAs(day.admin);
  await see(/results are provisional/);
  expect(firstAction()).toHaveAccessibleName('When did flying resume?');
  await press('When did flying resume?');
  await pickDateTime('Resumed at', at('08:40'));
  await saveTimes('Forgot to resume');
  expect(screen.queryByText(/results are provisional/)).toBeNull();
  expect((await storedRace(day.admin, day.race)).pausedMs).toBe(600_000);
});

test('a race edited to tomorrow says on Home that it moved, and is in the log', async () => {
  const day = await setUpRace();
  await day.enter();
  await openRaceAs(day.admin);
  await press('Edit race');
  await pickDateTime('Start', at('07:00') + DAY);
  await pickDateTime('End', at('18:00') + DAY);
  await press('Save race');
  await see('Postponed');
  await press('Race log');
  await see('Race rescheduled');

  switchPhone();
  await openAppAs(day.fancier);
  await see('Postponed');
  await see(/^It moved from Sun 7 Mar/);
});

test('entries are closed for basketing and reopened, and the race and its log say so', async () => {
  const day = await setUpRace();
  const { birdId, ring } = await day.enter();
  await openRaceAs(day.admin);
  await press('Close entries');
  await press('Yes, close entries');
  await see('Entries closed');
  expect(button('Enrol birds')).toBeNull();
  await act(() => ok(day.admin.put(`/races/${day.race.id}/basketing/${birdId}`, { seal: '71' })));
  await press('Reopen entries');
  await see('Open');
  await see('Basketed and sealed');
  await press('Race log');
  for (const text of ['Entries closed', `${ring} basketed and sealed`, 'Entries reopened']) {
    await see(text);
  }
});

test("the log names a decision's category", async () => {
  const day = await setUpRace();
  await day.place(await day.enter(), '08:20');
  await timeIs(at('09:00'));
  await openRaceAs(day.admin);
  await press('Race log');
  await see('Category: Old birds');
});

test('an admin is warned while the server has lost NTP', async () => {
  const { admin } = await setUpRace();
  await openRaceAs(admin);
  expect(screen.queryByText(/lost its time source/)).toBeNull();
  await act(() => server.set({ lostNtp: true }));
  await see(/lost its time source.*did not answer/);
});
