import { setTimeout as sleep } from 'node:timers/promises';
import { compareFlights, courseOf, decodeRecord, distanceM, flightOf, ringSearchKey } from '#rules';
import { loftOf } from '../accounts/loft.js';
import { categoryOf, hasPhoto, isByHand } from '../arrivals/judging.js';
import { readJudged } from '../arrivals/judgingService.js';
import { checkPhoto } from '../arrivals/photoService.js';
import { findPhotoOf } from '../arrivals/queries.js';
import { pressOf } from '../arrivals/service.js';
import { arrivalView } from '../arrivals/view.js';
import { entrantsWithNames } from '../entries/queries.js';
import { isNamed } from '../entries/service.js';
import { positionsOf } from '../ranking/service.js';
import * as queries from './queries.js';

export const REVIEW_STATES = Object.keys(queries.QUEUES);

const PHOTO_CHECK_MS = 100;
const MOST_OWNERS_FOUND = 1000;
const NO_RECORD = { fix: null, offsetMs: null, platform: null, deviceModel: null };

/** A bird cannot have been clocked later than the server had its record. */
const timedAtReceipt = (race, arrival) => {
  const late = { ...arrival, ntpTime: Math.max(arrival.ntpTime, arrival.receivedAt) };
  const isTimed = arrival.velocityMpm !== null && !isByHand(arrival);
  const course = courseOf(race, categoryOf(race, arrival));
  return { ...late, velocityMpm: isTimed ? flightOf(course, late).velocityMpm : null };
};

const samePhotoAs = async (trx, race, arrival) =>
  (race.categories.length > 1 ? await pressOf(trx, arrival) : [])
    .filter(({ categoryId }) => categoryId !== arrival.categoryId)
    .slice(0, race.categories.length)
    .map((twin) => {
      const { id, status, rejectReason } = twin;
      return { id, categoryName: categoryOf(race, twin).name, status, rejectReason };
    });

const cardOf = async (trx, race, { arrival, atReceipt }, positions, viewerId) => {
  const others = arrival.attemptCount > 1 ? await queries.otherAttemptsOf(trx, arrival) : [];
  // An entry has one place, so its own approved arrival would have to make way.
  const positionOf = (flight) => {
    const isAhead = (own) => own.status === 'approved' && compareFlights(own, flight) < 0;
    return positions.has(flight)
      ? positions.get(flight) - [arrival, ...others].filter(isAhead).length
      : null;
  };
  const { fix, reading, offsetMs, platform, deviceModel } = isByHand(arrival)
    ? NO_RECORD
    : decodeRecord(arrival.record);
  const loft = loftOf(arrival);
  const position = positionOf(arrival);
  return {
    ...arrivalView(race, arrival, arrival.status === 'approved' ? position : null),
    userId: arrival.userId,
    ownerName: arrival.ownerName,
    loftName: arrival.loftName,
    loft,
    fix,
    metresFromLoft: fix && distanceM(fix, loft),
    deviceTime: reading?.wallTime ?? null,
    offsetMs,
    platform,
    deviceModel,
    categoryColour: categoryOf(race, arrival).colour,
    sealed: arrival.seal !== null,
    seal: hasPhoto(arrival) && arrival.userId !== viewerId ? arrival.seal : null,
    positionIfApproved: position,
    positionIfTimedAtReceipt: positionOf(atReceipt),
    needsConfirmation: arrival.needsConfirmation === 1,
    decision: arrival.decidedBy && { at: arrival.decidedAt, byName: arrival.adminName },
    attemptCount: arrival.attemptCount,
    otherAttempts: others.map(({ velocityMpm, ...attempt }) => attempt),
    samePhoto: await samePhotoAs(trx, race, arrival),
    version: arrival.revision,
  };
};

const cardsOf = async (trx, race, ids, viewerId) => {
  const [flights, cards] = [[], []];
  for (const id of ids) {
    const arrival = await queries.findCardRow(trx, { id });
    flights.push({ arrival, atReceipt: timedAtReceipt(race, arrival) });
  }
  const positions = await positionsOf(trx, flights.flatMap(Object.values));
  for (const each of flights) cards.push(await cardOf(trx, race, each, positions, viewerId));
  return cards;
};

const searchFor = async (db, raceId, text) => {
  const owners = (await entrantsWithNames(db, raceId)).filter((user) => isNamed(user, text));
  return {
    ringKey: ringSearchKey(text),
    userIds: owners.slice(0, MOST_OWNERS_FOUND).map(({ id }) => id),
  };
};

/**
 * Whether any card's photo turns out to be damaged. It looks from the top, for as long as a reply
 * can wait. An approval checks its own photo in any case.
 */
const findsDamage = async (context, cards) => {
  let isLate = false;
  const timeUp = sleep(PHOTO_CHECK_MS, null, { ref: false }).then(() => (isLate = true));
  let found = false;
  for (const { id, photoKey } of cards.filter((card) => card.photoKey)) {
    if (isLate) break;
    if (await Promise.race([context.photos.isReadable(photoKey), timeUp])) continue;
    await checkPhoto(context, await findPhotoOf(context.db, { id }));
    found = true;
  }
  return found;
};

const withPhotosChecked = async (context, read, cardsIn) => {
  const reply = await read();
  return (await findsDamage(context, cardsIn(reply))) ? read() : reply;
};

export const readCard = (context, { raceId, userId }, id) => {
  const read = () =>
    readJudged(
      context.db,
      raceId,
      async (trx, race) => (await cardsOf(trx, race, [id], userId))[0],
    );
  return withPhotosChecked(context, read, (card) =>
    card.decision && !card.needsConfirmation ? [] : [card],
  );
};

export const readQueue = async (context, { raceId, userId }, query) => {
  const { db } = context;
  const search = query.search && (await searchFor(db, raceId, query.search));
  const read = () =>
    readJudged(db, raceId, async (trx, race) => {
      const arrivals = queries.arrivalsUnderReview(trx, raceId, search);
      const ids = await queries.queuePage(trx, arrivals, raceId, query);
      const counts = await queries.countQueues(arrivals);
      return {
        items: await cardsOf(trx, race, ids, userId),
        total: counts[query.state],
        counts,
        revision: race.revision,
      };
    });
  return query.state === 'decided'
    ? read()
    : withPhotosChecked(context, read, ({ items }) => items);
};
