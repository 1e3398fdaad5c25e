import { setTimeout as sleep } from 'node:timers/promises';
import { compareFlights, courseOf, decodeRecord, distanceM, flightOf, ringSearchKey } from '#rules';
import { loftOf } from '../accounts/loft.js';
import { categoryOf, hasPhoto, isByHand } from '../arrivals/judging.js';
import { readJudged } from '../arrivals/judgingService.js';
import { checkPhoto } from '../arrivals/photoService.js';
import { pressOf } from '../arrivals/service.js';
import { arrivalView } from '../arrivals/view.js';
import { entrantsWithNames } from '../entries/queries.js';
import { isNamed } from '../entries/service.js';
import { findPosition } from '../ranking/queries.js';
import * as queries from './queries.js';

export const REVIEW_STATES = Object.keys(queries.QUEUES);

const PHOTO_CHECK_MS = 100;
const MOST_OWNERS_FOUND = 1000;
const NO_RECORD = { fix: null, offsetMs: null, platform: null, deviceModel: null };

/** An entry has one place, so its own approved arrival would have to make way. */
const positionOf = async (trx, flight, attempts) => {
  if (flight.velocityMpm === null) return null;
  const isOwnAhead = (own) => own.status === 'approved' && compareFlights(own, flight) < 0;
  return (await findPosition(trx, flight)).position - attempts.filter(isOwnAhead).length;
};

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

const cardOf = async (trx, race, id, viewerId) => {
  const arrival = await queries.findCardRow(trx, { id });
  const others = arrival.attemptCount > 1 ? await queries.otherAttemptsOf(trx, arrival) : [];
  const { fix, reading, offsetMs, platform, deviceModel } = isByHand(arrival)
    ? NO_RECORD
    : decodeRecord(arrival.record);
  const loft = loftOf(arrival);
  const position = await positionOf(trx, arrival, others);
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
    positionIfTimedAtReceipt: await positionOf(trx, timedAtReceipt(race, arrival), [
      arrival,
      ...others,
    ]),
    needsConfirmation: arrival.needsConfirmation === 1,
    decision: arrival.decidedBy && { at: arrival.decidedAt, byName: arrival.adminName },
    attemptCount: arrival.attemptCount,
    otherAttempts: others.map(({ velocityMpm, ...attempt }) => attempt),
    samePhoto: await samePhotoAs(trx, race, arrival),
    version: arrival.revision,
  };
};

export const readCard = ({ db }, { raceId, userId }, id) =>
  readJudged(db, raceId, (trx, race) => cardOf(trx, race, id, userId));

const searchFor = async (db, raceId, text) => {
  const owners = (await entrantsWithNames(db, raceId)).filter((user) => isNamed(user, text));
  return {
    ringKey: ringSearchKey(text),
    userIds: owners.slice(0, MOST_OWNERS_FOUND).map(({ id }) => id),
  };
};

/** From the top, for as long as a reply can wait. An approval checks its own photo in any case. */
const checkPhotos = (context, arrivals) => {
  let isLate = false;
  const checkEach = async () => {
    for (const arrival of arrivals) if (!isLate) await checkPhoto(context, arrival);
  };
  const timeUp = sleep(PHOTO_CHECK_MS, null, { ref: false }).then(() => (isLate = true));
  return Promise.race([
    checkEach().catch((err) => context.logger.error({ err }, 'Could not check a photo')),
    timeUp,
  ]);
};

export const readQueue = async (context, { raceId, userId }, query) => {
  const { db } = context;
  const search = query.search && (await searchFor(db, raceId, query.search));
  const pageIn = (trx) =>
    queries.queuePage(queries.arrivalsUnderReview(trx, raceId, search), query);
  if (query.state !== 'decided') await checkPhotos(context, await pageIn(db));

  return readJudged(db, raceId, async (trx, race) => {
    const items = [];
    for (const { id } of await pageIn(trx)) items.push(await cardOf(trx, race, id, userId));
    const counts = await queries.countQueues(queries.arrivalsUnderReview(trx, raceId, search));
    return { items, total: counts[query.state], counts, revision: race.revision };
  });
};
