import { found } from '../../http/errors.js';
import { pinsOf, updateEntriesOf } from '../entries/queries.js';
import { aboutOwner } from '../entries/service.js';
import { basketingCounts } from '../races/queries.js';
import { checkUnsettled } from '../races/service.js';
import { deleteBasketing, enteredBirds, hasSeal, saveBasketings } from './queries.js';

// Each is a change for `changeFacts`. Sent again, it changes nothing, so a retry is never "late".

const birdsWhere = async (trx, race, filter, thing) => {
  checkUnsettled(race);
  const birds = await enteredBirds(trx, race.id, filter).execute();
  found(birds[0], thing);
  return birds;
};

/** The first bird in, and the last one out, decide whether the whole race has basketing. */
const hasNoBasketing = async (trx, raceId) =>
  (await basketingCounts(trx, { raceId })).basketed === 0;

const basket = async (trx, caller, birds, { seal, at, ring }) => {
  const { raceId, userId: basketedBy } = caller;
  const birdIds = birds.map(({ birdId }) => birdId);
  const everyone = await hasNoBasketing(trx, raceId);
  await saveBasketings(trx, birdIds, { raceId, seal, basketedAt: at, basketedBy });
  const sealed = seal !== null;
  return {
    ...{ action: 'basketed', ring, everyone, facts: { birdIds, sealed } },
    ...(await aboutOwner(trx, caller, birds[0].userId, { birds: birds.length, sealed })),
  };
};

export const basketBird =
  (caller, { birdId, seal }) =>
  async (trx, race, at) => {
    const [bird] = await birdsWhere(trx, race, { birdId }, 'bird');
    // Only the marker's own seal counts as unchanged, or an owner could find theirs by guessing.
    const isSame =
      seal === null ||
      (bird.basketedBy === caller.userId && (await hasSeal(trx, race.id, birdId, seal)));
    return bird.basketedAt !== null && isSame
      ? null
      : basket(trx, caller, [bird], { seal, at, ring: bird.ring });
  };

export const basketLoft =
  (caller, { userId }) =>
  async (trx, race, at) => {
    const birds = (await birdsWhere(trx, race, { userId }, 'loft')).filter(
      ({ basketedAt }) => basketedAt === null,
    );
    return birds.length === 0 ? null : basket(trx, caller, birds, { seal: null, at });
  };

export const unbasketBird =
  (caller, { birdId }) =>
  async (trx, race) => {
    const [{ basketedAt, userId, ring }] = await birdsWhere(trx, race, { birdId }, 'bird');
    if (basketedAt === null) return null;
    await deleteBasketing(trx, race.id, birdId);
    return {
      ...{ action: 'unbasketed', ring, facts: { birdIds: [birdId] } },
      everyone: await hasNoBasketing(trx, race.id),
      ...(await aboutOwner(trx, caller, userId)),
    };
  };

export const confirmLoft =
  (caller, { userId }) =>
  async (trx, race) => {
    checkUnsettled(race);
    const pins = await pinsOf(trx, userId, race.id);
    found(pins[0], 'loft');
    if (pins.every(({ loftMovedM }) => loftMovedM === null)) return null;
    await updateEntriesOf(trx, userId, race.id, { loftMovedM: null });
    return {
      action: userId === caller.userId ? 'own loft confirmed' : 'loft confirmed',
      facts: {},
      ...(await aboutOwner(trx, caller, userId)),
    };
  };
