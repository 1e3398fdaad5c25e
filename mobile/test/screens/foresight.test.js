import { northOf } from '../../../server/test/support/arrivals';
import { foresee } from '../../src/features/arrivals/foresight';
import { act, at, closeApp, LOFT, ok, openApp, phone, press, screen, see } from '../support';
import {
  clockBird,
  clockedBirds,
  enteredRace,
  openCameraAt,
  photograph,
  pickBird,
  readyToClock,
  RING,
  ringsOf,
  setFix,
  shown,
  submit,
  timeStandsAt,
  verdicts,
  waitAtLoft,
} from '../support/capture';

const asAdmin = ({ admin, race }, method, path, body) =>
  act(() => ok(admin[method](`/races/${race.id}${path}`, body)));

/** The camera and the preview both warn, and the server then raises just those flags. */
const expectForeseen = async (day, warning, flag) => {
  await pickBird(RING);
  await see(warning);
  await timeStandsAt('08:20');
  await press('Take photo');
  await see('Signed');
  expect(screen.getAllByText(warning).at(-1)).toBeVisible();
  await submit();
  expect((await verdicts(day))[0].flags).toEqual([flag]);
};

test('a pause', async () => {
  const day = await readyToClock();
  await timeStandsAt('08:10');
  await asAdmin(day, 'post', '/pause');
  await openCameraAt('08:19');
  await expectForeseen(day, 'Race is paused', 'during pause');
});

test('a night', async () => {
  const day = await readyToClock({ nights: [{ from: at('08:10'), to: at('09:00') }] });
  await openCameraAt('08:19');
  await expectForeseen(day, 'Hours of darkness', 'in the dark');
});

test('a category that has not started', async () => {
  const day = await readyToClock({ categories: [{ name: 'Hens', startOffsetMin: 120 }] });
  await openCameraAt('08:19');
  await expectForeseen(day, 'Hens has not started', 'outside race window');
});

test('standing short of the loft', async () => {
  const day = await readyToClock();
  await openCameraAt('08:19');
  await setFix(northOf(LOFT, Math.sign(day.race.liberation.lat - LOFT.lat) * 150));
  await expectForeseen(day, /from loft, ±8 m: short of it/, 'short of the loft');
});

test('a bird that was not basketed', async () => {
  const day = await enteredRace({ rings: [RING, 'TN-24-0118'] });
  const { items } = await ok(day.fancier.get(`/races/${day.race.id}/entries`));
  await ok(day.admin.put(`/races/${day.race.id}/basketing/${items[1].birdId}`, {}));
  await waitAtLoft(day);
  await openCameraAt('08:19');
  await expectForeseen(day, 'Not basketed', 'not basketed');
});

test('a second attempt, even after the first was rejected', async () => {
  const day = await readyToClock();
  await openCameraAt('08:19');
  await clockBird('08:20');
  const [first] = await day.received();
  await act(() => ok(day.review.reject(first)));
  await act(day.app.wake);
  await see('0 of 1 home');
  await pickBird(RING);
  await see(`Its ${shown('08:20')} was rejected. A second arrival is flagged.`);
});

test("the race's time to report, and a shot that is older than that", async () => {
  await readyToClock({ reportWithinMin: 10 });
  await openCameraAt('08:19');
  await see('Send within 10 min');
  await photograph('08:20');
  await timeStandsAt('08:31');
  await see('Over 10 min old');
});

test('a browser', () => {
  const race = { startAt: at('07:00'), endAt: at('18:00'), birds: [] };
  const titles = (platform) =>
    foresee({ race, ntpTime: at('08:20'), platform }).map((it) => it.title);
  expect([titles('web'), titles('ios')]).toEqual([['Browser: may be flagged'], []]);
});

test('a closed race offers a quiet late bird, which is clean once the end is put back', async () => {
  const day = await readyToClock();
  await timeStandsAt('18:04');
  await act(day.app.wake);
  await press('Clock a late bird');
  await see('Race has ended');
  await clockBird('18:05');
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 18:05:00 outside race window`]);
  const times = { startAt: at('07:00'), endAt: at('21:00'), pauses: [], reason: 'Head wind' };
  await asAdmin(day, 'put', '/times', times);
  expect(await clockedBirds(day, 1)).toEqual([`${RING} 18:05:00`]);
});

test('a race cached by the first release can be clocked offline', async () => {
  const [ring] = ringsOf(1);
  const day = await readyToClock({ rings: [ring] });
  closeApp();
  const FIELDS =
    `_persist version rehydrated ownerId entries enteredRaces/enteredRaces/null items total
    id name clubName status startAt endAt birds ring colour loft lat lng categoryName`.split(/\s+/);
  const { cache } = phone.databases;
  const key = 'persist:enteredRaces';
  cache.set(key, JSON.stringify(JSON.parse(cache.get(key)), FIELDS));
  phone.setOnline(false);
  await openApp();
  await openCameraAt('08:19');
  await clockBird('08:20', ring);
  await act(async () => phone.setOnline(true));
  expect(await clockedBirds(day, 1)).toEqual([`${ring} 08:20:00`]);
});
