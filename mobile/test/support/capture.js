import { reviewer } from '../../../server/test/support/arrivals';
import {
  act,
  addBird,
  at,
  choose,
  createClub,
  enrol,
  joinClub,
  LOFT,
  ok,
  openAppAs,
  openRace,
  phone,
  press,
  screen,
  see,
  server,
  signUp,
  skipTo,
  waitFor,
} from './index';

export const RING = 'TN-24-0117';

const { trueTime } = phone;

/** Time stands still between calls of this, so that a stamp can be checked to the millisecond. */
export const timeStandsAt = (time) => skipTo(at(time), () => ({ fixedTime: at(time) }));

const stopTime = () => {
  const stoppedAt = trueTime() - phone.skippedMs;
  phone.trueTime = () => stoppedAt + phone.skippedMs;
  phone.skippedMs = at('06:00') - stoppedAt;
  // The boot was an hour before, whatever the real date is.
  phone.bootedAt = at('05:00');
  return server.set({ fixedTime: at('06:00') });
};

afterEach(() => {
  phone.trueTime = trueTime;
});

/** As the phone shows it, in whatever zone the tests run. */
export const shown = (time) => new Date(at(time)).toTimeString().slice(0, 8);

export const storedCaptures = () =>
  [...phone.databases.outbox]
    .filter(([key]) => key.startsWith('capture/'))
    .map(([, text]) => JSON.parse(text));

/** Without the copies of what has been delivered. */
export const capturesOnPhone = () =>
  storedCaptures().filter(({ photoSent, records }) => !photoSent || records.some((it) => !it.sent));

/** A race at 06:00 with a fancier whose birds are entered in every category. */
export const enteredRace = async ({ rings = [RING], ...raceChanges } = {}) => {
  await stopTime();
  const admin = await signUp(server, { displayName: 'Sample Admin' });
  const club = await createClub(admin);
  const fancier = await joinClub(admin, club, await signUp(server));
  const race = await openRace(admin, club, raceChanges);
  const birds = await Promise.all(rings.map((ring) => addBird(fancier, { ring })));
  for (const category of race.categories) await ok(enrol(fancier, race, birds, category));

  /** Waits until the server holds that many arrivals with their photos. Oldest first. */
  const received = (count = 1) =>
    waitFor(async () => {
      const { items } = await ok(fancier.get('/me/arrivals'));
      expect(items.filter(({ photoKey }) => photoKey)).toHaveLength(count);
      return items.reverse();
    });
  return { admin, club, fancier, race, received, review: reviewer(admin, race) };
};

/** The fancier stands at the loft with the app open. It has synced, and cached the race. */
export const waitAtLoft = async (day) => {
  phone.setFix(LOFT);
  const app = await openAppAs(day.fancier);
  await act(app.wake);
  const cachedRaces = () => phone.databases.cache.get('persist:enteredRaces');
  await waitFor(() => expect(cachedRaces()).toContain(day.race.id));
  return { ...day, app };
};

export const readyToClock = async (race) => waitAtLoft(await enteredRace(race));

export const setOnline = (online) => act(async () => phone.setOnline(online));

export const pickBird = (ring) => choose(new RegExp(ring));

export const openCameraAt = async (time) => {
  await timeStandsAt(time);
  await press('Clock Arrival');
  await screen.findByTestId('camera');
};

export const photograph = async (time, ring = RING) => {
  await pickBird(ring);
  await timeStandsAt(time);
  await press('Take photo');
};

/** Presses the shutter with no bird picked. */
export const shootUnnamed = async (time) => {
  await timeStandsAt(time);
  await press('Take photo');
  await see(`Saved ${shown(time)}`);
};

export const submit = async () => {
  await press('Submit');
  await see(/^Saved \d\d:\d\d:\d\d$/);
};

export const clockBird = async (time, ring) => {
  await photograph(time, ring);
  await submit();
};

/** With no signal, clocks RING at 08:20, and goes back to Home. */
export const queueArrival = async () => {
  await setOnline(false);
  await openCameraAt('08:19');
  await clockBird('08:20');
  await see('1 to send');
  await press('Close camera');
};

/** What the server made of an arrival. */
export const verdictOf = ({ ntpTime, flight, flags }) => ({
  time: new Date(ntpTime).toISOString().slice(11, 23),
  velocity: flight.velocityMpm?.toFixed(3),
  flags: flags.map(({ name }) => name),
});

export const verdicts = async (day, count) => (await day.received(count)).map(verdictOf);

export const ringsOf = (count) =>
  Array.from({ length: count }, (_, index) => `TN-24-0${101 + index}`);

export const setFix = (fix) => act(async () => phone.setFix(fix));

/** Each arrival on the server as "RING HH:mm:ss", with any flags, once all have their photos. */
export const clockedBirds = async (day, count) =>
  (await day.received(count)).map((arrival) => {
    const { time, flags } = verdictOf(arrival);
    return [arrival.ring, time.slice(0, 8), ...flags].join(' ');
  });

const KINDS = { record: /^POST \/arrivals$/, photo: /^PUT \/arrivals/, key: /^PUT \/keys/ };

export const realFetch = globalThis.fetch;

/** Lists the outbox's calls as they leave the phone. `answer(kind, request)` may stand in for the server. */
export const watchLink = (answer) => {
  const calls = [];
  globalThis.fetch = (request, ...options) => {
    const line = `${request.method} ${request.url?.split('/api')[1]}`;
    const kind = phone.online && Object.keys(KINDS).find((name) => KINDS[name].test(line));
    if (kind) calls.push(kind);
    return (kind && answer?.(kind, request)) || realFetch(request, ...options);
  };
  return calls;
};

afterEach(() => {
  globalThis.fetch = realFetch;
});

export const CLEAN_AT_0820 = { time: '08:20:00.000', velocity: '1250.000', flags: [] };
