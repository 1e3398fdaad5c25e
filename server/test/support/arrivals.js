import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { EARTH_RADIUS_M } from '#rules';
import { createDevice } from '../../src/signing/device.js';
import { at, enterBird, joinClub, LIBERATION, ok, signUp, startLine } from './api.js';

export const drawing = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#789' } });

// A drawing of 64 by 48, written out because the app's tests cannot await while they import.
const JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0o' +
    'MCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgo' +
    'KCgoKCgoKCj/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAA' +
    'AAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAT/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwC4' +
    'C1IAAAAAAAAAAAAAAAAAAAAAA//Z',
  'base64',
);

/** A JPEG that no other call gives. Decoders ignore the bytes that follow its end. */
export const newPhoto = (size = JPEG.length + 16) =>
  Buffer.concat([JPEG, randomBytes(size - JPEG.length)]);

export const northOf = ({ lat, lng }, metres) => ({
  lat: lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI),
  lng,
});

export const flagNames = ({ flags }) => flags.map(({ name }) => name);

/** A newly installed app, with its key registered unless `register` is false. */
export const newPhone = async (user, { register = true } = {}) => {
  const device = createDevice({ userId: user.id });
  const registerKey = (client = user) =>
    client.put(`/keys/${device.keyId}`, { publicKey: device.publicKey });
  if (register) await ok(registerKey());

  /** Gives { id, record, signature, photo }, honest unless `fields` say otherwise. */
  const clock = (entry, ntpTime, { photo = newPhoto(), ...fields } = {}) => {
    const { raceId, id: entryId, loft: position } = entry;
    return { ...device.clock({ raceId, entryId, ntpTime, photo, position, ...fields }), photo };
  };
  const sendRecord = ({ record, signature }) => user.post('/arrivals', { record, signature });
  const sendPhoto = ({ id, photo }) => user.put(`/arrivals/${id}/photo`, photo);
  const send = async (capture) => {
    await ok(sendRecord(capture));
    return ok(sendPhoto(capture));
  };
  return { ...device, registerKey, clock, sendRecord, sendPhoto, send };
};

export const allPages = async (client, path) => {
  const items = [];
  for (let total = 1; items.length < total;) {
    const query = `${path.includes('?') ? '&' : '?'}limit=500&offset=${items.length}`;
    const page = await ok(client.get(path + query));
    items.push(...page.items);
    total = page.total;
  }
  return items;
};

export const resultsPath = (race, category = race.categories[0]) =>
  `/races/${race.id}/categories/${category.id}/results`;

/** What an admin does in the review queue. Each decision reads the card first, as the app does. */
export const reviewer = (admin, race) => {
  const cards = (state = 'waiting') => allPages(admin, `/races/${race.id}/review?state=${state}`);
  const card = async ({ id }) =>
    [...(await cards()), ...(await cards('decided'))].find((it) => it.id === id);
  const decision = (path, usual) => async (arrival, input) => {
    const { version } = arrival.version === undefined ? await card(arrival) : arrival;
    return admin.post(`/arrivals/${arrival.id}/${path}`, { version, ...usual, ...input });
  };
  return {
    cards,
    card,
    approve: decision('approval'),
    reject: decision('rejection', { reason: 'The ring cannot be read' }),
    reverse: decision('reversal', { reason: 'Decided by mistake' }),
  };
};

/** The start line, a phone, and the steps of race day. Times are like "08:20". */
export const raceDay = async (server, raceChanges) => {
  const line = await startLine(server, raceChanges);
  const { admin, fancier, club, race } = line;
  const phone = await newPhone(fancier);
  const review = reviewer(admin, race);
  const setTime = (time) => server.set({ fixedTime: at(time) });

  /** Turns the clock back to when the race was open. */
  const enter = async (owner = fancier, category) => {
    await setTime('06:00');
    return enterBird(owner, race, category);
  };

  /** Clocks a bird and sends its record and photo, at once unless `sentAt` is given. */
  const arrive = async (entry, time, { sentAt = time, from = phone, ...fields } = {}) => {
    await setTime(sentAt);
    return from.send(from.clock(entry, at(time), fields));
  };

  /** Another member, whose loft is that far from the liberation point. */
  const rival = async (metres = 100_000) => {
    const loft = northOf(LIBERATION, metres);
    const user = await joinClub(admin, club, await signUp(server, { loft }));
    return { ...user, phone: await newPhone(user), entry: await enter(user) };
  };

  const control = async (action, time) => {
    await setTime(time);
    return ok(admin.post(`/races/${race.id}/${action}`));
  };

  const correct = (times) => {
    const usual = { startAt: race.startAt, endAt: race.endAt, pauses: [], reason: 'Late release' };
    return ok(admin.put(`/races/${race.id}/times`, { ...usual, ...times }));
  };

  return {
    ...line,
    ...review,
    ...{ phone, setTime, enter, arrive, rival, control, correct },
    place: async (...how) => ok(review.approve(await arrive(...how))),
    results: (category) => ok(admin.get(resultsPath(race, category))),
  };
};
