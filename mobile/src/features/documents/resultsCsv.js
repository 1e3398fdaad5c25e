import { utf8ToBytes } from '@noble/hashes/utils.js';
import { formatVelocity, SECOND } from '@pigeon-race/rules';
import moment from 'moment';
import Papa from 'papaparse';
import { categorySummary, madeText, raceFacts, remarksOn, standingText } from './documentText';
import { mapInTurns } from './mapInTurns';

// Papa's own pattern misses a formula that runs over two lines, or follows a space.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

// Excel would show a plain date and time as minutes and seconds alone. This stays whole.
const instantOf = (time) => moment(time).toISOString(true);

const COLUMNS = Object.entries({
  Category: (row, category) => category.name,
  Position: (row) => row.position,
  Ring: (row) => row.ring,
  Owner: (row) => row.ownerName,
  Loft: (row) => row.loftName,
  'Distance (m)': (row) => row.distanceM,
  Start: ({ flight }) => instantOf(flight.startAt),
  Clocked: ({ flight }) => instantOf(flight.ntpTime),
  'Night (s)': ({ flight }) => flight.nightMs / SECOND,
  'Pause (s)': ({ flight }) => flight.pausedMs / SECOND,
  'Flight (s)': ({ flight }) => flight.flightMs / SECOND,
  'Velocity (m/min)': (row) => formatVelocity(row.velocityMpm),
  Points: (row) => row.points,
  Remarks: (row) => remarksOn(row).join('; '),
});

const lineOf = (cells) => `${Papa.unparse([cells], { escapeFormulae: FORMULA })}\r\n`;

const factsOf = (results) => {
  const { race, tables } = results;
  return [
    ['Club', race.clubName],
    ['Race', race.name],
    ['Result', standingText(race, tables)],
    ...raceFacts(race),
    ...tables.map((table) => [table.category.name, categorySummary(race, table)]),
    ['This file', madeText(results)],
  ].filter(([, text]) => text);
};

/**
 * Takes `{ race, tables, madeAt, zone }`, and gives `{ bytes, rows }`. The table comes first, so
 * that a spreadsheet can sort and filter it, and the race's facts follow an empty line.
 */
export const resultsCsv = async (results, onProgress) => {
  const places = await mapInTurns(
    results.tables.flatMap(({ items, category }) => items.map((row) => [row, category])),
    (place) => lineOf(COLUMNS.map(([, cellOf]) => cellOf(...place))),
    onProgress,
  );
  const heading = lineOf(COLUMNS.map(([title]) => title));
  const lines = [heading, ...places, lineOf([]), ...factsOf(results).map(lineOf)];
  // Without the mark, Excel reads the file in the computer's own code page.
  const bytes = utf8ToBytes(Papa.BYTE_ORDER_MARK + lines.join(''));
  return { bytes, rows: places.length };
};
