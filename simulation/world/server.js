import { createDiary } from './diary.js';

// A token sent with these is not looked at, so they are not signed-in calls.
const OPEN_TO_ALL = ['/api/time', '/api/sessions'];

/** The server's time. While it is `astray`, it is out by `errorMs` but never runs backwards. */
const createClock = (time) => {
  const clock = {
    astray: null,
    now: () =>
      clock.astray ? Math.max(clock.astray.from, time.now() + clock.astray.errorMs) : time.now(),
  };
  return clock;
};

/** The real server, called in process on a clock of ours, and a diary of what reached it. */
export const connectServer = ({ app, context }, { time, faults }) => {
  const clock = createClock(time);
  const diary = createDiary(time, clock);
  context.clock.now = clock.now;

  const noteArrival = ({ url, payload }, { status, body }) => {
    if (url === '/api/arrivals') {
      const record = JSON.parse(JSON.parse(payload).record);
      const about = { record, sha256: record.photoSha256 };
      if (status === 409) diary.note('conflict', about);
      if (status === 200 && !diary.receiptOf(record.arrivalId)) diary.note('receipt', about);
    }
    if (url.endsWith('/photo') && status === 200)
      diary.note('photo', { sha256: JSON.parse(body).photoKey });
    if (url.endsWith('/wrong-bird') && [200, 409].includes(status)) {
      const id = url.split('/').at(-2);
      const report = { id, sha256: diary.receiptOf(id).sha256, refused: status !== 200 };
      diary.note('wrong bird', { ...report, birdId: JSON.parse(payload).birdId });
    }
  };

  const noteCall = ({ method, url, headers }, phone, { status }) => {
    const token = headers.Authorization;
    if (status === 403) faults.push(`${method} ${url} went with another user's token.`);
    if (!token || status === 401 || OPEN_TO_ALL.includes(url)) return;
    const keyId = url.startsWith('/api/keys/') ? url.split('/').at(-1) : null;
    diary.note('call', { phone, token, keyId });
  };

  const serve = (request, phone) =>
    time.standStill(async () => {
      const { statusCode: status, headers, body } = await app.inject(request);
      const reply = { status, headers, body, serverErrorMs: clock.now() - time.now() };
      if (status >= 500)
        faults.push(`The server answered ${status} to ${request.method} ${request.url}.`);
      if (phone) {
        noteCall(request, phone, reply);
        noteArrival(request, reply);
      }
      return reply;
    });

  // The admin and the set-up have a perfect link.
  const fetch = async (url, { method, headers, body: payload }) => {
    const { status, body, ...reply } = await serve({ method, url, headers, payload });
    const replyHeaders = new Map(Object.entries(reply.headers));
    return { status, headers: replyHeaders, arrayBuffer: async () => body };
  };

  return { context, clock, diary, serve, server: { url: '', fetch } };
};
