import { formatCount, formatVelocity } from '@pigeon-race/rules';
import { formatTimeSince } from '../../utils/times';
import { categorySummary, madeText, NONE_PLACED, raceFacts, standingText } from './documentText';

/** Of each category: about as many as anyone reads in a chat. */
export const PLACES_SHARED = 30;

const placeLine = ({ position, ring, ownerName, velocityMpm, flight, flags, selfApproved }) => {
  const marks = [
    ...flags.map(({ name }) => name),
    ...(selfApproved ? ['approved by its owner'] : []),
  ];
  const facts = [
    ring,
    ownerName,
    `${formatVelocity(velocityMpm)} m/min`,
    formatTimeSince(flight.startAt, flight.ntpTime),
  ];
  // Chat apps renumber lines that start "1. ", which would undo a dead heat.
  return `${position}) ${facts.join(' · ')}${marks.length > 0 ? ` (${marks.join(', ')})` : ''}`;
};

const categoryLines = (race, table) => {
  const { category, items, total } = table;
  return [
    category.name,
    categorySummary(race, table),
    ...items.map(placeLine),
    total === 0 && NONE_PLACED,
    total > items.length && `And ${formatCount(total - items.length)} more, in the app.`,
  ];
};

/** Takes `{ race, tables, madeAt, zone }`, and gives a message with the places first. */
export const resultsText = (results) => {
  const { race, tables } = results;
  return [
    [`${race.clubName}: ${race.name}`, standingText(race, tables)],
    ...tables.map((table) => categoryLines(race, table)),
    [...raceFacts(race).map((fact) => fact.join(': ')), madeText(results)],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
};
