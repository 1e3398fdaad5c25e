import { formatCount, formatVelocity } from '@pigeon-race/rules';
import moment from 'moment';
import { formatTimeSince } from '../../../utils/times';
import {
  categorySummary,
  NONE_PLACED,
  provisionalText,
  raceFacts,
  remarksOn,
  standingText,
} from '../documentText';
import { printReport } from './report';
import { FULL_WIDTH, STYLE } from './sheet';
import { column, tableRow, tableSection } from './table';

const FIGURES = { figures: true, right: true };

const clockedText = ({ flight }) =>
  formatTimeSince(flight.startAt, flight.ntpTime, (time) => moment(time).format('HH:mm:ss.SSS'));

const COLUMNS = [
  column('Pos.', 0, 32, (row) => String(row.position), FIGURES),
  column('Ring', 40, 108, (row) => row.ring, { figures: true }),
  column('Owner', 154, 134, (row) => row.ownerName),
  column('Distance (m)', 290, 60, (row) => formatCount(row.distanceM), FIGURES),
  column('Clocked', 356, 62, clockedText, FIGURES),
  column('Velocity (m/min)', 424, 56, (row) => formatVelocity(row.velocityMpm), FIGURES),
  column('Points', 482, 38, (row) => String(row.points), FIGURES),
];

/** Takes `{ race, tables, madeAt, zone }`, and gives what `printReport` does. */
export const makeResultsPdf = (source, onProgress) => {
  const { race, tables } = source;
  const sectionOf = (pen, table, rows) =>
    tableSection(pen, COLUMNS, {
      name: table.category.name,
      colour: table.category.colour,
      lines: [
        pen.set(categorySummary(race, table), FULL_WIDTH, STYLE.body),
        pen.set(provisionalText(race, [table]) ?? '', FULL_WIDTH, STYLE.strong),
      ],
      rows,
      none: NONE_PLACED,
    });
  return printReport(
    {
      title: `Results: ${race.name}`,
      standing: standingText(race, tables),
      facts: raceFacts(race),
      rowOf: (pen, row) => tableRow(pen, COLUMNS, row, remarksOn(row)),
      source,
      tables,
      sectionOf,
    },
    onProgress,
  );
};
