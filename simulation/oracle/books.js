import { ARRIVAL_EVENTS } from './arrivalFacts.js';
import { RACE_EVENTS } from './raceFacts.js';
import { timeOfDay } from './truth.js';

const EVENTS = { ...RACE_EVENTS, ...ARRIVAL_EVENTS };

// As the admin asks for these, nothing but a settled race stands in their way.
const SURE_DEEDS = ['postpone', 'edit', 'liberation', 'loft', 'hand entry', 'cancel', 'reject'];

/** True if the server must take it, false if it must refuse it, and null if that may depend. */
const isDue = ({ kind, at }, { settled, endAt, arrivals }) => {
  if (kind === 'receipt' || kind === 'clock step') return true;
  if (kind === 'reopen') return settled.length > 0;
  const isSettled = settled.some((how) => how !== 'closed');
  if (kind === 'wrong bird') return isSettled ? null : true;
  if (isSettled) return false;
  const isClosed = settled.length > 0 || at > endAt;
  if (kind === 'final' && !(isClosed && arrivals.every(({ verdict }) => verdict))) return false;
  return SURE_DEEDS.includes(kind) || null;
};

/** Works through the diary, and gives the race's facts and arrivals as they must now stand. */
export const keepBooks = (world, { startAt, endAt, nights, liberation }) => {
  const books = {
    ...{ startAt, endAt, nights, liberation, pauses: [], closedAt: null, settled: [] },
    pins: Object.fromEntries(world.fanciers.map(({ id, pin }) => [id, pin])),
    arrivals: [],
    faults: [],
  };
  for (const event of world.diary.events.filter(({ kind }) => kind in EVENTS)) {
    const { kind, at, refused = false } = event;
    if (isDue(event, books) === refused)
      books.faults.push(`Wrongly ${refused ? 'refused' : 'taken'}: ${kind} at ${timeOfDay(at)}.`);
    if (!refused) Object.assign(books, EVENTS[kind](books, event, world));
  }
  return books;
};
