import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'sample-password';

// The race that the examples share: release 07:00, end 18:00, and a loft 100,000 m away.
export const LOFT = { lat: 13.0827, lng: 80.2707 };
export const LIBERATION = { lat: 12.183378, lng: 80.2707 };

/** "08:20" or "08:28:00.047" on race day. */
export const at = (time) => Date.parse(`2027-03-07T${time}Z`);

const readBody = async (response) => {
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
};

/** Calls give { status, headers, body }. A Buffer is sent as the multipart part `photo`. */
export const clientOf = ({ url, fetch = globalThis.fetch }, token) => {
  const call = async (method, path, body, extraHeaders) => {
    const headers = { ...(token && { authorization: `Bearer ${token}` }) };
    const request = { method };
    if (Buffer.isBuffer(body)) {
      request.body = new FormData();
      request.body.append('photo', new Blob([body], { type: 'image/jpeg' }), 'photo.jpg');
    } else if (body !== undefined) {
      headers['content-type'] = 'application/json';
      request.body = JSON.stringify(body);
    }
    request.headers = { ...headers, ...extraHeaders };
    const response = await fetch(`${url}/api${path}`, request);
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };
  return {
    token,
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    delete: (path) => call('DELETE', path),
  };
};

/** The body of a call that must succeed. */
export const ok = async (calling) => {
  const { status, body } = await calling;
  assert.ok(status < 300, `Got ${status}: ${body.error?.message}`);
  return body;
};

/** The error of a call that must fail with `status`. */
export const refused = async (calling, status) => {
  const reply = await calling;
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  return reply.body.error;
};

/** A client for a new user with a saved profile, with that user's fields on it. */
export const signUp = async (server, { login = `${randomUUID()}@example.org`, ...given } = {}) => {
  const { token } = await ok(clientOf(server).post('/accounts', { login, password: PASSWORD }));
  const client = clientOf(server, token);
  const profile = { displayName: 'Sample Fancier', loftName: 'Sample Loft', loft: LOFT, ...given };
  return { ...client, ...(await ok(client.put('/me', profile))), login };
};

export const createClub = (admin, club) =>
  ok(admin.post('/clubs', { name: 'Sample Club', region: 'Chennai', ...club }));

export const joinClub = async (admin, club, user) => {
  await ok(user.post(`/clubs/${club.id}/membership`));
  await ok(admin.post(`/clubs/${club.id}/members/${user.id}/approval`));
  return user;
};

let ringsIssued = 0;

export const birdBody = (bird) => ({
  ring: `TN-24-${String((ringsIssued += 1)).padStart(5, '0')}`,
  colour: 'Blue bar',
  sex: 'hen',
  birthYear: 2024,
  ...bird,
});

export const addBird = (owner, bird) => ok(owner.post('/birds', birdBody(bird)));

export const categoryBody = (category, place = 0) => ({
  name: 'Old birds',
  colour: `#FFCC${String(place).padStart(2, '0')}`,
  startOffsetMin: 0,
  pointsLadder: [10, 5, 2],
  maxPerMember: 5000,
  maxTotal: 100_000,
  ...category,
});

export const raceBody = ({ categories = [{}], ...race } = {}) => ({
  name: 'Sample Race',
  liberation: LIBERATION,
  startAt: at('07:00'),
  endAt: at('18:00'),
  categories: categories.map(categoryBody),
  ...race,
});

/** Creates and publishes a race. It is open if the server's clock is before its start. */
export const openRace = async (admin, club, race) => {
  const { id } = await ok(admin.post(`/clubs/${club.id}/races`, raceBody(race)));
  return ok(admin.post(`/races/${id}/publish`));
};

export const enrol = (owner, race, birds, category = race.categories[0]) =>
  owner.post(`/races/${race.id}/entries`, {
    categoryId: category.id,
    birdIds: birds.map(({ id }) => id),
  });

/** Adds a new bird and gives its entry. */
export const enterBird = async (owner, race, category) =>
  (await ok(enrol(owner, race, [await addBird(owner)], category))).items[0];

/** Sets the clock to 06:00 on race day, and gives a club with an admin, a member and an open race. */
export const startLine = async (server, raceChanges) => {
  await server.set({ fixedTime: at('06:00') });
  const admin = await signUp(server, { displayName: 'Sample Admin' });
  const club = await createClub(admin);
  const fancier = await joinClub(admin, club, await signUp(server));
  return { admin, fancier, club, race: await openRace(admin, club, raceChanges) };
};
