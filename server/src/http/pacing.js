import { createAllowances } from './allowances.js';
import { createPlaces, createTurns } from './turns.js';

const bodyBytes = ({ headers, body }) =>
  Number(headers['content-length'] ?? JSON.stringify(body)?.length ?? 0);

/** Gives `hooksFor(lane)`: the hooks that keep a signed-in request from costing others much. */
export const createPacing = (api, context) => {
  const [takePlace, takeTurn] = [createPlaces(), createTurns()];
  const openAllowance = createAllowances(context);
  api.decorateRequest('leavePlace', null);
  api.decorate('openAllowance', openAllowance);

  const leavePlace = (request) => {
    request.leavePlace?.();
    request.leavePlace = null;
  };

  return ({ name, atOnce, isUrgent }) => ({
    // Before the body is read, so that those who wait hold no memory.
    onRequest: (request, reply, done) =>
      void takePlace(`${request.user.id} ${name}`, atOnce, (leave) => {
        if (request.socket.destroyed) return leave();
        request.leavePlace = leave;
        reply.raw.once('close', () => leavePlace(request));
        done();
      }),
    preValidation: (request, reply, done) => {
      // A photo is counted as it streams in.
      if (name === 'record' || name === 'write') {
        openAllowance(request.user.id, name).spend(bodyBytes(request));
      }
      takeTurn(done, isUrgent);
    },
    onSend: (request, reply, payload, done) => {
      leavePlace(request);
      // A small request can store much, as when it logs a whole race. Its reply shows how much.
      if (name === 'write' && reply.statusCode < 300 && payload) {
        openAllowance(request.user.id, name).add(payload.length);
      }
      done();
    },
  });
};
