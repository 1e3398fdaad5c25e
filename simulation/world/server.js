// A token sent with these is not looked at, so they are not signed-in calls.
const OPEN_TO_ALL = ['/api/time', '/api/sessions'];

/** The real server, called in process, and a diary of what really reached it, for the oracle. */
export const connectServer = (app, time) => {
  const diary = { calls: [], receipts: [], photos: new Set(), faults: [] };

  const note = ({ method, url, headers, payload }, phone, { status, body }) => {
    const token = headers.Authorization;
    if (status >= 500) diary.faults.push(`The server answered ${status} to ${method} ${url}.`);
    if (status === 403) diary.faults.push(`${method} ${url} went with another user's token.`);
    if (token && status !== 401 && !OPEN_TO_ALL.includes(url)) {
      const keyId = url.startsWith('/api/keys/') ? url.split('/').at(-1) : null;
      diary.calls.push({ at: time.now(), phone, token, keyId });
    }
    if (url === '/api/arrivals' && status === 200) {
      const record = JSON.parse(JSON.parse(payload).record);
      const isNew = !diary.receipts.some((it) => it.record.arrivalId === record.arrivalId);
      if (isNew) diary.receipts.push({ at: time.now(), record });
    }
    if (url.endsWith('/photo') && status === 200) diary.photos.add(JSON.parse(body).photoKey);
  };

  const serve = (request, phone) =>
    time.standStill(async () => {
      const { statusCode: status, headers, body } = await app.inject(request);
      if (phone) note(request, phone, { status, body });
      return { status, headers, body };
    });

  // The admin and the set-up have a perfect link.
  const fetch = async (url, { method, headers, body: payload }) => {
    const { status, body, ...reply } = await serve({ method, url, headers, payload });
    const replyHeaders = new Map(Object.entries(reply.headers));
    return { status, headers: replyHeaders, arrayBuffer: async () => body };
  };
  const server = { url: '', fetch };

  return { diary, serve, server };
};
