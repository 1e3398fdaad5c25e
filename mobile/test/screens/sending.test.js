import { act, press, screen, see, server, signInAs, waitFor } from '../support';
import {
  capturesOnPhone,
  clockBird,
  clockedBirds,
  openCameraAt,
  readyToClock,
  realFetch,
  setOnline,
  watchLink,
} from '../support/capture';

const RINGS = ['TN-24-0101', 'TN-24-0102', 'TN-24-0103'];

const sends = (calls) => calls.filter((kind) => kind !== 'key');

const hang = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** Two birds are witnessed and the first photo is in flight, when a third is clocked. */
const clockDuringPhoto = async (answerRecord) => {
  const day = await readyToClock({ rings: RINGS });
  const link = { photo: null, third: null };
  const calls = watchLink((kind, request) => {
    if (kind === 'photo' && !link.photo) {
      const finished = new Promise((finish) => (link.photo = { request, finish }));
      return Promise.race([hang(request), finished.then(() => realFetch(request))]);
    }
    return (
      kind === 'record' &&
      link.photo &&
      !link.third &&
      answerRecord((link.third = request), link.photo)
    );
  });
  await setOnline(false);
  await openCameraAt('08:19');
  await clockBird('08:20', RINGS[0]);
  await clockBird('08:21', RINGS[1]);
  await setOnline(true);
  await waitFor(() => expect(sends(calls)).toEqual(['record', 'record', 'photo']));

  await press('Close camera');
  await see('The server has the times. Sending photos.');
  expect(screen.getByRole('progressbar', { name: 'Photo sent' })).toBeVisible();
  await openCameraAt('08:22');
  await clockBird('08:22', RINGS[2]);
  return { day, calls, photo: link.photo };
};

test('every record goes before any photo, and a new one goes beside a photo in flight', async () => {
  const { day, calls, photo } = await clockDuringPhoto(() => null);
  await waitFor(async () => expect(await day.review.cards()).toHaveLength(3));
  photo.finish();
  await day.received(3);
  expect(sends(calls).slice(3)).toEqual(['record', 'photo', 'photo']);
});

test.each([
  ['fails', () => Promise.reject(new TypeError('Network request failed')), ['record', 'record']],
  ['is held up', (record, photo) => hang(photo.request).catch(() => realFetch(record)), ['record']],
])('a photo in flight is stopped for a record that %s', async (_, answerRecord, records) => {
  const { day, calls } = await clockDuringPhoto(answerRecord);
  await day.received(3);
  expect(sends(calls).slice(3)).toEqual([...records, 'photo', 'photo', 'photo']);
});

test.each([
  ['a Wi-Fi login page', 200, '<html>Log in</html>'],
  ['a reply about something else', 200, '{"id":"another","status":"uploaded"}'],
  ["a proxy's 404", 404, 'Not found'],
  ['a 429', 429, '{"error":{"code":"busy","message":"Slow down."}}'],
])('%s neither acknowledges nor parks a record or its photo', async (_, status, body) => {
  const day = await readyToClock({ rings: RINGS });
  let blocked = 'record';
  const calls = watchLink(
    (kind) => kind === blocked && Promise.resolve(new Response(body, { status })),
  );
  const isWaiting = () => expect(day.app.store.getState().outbox.sendProblem).not.toBeNull();
  await openCameraAt('08:19');
  await clockBird('08:20', RINGS[0]);
  await waitFor(isWaiting);
  expect(capturesOnPhone()).toMatchObject([{ records: [{ sent: false, refusal: null }] }]);

  blocked = 'photo';
  await act(day.app.wake);
  expect(calls).toContain('photo');
  expect(capturesOnPhone()).toMatchObject([{ photoSent: false, photoRefusal: null }]);

  blocked = null;
  await act(day.app.wake);
  expect(capturesOnPhone()).toEqual([]);
  await day.received(1);
});

test('the key is registered again in a new session, before any record', async () => {
  const day = await readyToClock({ rings: RINGS });
  await openCameraAt('08:19');
  await act(() => server.set({ unauthorised: true }));
  await clockBird('08:20', RINGS[0]);
  await see('1 to send after you sign in');
  await press('Close camera');
  await act(() => server.set({ unauthorised: false }));

  const calls = watchLink();
  await signInAs(day.fancier);
  await day.received(1);
  expect([...new Set(calls)]).toEqual(['key', 'record', 'photo']);
});

test('a record that the server has forgotten, as after a restore, is sent again', async () => {
  const day = await readyToClock({ rings: RINGS });
  const forgotten = [new Response('{"error":{"code":"not-found"}}', { status: 404 })];
  const calls = watchLink((kind) => kind === 'photo' && forgotten.pop());
  await openCameraAt('08:19');
  await clockBird('08:20', RINGS[0]);
  await day.received(1);
  expect(calls).toEqual(['key', 'record', 'photo', 'key', 'record', 'photo']);
});

const failure = (status, message, headers) =>
  new Response(JSON.stringify({ error: { code: 'unavailable', message } }), { status, headers });

test('one record that keeps getting 500 holds up no other record, and no photo', async () => {
  const day = await readyToClock({ rings: RINGS });
  await setOnline(false);
  await openCameraAt('08:19');
  await clockBird('08:20', RINGS[0]);
  await clockBird('08:21', RINGS[1]);
  let cursed = capturesOnPhone()[0].records[0].arrivalId;
  const answer = async (request) =>
    (await request.clone().text()).includes(cursed) ? failure(500, 'Broken.') : realFetch(request);
  watchLink((kind, request) => kind === 'record' && answer(request));
  await setOnline(true);
  await clockBird('08:22', RINGS[2]);
  expect(await clockedBirds(day, 2)).toEqual([`${RINGS[1]} 08:21:00`, `${RINGS[2]} 08:22:00`]);

  cursed = 'no record';
  await act(day.app.wake);
  await day.received(3);
});

test("a photo that is told to wait is not parked, and does not put off a record's retry", async () => {
  const day = await readyToClock({ rings: RINGS });
  const recordFaults = [];
  watchLink((kind) =>
    kind === 'photo'
      ? Promise.resolve(failure(503, 'The disk is full.', { 'Retry-After': '3600' }))
      : kind === 'record' && recordFaults.pop(),
  );
  await openCameraAt('08:19');
  await clockBird('08:20', RINGS[0]);
  await waitFor(async () => expect(await day.review.cards()).toHaveLength(1));
  recordFaults.push(Promise.resolve(failure(500, 'Broken.')));
  await clockBird('08:21', RINGS[1]);
  await waitFor(async () => expect(await day.review.cards()).toHaveLength(2));
  await press('Close camera');
  await see('Photos are waiting. The disk is full.');
});
