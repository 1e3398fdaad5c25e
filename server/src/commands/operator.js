import { formatCount } from '#rules';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { resetPassword } from '../features/accounts/service.js';
import { auditRace } from '../features/audit/service.js';
import { backUp } from '../features/backup/service.js';
import { publishedRaces } from '../features/races/queries.js';

/** These run beside the server, on its settings. None of them needs the true time. */
export const onStoredData =
  (work) =>
  async (...given) => {
    const config = readConfig({ ...process.env, NTP_HOST: 'off' });
    const context = await openContext(config, { mustExist: true });
    await work(context, ...given).finally(context.close);
  };

const listRaces = async ({ db }) => {
  const races = await publishedRaces(db);
  for (const { id, startAt, clubName, name } of races) {
    console.log(`${id}  ${new Date(startAt).toISOString().slice(0, 10)}  ${clubName}: ${name}`);
  }
  console.log(races.length > 0 ? 'To audit one: pigeon-race audit RACE_ID' : 'There are no races.');
};

export const audit = onStoredData(async (context, raceId) => {
  if (!raceId) return listRaces(context);
  const { raceName, arrivals, photos, differences } = await auditRace(
    context,
    raceId.toLowerCase(),
  );
  console.log(`${raceName}. Arrivals: ${formatCount(arrivals)}. Photos: ${formatCount(photos)}.`);
  differences.forEach((difference) => console.log(`- ${difference}`));
  if (differences.length === 0) return console.log('No differences.');
  console.log(`Differences: ${formatCount(differences.length)}.`);
  process.exitCode = 2;
});

export const backup = onStoredData(async (context, folder) => {
  const { database, photos } = await backUp(context, folder);
  console.log(`Saved ${database}. Photos beside it: ${formatCount(photos)}.`);
});

export const resetUserPassword = onStoredData(async (context, typedLogin) => {
  const { login, password } = await resetPassword(context, typedLogin);
  console.log(`${login} is signed out everywhere. New password: ${password}`);
});
