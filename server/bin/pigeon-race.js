#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';

const manifest = createRequire(import.meta.url)('../../package.json');

// What it writes holds contact details and the positions of homes.
process.umask(0o077);

// Loaded on use, so that --help is instant and the server holds no other command in memory.
const run =
  (file, name) =>
  async (...given) =>
    (await import(`../src/commands/${file}.js`))[name](...given);

const SETTINGS = `
Settings, from the environment:
  HOST            address to listen on (127.0.0.1)
  PORT            port to listen on (3000)
  DATA_DIR        folder of the SQLite database (./data)
  DATABASE_URL    postgres://... to use PostgreSQL instead
  PHOTO_DIR       folder of the photos (DATA_DIR/photos)
  NTP_HOST        time server, or "off" for the host's clock (pool.ntp.org)
  DEFAULT_REGION  country of phone numbers typed without + (IN)
  TRUST_PROXY     addresses of reverse proxies (none)
  RATE_LIMIT      reads, and writes, for each account in a minute (6000)
  DAILY_PHOTO_MB  photos that each account may send in a day (500)
  DISK_RESERVE_MB space that photos leave free (1024, or a quarter of a small disk)
  LOG_LEVEL       silent, error, warn, info or debug (info)`;

program
  .name('pigeon-race')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS);

program.command('serve').description('serve the API and the web app').action(run('serve', 'serve'));

program
  .command('demo')
  .description('serve throwaway sample data on loopback')
  .action(run('demo', 'demo'));

program
  .command('audit')
  .argument('[race-id]', 'the race; leave it out to list them')
  .description('check a race against its signed records; exits with 2 if they differ')
  .action(run('operator', 'audit'));

program
  .command('backup')
  .argument('<dir>', 'a new or empty folder')
  .description('copy the database and the photos, even during a race')
  .action(run('operator', 'backup'));

program
  .command('reset-password')
  .argument('<login>', "the user's phone number or e-mail")
  .description('give a user a new password and sign them out everywhere')
  .action(run('operator', 'resetUserPassword'));

program
  .command('remove-club')
  .argument('[club-id]', 'the club; leave it out to list them, most photos first')
  .option('--yes', 'go ahead; without it, the club is only described')
  .description('delete a club with its races and photos')
  .action(run('removeClub', 'removeClub'));

await program.parseAsync().catch((error) => program.error(`pigeon-race: ${error.message}`));
