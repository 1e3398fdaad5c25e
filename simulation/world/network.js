import { AxiosError, CanceledError } from 'axios';
import { SECOND } from '#rules';

const BOUNDARY = 'simulated';

const refusal = (status, headers) => ({
  status,
  headers,
  body: JSON.stringify({ error: { code: 'unavailable', message: 'Try again shortly.' } }),
});

// What answers in the server's place.
const IMPOSTORS = {
  'Wi-Fi login page': [
    { status: 200, body: '<html>Log in to this network</html>' },
    { status: 200, body: '{"ok":true,"id":"hotspot","status":"uploaded"}' },
    { status: 401, body: '<html>Log in to this network</html>' },
    { status: 403, body: '{"error":"Log in to this network"}' },
    { status: 204, body: '' },
  ],
  429: [refusal(429, { 'retry-after': '30' })],
  '5xx': [refusal(500), refusal(503), { status: 502, body: 'Bad Gateway' }],
};

const FLAKY = ['lost request', 'lost reply', 'lost reply', 'slow', 'stall', '429', '5xx'];

const fateOf = ({ link }, isPhoto, random) => {
  if (link === 'portal') return 'Wi-Fi login page';
  if (link === 'down') return 'no signal';
  // Even a good link fails now and then.
  if (!random.chance({ flaky: 0.5, up: 0.06, healed: 0 }[link])) return null;
  return isPhoto && random.chance(0.3) ? 'stall' : random.pick(FLAKY);
};

/** Someone on the way changes a few records that the server does not have yet. */
const perhapsAltered = (world, phone, { url, data }) => {
  if (url !== '/arrivals' || world.healed || !world.random.chance(0.03)) return data;
  const { arrivalId, photoSha256 } = JSON.parse(JSON.parse(data).record);
  if (world.diary.receiptOf(arrivalId)) return data;
  world.presses.find(({ sha256 }) => sha256 === photoSha256).altered = true;
  world.count('record altered');
  return data.replace(phone.model, 'Another phone');
};

export const photoFormOf = (phone) => async (name) => {
  if (!phone.photos.has(name)) throw new TypeError('Network request failed');
  const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"`;
  const parts = [`${head}\r\n\r\n`, phone.photos.get(name), `\r\n--${BOUNDARY}--\r\n`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
};

/** An axios adapter: one run of the app's link to the real server, with all that goes wrong on it. */
export const linkOf = (world, phone, app) => (config) =>
  new Promise((resolve, reject) => {
    const { time, random } = world;
    const { run } = app;
    const sent = phone.instant();
    const isPhoto = Buffer.isBuffer(config.data);
    const fate = fateOf(phone, isPhoto, random);
    const legMs = () => (fate === 'slow' ? random.span(200, 20 * SECOND) : random.span(15, 300));
    let open = true;
    const end = (how) => {
      if (open && app.alive) how();
      open = false;
      cancelTimeout?.();
    };
    const fail = (code) => end(() => reject(new AxiosError('Network Error', code, config)));
    const cancelTimeout = config.timeout
      ? time.later(config.timeout, () => fail('ECONNABORTED'))
      : null;
    config.signal?.addEventListener('abort', () =>
      end(() => reject(new CanceledError(null, config))),
    );

    const answer = ({ status, headers = {}, body }) =>
      end(() => {
        const response = { status, headers, data: body, config };
        if (status >= 300) reject(new AxiosError('Refused', 'ERR', config, null, response));
        else resolve(response);
      });

    const reach = (payload) => {
      const type = isPhoto && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
      const headers = { ...config.headers.toJSON(), ...type };
      const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
      const url = `/api${config.url}${query}`;
      return world.serve({ method: config.method, url, headers, payload }, phone);
    };

    const travel = async () => {
      if (fate) world.count(fate === 'stall' && isPhoto ? 'stall mid-photo' : fate);
      await time.sleep(legMs());
      if (fate === 'no signal') return fail('ERR_NETWORK');
      if (fate in IMPOSTORS) return answer(random.pick(IMPOSTORS[fate]));
      if (fate === 'lost request') return random.chance(0.5) && fail('ERR_NETWORK');

      if (isPhoto) {
        const half = Math.floor(config.data.length / 2);
        config.onUploadProgress({ loaded: half, total: config.data.length });
        await time.sleep(random.span(100, 25 * SECOND));
        if (fate === 'stall' || !open || !app.alive) return reach(config.data.subarray(0, half));
      }
      if (fate === 'stall') return null;
      if (world.serverIsDown) return fail('ERR_NETWORK');
      const reply = await reach(perhapsAltered(world, phone, config));
      await time.sleep(legMs());
      if (fate === 'lost reply') return random.chance(0.5) && fail('ERR_NETWORK');
      if (config.url === '/time' && open && app.alive) {
        const told = { serverTime: JSON.parse(reply.body).now, serverErrorMs: reply.serverErrorMs };
        phone.syncs.push({ ...phone.instant(), sent, run, ...told });
      }
      return answer(reply);
    };
    travel().catch(world.fail);
  });
