import { after } from 'node:test';
import { clientOf } from './api.js';
import { startCommand } from './command.js';
import { freshDatabase } from './database.js';
import { newFolder, removeFolder } from './scratch.js';

/**
 * Two real server processes on one database and one photo folder, for all the tests of a file.
 * `elsewhere(user)` is a user of `first`, calling the second instead.
 */
export const twoServers = async () => {
  const [folder, database] = await Promise.all([newFolder(), freshDatabase()]);
  const settings = { DATA_DIR: folder, DATABASE_URL: database.url };
  const servers = await Promise.all([1, 2].map(() => startCommand('serve', settings)));
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([removeFolder(folder), database.drop()]);
  });
  const [first, second] = servers;
  return { first, settings, elsewhere: (user) => ({ ...user, ...clientOf(second, user.token) }) };
};
