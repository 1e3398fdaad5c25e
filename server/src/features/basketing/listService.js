import { ringSearchKey } from '#rules';
import { found } from '../../http/errors.js';
import { pageOf, slicePage } from '../../http/paging.js';
import { loftOf } from '../accounts/loft.js';
import { isNamed } from '../entries/service.js';
import { groupBy } from '../groupBy.js';
import { countsByPin, enteredBirds, entriesOfBirds, movedPins } from './queries.js';

// A club's lofts lie close together, so one that is this far from the middle one is worth a look.
const OUTLYING = { share: 0.25, metres: 10_000 };

const totalOf = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

const withCategories = async (db, raceId, birds) => {
  const ids = birds.map(({ birdId }) => birdId);
  const entriesOf = groupBy(await entriesOfBirds(db, raceId, ids), ({ birdId }) => birdId);
  return birds.map(({ basketedAt, basketedBy, ...bird }) => {
    const entries = entriesOf.get(bird.birdId);
    return {
      ...bird,
      enteredAt: Math.min(...entries.map(({ enteredAt }) => enteredAt)) || null,
      movedM: Math.max(...entries.map(({ loftMovedM }) => loftMovedM)) || null,
      categories: entries.map(({ id, name, entryId }) => ({ id, name, entryId })),
      basketed: basketedAt !== null,
      sealed: bird.sealed === 1,
      ringEnteredTwice: bird.ringEnteredTwice === 1,
    };
  });
};

export const listBirds = ({ db }, { raceId, revision }, { userId, search, ...page }) =>
  db.snapshot(async (trx) => {
    const ringKey = search && ringSearchKey(search);
    const { items, total } = await pageOf(enteredBirds(trx, raceId, { userId, ringKey }), page);
    return { items: await withCategories(trx, raceId, items), total, revision };
  });

export const readBird = ({ db }, raceId, birdId) =>
  db.snapshot(async (trx) => {
    const birds = await enteredBirds(trx, raceId, { birdId }).execute();
    return found((await withCategories(trx, raceId, birds))[0], 'bird');
  });

const loftFrom = (pins, moved, middleM) => {
  const { userId, ownerName, loftName } = pins[0];
  const shown = moved ?? pins[0];
  const offM = Math.max(...pins.map(({ distanceM }) => Math.abs(distanceM - middleM)));
  const counts = ['birds', 'basketed', 'sealed', 'ringsEnteredTwice'].map((name) => [
    name,
    totalOf(pins, name),
  ]);
  return {
    ...{ userId, ownerName, loftName, loft: loftOf(shown), distanceM: shown.distanceM },
    ...Object.fromEntries(counts),
    movedM: moved?.loftMovedM ?? null,
    outlying: offM > Math.max(OUTLYING.metres, middleM * OUTLYING.share),
  };
};

export const listLofts = async ({ db }, { raceId, revision }, { search, ...page }) => {
  const pins = await countsByPin(db, raceId);
  const moved = new Map((await movedPins(db, raceId)).map((pin) => [pin.userId, pin]));
  const middleM = pins.map(({ distanceM }) => distanceM).sort((a, b) => a - b)[
    (pins.length - 1) >> 1
  ];
  const lofts = [...groupBy(pins, ({ userId }) => userId)]
    .map(([userId, own]) => loftFrom(own, moved.get(userId), middleM))
    .filter(
      ({ ownerName, loftName }) => !search || isNamed({ displayName: ownerName, loftName }, search),
    );
  const counts = ['birds', 'basketed', 'sealed'].map((name) => [name, totalOf(pins, name)]);
  return { ...slicePage(lofts, page), counts: Object.fromEntries(counts), revision };
};
