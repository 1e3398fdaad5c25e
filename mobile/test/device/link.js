import { setImmediate as nextTurn } from 'node:timers/promises';
import { phone } from './phone';

/** Node's own, which goes through whether or not the phone has a signal. */
export const directFetch = globalThis.fetch;

const onTheirWay = new Set();
let pause = null;

const fetchWhole = async (request) => {
  const reply = await directFetch(...request);
  await reply.clone().arrayBuffer();
  return reply;
};

/** The phone's `fetch`. An app that has been killed hears no reply. */
export const phoneFetch = async (...request) => {
  if (!phone.online) throw new TypeError('Network request failed');
  const { appRun } = phone;
  if (pause) await pause;
  const reply = fetchWhole(request);
  onTheirWay.add(reply);
  await Promise.allSettled([reply]);
  onTheirWay.delete(reply);
  return phone.appRun === appRun ? reply : new Promise(() => {});
};

/** Runs `work` with no request on its way, so that none takes hours when a test skips them. */
export const betweenRequests = async (work) => {
  while (onTheirWay.size > 0) {
    await Promise.allSettled(onTheirWay);
    await nextTurn();
  }
  pause = work();
  await pause.finally(() => (pause = null));
};
