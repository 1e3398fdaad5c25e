import { after } from 'node:test';
import { startStandIn } from './standIn.js';

/** One stand-in for all the tests of a file. */
export const sharedServer = async (overrides) => {
  const server = await startStandIn(overrides);
  after(server.close);
  return server;
};
