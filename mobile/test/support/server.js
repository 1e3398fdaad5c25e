import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { directFetch } from '../device/link';

const STAND_IN = resolve(__dirname, '../../../server/test/support/standInProcess.js');

let child;
let lastId = 0;

const tell = (message) =>
  new Promise((done, fail) => {
    const id = (lastId += 1);
    const onMessage = (reply) => {
      if (reply.id !== id) return;
      child.off('message', onMessage);
      if (reply.error) fail(new Error(reply.error));
      else done();
    };
    child.on('message', onMessage).send({ id, ...message });
  });

/** The stand-in, in the shape that the helpers in server/test/support/api.js take. */
export const server = {
  url: null,
  set: (switches) => tell({ set: switches }),
  reset: () => tell({ reset: true }),
  backUp: () => tell({ backUp: true }),
  restore: () => tell({ restore: true }),
  fetch: directFetch,
};

export const startServer = async () => {
  child = fork(STAND_IN, { execArgv: [] });
  [{ url: server.url }] = await once(child, 'message');
  process.env.SERVER_URL = server.url;
};

export const stopServer = async () => {
  child.disconnect();
  await once(child, 'exit');
};
