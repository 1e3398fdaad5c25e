import {
  act,
  at,
  closeApp,
  fill,
  ok,
  openApp,
  openRace,
  openTab,
  phone,
  pickDateTime,
  press,
  raceBody,
  screen,
  see,
  timeIs,
  within,
} from '../support';
import { openRaceAs, openRacesAs, setUpRace, storedRace } from '../support/races';

const button = (name) => screen.queryByRole('button', { name });

const firstAction = () => screen.getAllByRole('button')[1];

const saveTimes = async (reason) => {
  await fill({ Reason: reason });
  await press('Save times');
  await see(/^Corrected by Sample Admin/);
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
  const seeChosen = async (time, name) => {
    await timeIs(at(time));
    await openTab('Races');
    await openTab('Leaderboard');
    await within(await screen.findByTestId('select Race')).findByText(new RegExp(`^${name} ·`));
  };
  await openRacesAs(admin);
  await seeChosen('06:30', 'Sample Race');
  await seeChosen('11:00', 'Sample Race');
  await seeChosen('19:00', 'Trial');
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
  await see('Fog at the release');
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
  await press('Correct times');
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
  await press('Correct times');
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
  await press('Correct times');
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
