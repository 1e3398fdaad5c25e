import { runInThisContext } from 'node:vm';
import { darknessOf, DAY, HOUR } from '@pigeon-race/rules';
import { atHours } from '../../src/features/races/nightHours';
import {
  at,
  createClub,
  fill,
  LIBERATION,
  pickDateTime,
  press,
  screen,
  see,
  server,
  signUp,
  tick,
  timeIs,
} from '../support';
import {
  newestRace,
  openRaceAs,
  openRacesAs,
  setUpRace,
  storedRace,
  typeNewRace,
} from '../support/races';

const SWITCH = /Leave out the hours of darkness/;

// Jest's own `process.env` is a copy, which the clock does not follow.
const { env } = runInThisContext('process');
const ownZone = env.TZ;
beforeEach(() => {
  env.TZ = 'UTC';
});
afterAll(() => {
  if (ownZone === undefined) delete env.TZ;
  else env.TZ = ownZone;
});

const night = (days, from = '19:00') => ({
  from: at(from) + days * DAY,
  to: at('06:00') + (days + 1) * DAY,
});

const darknessUntil = (endAt) =>
  darknessOf({ liberation: LIBERATION, startAt: at('07:00'), endAt });

/** Gives the function that saves the race and reads it back. */
const typeRaceUntil = async (endAt) => {
  const admin = await signUp(server);
  const club = await createClub(admin);
  await openRacesAs(admin);
  await typeNewRace();
  await pickDateTime('End', endAt);
  return async () => {
    await press('Save race');
    await see('Draft');
    return newestRace(admin, club);
  };
};

test('nights come with an end on a later day, filled in from the sun, and go with it', async () => {
  const save = await typeRaceUntil(at('12:00') + DAY);
  await see('Nights');
  await pickDateTime('End', at('18:00'));
  expect(screen.queryByText('Nights')).toBeNull();

  await pickDateTime('End', at('12:00') + 2 * DAY);
  const { nights } = await save();
  expect(nights).toHaveLength(2);
  expect(nights).toEqual(darknessUntil(at('12:00') + 2 * DAY));
  expect(screen.getAllByText('Night')).toHaveLength(2);
});

test('the same hours go to every night, also one added later, and one can then differ', async () => {
  const save = await typeRaceUntil(at('12:00') + 2 * DAY);
  await pickDateTime('Dark from', at('19:00'));
  await pickDateTime('Dark until', at('06:00'));
  await press('Use 19:00 to 06:00 every night');
  await pickDateTime('End', at('12:00') + 3 * DAY);
  await pickDateTime('Dark from', at('19:30'), 1);
  expect((await save()).nights).toEqual([night(0), night(1, '19:30'), night(2)]);
  await see('Sun 7 Mar, 19:00\nto 06:00 on 8 Mar\n11 h');
});

test('nights that are switched off stay off, and the race says that it has none', async () => {
  const save = await typeRaceUntil(at('12:00') + DAY);
  await tick(SWITCH);
  await pickDateTime('End', at('12:00') + 2 * DAY);
  expect((await save()).nights).toEqual([]);
  await see(/spans a night, but no hours of darkness are set/);
});

test.each([
  ['2027-03-27', '2027-03-28', 10],
  ['2027-10-30', '2027-10-31', 12],
])('in Brussels, 19:00 on %s to 06:00 on %s is %i hours', (evening, morning, hours) => {
  env.TZ = 'Europe/Brussels';
  const local = (day, time) => new Date(`${day}T${time}`).getTime();
  const inJanuary = { from: local('2027-01-01', '19:00'), to: local('2027-01-02', '06:00') };
  const { from, to } = atHours({ from: local(evening, '19:41') }, inJanuary);
  expect([from, to]).toEqual([local(evening, '19:00'), local(morning, '06:00')]);
  expect(to - from).toBe(hours * HOUR);
});

test('a night that begins after midnight stays the same night', () => {
  expect(atHours(night(0, '23:40'), { from: at('00:15'), to: at('04:00') })).toEqual({
    from: at('00:15') + DAY,
    to: at('04:00') + DAY,
  });
});

test('a night set afterwards gives the race to the bird that was home next morning', async () => {
  const day = await setUpRace({ endAt: at('12:00') + DAY });
  const [near, far] = [await day.rival(800_000), await day.rival(1_000_000)];
  await day.place(near.entry, '18:20', { from: near.phone });
  await server.set({ fixedTime: at('07:30') + DAY });
  await day.approve(await far.phone.send(far.phone.clock(far.entry, at('07:30') + DAY)));
  await timeIs(at('08:00') + DAY);

  await openRaceAs(day.admin);
  await see(/no hours of darkness are set/);
  await press(/Correct times/);
  await tick(SWITCH);
  await pickDateTime('Dark from', at('19:00'));
  await pickDateTime('Dark until', at('06:00'));
  await fill({ Reason: 'The night was left out' });
  await press('Save times');
  await see('Would be 1st at 1234.568 m/min');
  await see('Now 2nd at 680.272 m/min');
  await press('Save correction');
  await see('Night added: Sun 7 Mar, 19:00 to 06:00 on 8 Mar');
  expect(screen.queryByText(/no hours of darkness are set/)).toBeNull();

  await press('Results');
  await press(new RegExp(far.entry.ring));
  for (const text of ['07:00:00 on 7 Mar', '07:30:00 on 8 Mar', 'Night deducted', '11 h']) {
    await see(text);
  }
});

test('a postponed race keeps its hours of darkness, on its new night', async () => {
  const day = await setUpRace({ endAt: at('12:00') + DAY, nights: [night(0)] });
  await openRaceAs(day.admin);
  await press(/Postpone/);
  await pickDateTime('New start', at('07:00') + 7 * DAY);
  await fill({ Reason: 'Storms' });
  await press('Postpone the race');
  await see('Postponed');
  expect(await storedRace(day.admin, day.race)).toMatchObject({
    endAt: at('12:00') + 8 * DAY,
    nights: [night(7)],
  });
});

test('an end that is brought back into a night leaves that night deducted', async () => {
  const day = await setUpRace({ endAt: at('12:00') + DAY, nights: [night(0)] });
  await timeIs(at('20:00'));
  await openRaceAs(day.admin);
  await press(/Correct times/);
  await pickDateTime('End', at('23:00'));
  await fill({ Reason: 'Every bird is home' });
  await press('Save times');
  await see('Times corrected');
  expect((await storedRace(day.admin, day.race)).nights).toEqual([night(0)]);
});
