import { compareFlights, decodeRecord, distanceM } from '#rules';
import { slicePage } from '../../http/paging.js';
import { loftOf } from '../accounts/loft.js';
import { categoryOf } from '../arrivals/judging.js';
import { arrivalView } from '../arrivals/view.js';
import { withBoard } from '../ranking/board.js';
import { positionIn } from '../ranking/flightList.js';
import { findCardRow, otherAttemptsOf } from './queries.js';

const QUEUES = {
  waiting: ({ waiting }) => waiting,
  flagged: ({ waiting, flagged }) => waiting && flagged,
  decided: ({ waiting }) => !waiting,
};

export const REVIEW_STATES = Object.keys(QUEUES);

/** An entry has one place, so its own approved attempt would have to make way. */
const positionIfApproved = (board, arrival, otherAttempts) => {
  if (arrival.velocityMpm === null) return null;
  const ownAhead = otherAttempts
    .map(({ id }) => board.byId.get(id))
    .filter((other) => other.approved && compareFlights(other, arrival) < 0);
  return positionIn(board.placed.get(arrival.categoryId), arrival) - ownAhead.length;
};

const cardOf = async (board, trx, id) => {
  const arrival = await findCardRow(trx, { id });
  const otherAttempts = await otherAttemptsOf(trx, arrival);
  const { fix, reading, offsetMs, platform, deviceModel } = decodeRecord(arrival.record);
  const loft = loftOf(arrival);
  const position = positionIfApproved(board, arrival, otherAttempts);
  return {
    ...arrivalView(board.race, arrival, arrival.status === 'approved' ? position : null),
    ownerName: arrival.ownerName,
    loftName: arrival.loftName,
    loft,
    fix,
    metresFromLoft: fix && distanceM(fix, loft),
    deviceTime: reading.wallTime,
    offsetMs,
    platform,
    deviceModel,
    categoryColour: categoryOf(board.race, arrival).colour,
    positionIfApproved: position,
    needsConfirmation: arrival.needsConfirmation === 1,
    decision: arrival.decidedBy && { at: arrival.decidedAt, byName: arrival.adminName },
    otherAttempts,
    version: arrival.revision,
  };
};

export const readCard = ({ db }, raceId, id) =>
  withBoard(db, raceId, (board, trx) => cardOf(board, trx, id));

export const readQueue = ({ db }, raceId, query) =>
  withBoard(db, raceId, async (board, trx) => {
    const queues = REVIEW_STATES.map((state) => [state, board.all.filter(QUEUES[state])]);
    const { items, total } = slicePage(Object.fromEntries(queues)[query.state], query);
    const cards = [];
    for (const { id } of items) cards.push(await cardOf(board, trx, id));
    const counts = Object.fromEntries(queues.map(([state, { length }]) => [state, length]));
    return { items: cards, total, counts, revision: board.revision };
  });
