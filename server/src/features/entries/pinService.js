import { distanceM, FLAG_LIMITS } from '#rules';
import { conflict } from '../../http/errors.js';
import { loftOf } from '../accounts/loft.js';
import { appendLog } from '../raceLog/queries.js';
import { correctedLoftOf } from '../raceLog/service.js';
import { findPreviousRaceOf, pinsOf, unloggedPinsOf } from './queries.js';

const loftSetBy = (user) => {
  const loft = loftOf(user);
  if (!loft) throw conflict("Set your loft's position in your profile first.");
  return loft;
};

export const flightDistance = (race, user) => distanceM(race.liberation, loftSetBy(user));

/** How far a pin lies from the fancier's earlier ones, or null if it has not moved. */
const movedM = async (trx, race, userId, loft, now) => {
  const awayM = (pin) => distanceM(loftOf(pin), loft);
  const inThisRace = await pinsOf(trx, userId, race.id);
  const same = inThisRace.find((pin) => awayM(pin) === 0);
  if (same) return same.loftMovedM;

  const previous = await findPreviousRaceOf(trx, userId, race);
  const before = previous ? await pinsOf(trx, userId, previous.id) : [];
  // An entry in a race still to start can be withdrawn, so it cannot vouch for a moved pin.
  const unconfirmed = previous?.startAt > now ? before.map((pin) => pin.loftMovedM) : [];
  const most = Math.max(0, ...unconfirmed, ...[...before, ...inThisRace].map(awayM));
  return most > FLAG_LIMITS.loftMovedM ? most : null;
};

/** An entry's own copy of its loft. A pin that an admin has corrected stands for the whole race. */
export const pinForEntry = async (trx, race, user, now) => {
  const corrected = await correctedLoftOf(trx, race.id, user.id);
  const loft = corrected ?? loftSetBy(user);
  return {
    loftLat: loft.lat,
    loftLng: loft.lng,
    distanceM: distanceM(race.liberation, loft),
    loftMovedM: corrected ? null : await movedM(trx, race, user.id, loft, now),
  };
};

/** For the audit alone. Entries of the first release have no such line, so their pins go in too. */
export const logPin = async (trx, { raceId, userId }, pin, at) => {
  const pins = [pin, ...(await unloggedPinsOf(trx, userId, raceId))].map(loftOf);
  await appendLog(trx, { raceId, userId, ownerId: userId, action: 'entered', at, facts: { pins } });
};
