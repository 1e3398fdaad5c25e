import { formatCount, formatMetres } from '@pigeon-race/rules';
import moment from 'moment';
import { formatInstant } from '../../../utils/times';
import { countOf } from '../../../utils/words';
import { backed } from './blocks';
import { printReport } from './report';
import { FULL_WIDTH, MARGIN, STYLE } from './sheet';
import { column, tableRow, tableSection } from './table';

const BOX = 13;
const PADDING = 5;

const stateOf = ({ basketed, sealed }) => {
  if (sealed) return 'Basketed, sealed';
  return basketed ? 'Basketed' : '';
};

const enteredText = ({ enteredAt }) => (enteredAt ? moment(enteredAt).format('D MMM, HH:mm') : '');

const COLUMNS = [
  column('Tick', 4, 26, () => ''),
  column('Ring', 34, 120, (bird) => bird.ring, { figures: true }),
  column('Colour', 160, 84, (bird) => bird.colour ?? ''),
  column('Categories', 250, 110, (bird) => bird.categories.map(({ name }) => name).join(', ')),
  column('Entered', 366, 70, enteredText, { figures: true }),
  column('In the app', 442, 80, stateOf),
];

const rowOf = (pen, bird) => {
  const remarks = bird.ringEnteredTwice ? ['Another owner has entered this ring too'] : [];
  return backed(tableRow(pen, COLUMNS, bird, remarks, PADDING), (top) =>
    pen.doc
      .lineWidth(0.8)
      .rect(MARGIN + 6, top + PADDING, BOX, BOX)
      .stroke('black'),
  );
};

const sectionOf = (pen, { items }, rows) => {
  const [{ ownerName, loftName, distanceM, movedM }] = items;
  const summary = [loftName, formatMetres(distanceM), countOf(items.length, 'bird')].join(' · ');
  const moved = movedM ? `Its pin has moved ${formatMetres(movedM)} since its last race.` : '';
  const lines = [
    pen.set(summary, FULL_WIDTH, STYLE.body),
    pen.set(moved, FULL_WIDTH, STYLE.strong),
  ];
  return tableSection(pen, COLUMNS, { name: ownerName, lines, rows });
};

const byLoft = (birds) => {
  const lofts = new Map(birds.map(({ userId }) => [userId, { items: [] }]));
  birds.forEach((bird) => lofts.get(bird.userId).items.push(bird));
  return [...lofts.values()];
};

/** Takes `{ race, birds, madeAt, zone }`. It has no place for a seal, since paper gets about. */
export const makeBasketingPdf = (source, onProgress) => {
  const { race, birds } = source;
  const tables = byLoft(birds);
  const count = (key) => formatCount(birds.filter((bird) => bird[key]).length);
  const facts = [
    ['Liberation', formatInstant(race.startAt)],
    ['Entered', `${countOf(birds.length, 'bird')} from ${countOf(tables.length, 'loft')}`],
    ['In the app', `${count('basketed')} basketed, ${count('sealed')} sealed`],
    ['Seals', 'Type them into the app. Do not write them on this sheet.'],
  ];
  const title = `Basketing: ${race.name}`;
  return printReport({ title, source, facts, tables, rowOf, sectionOf }, onProgress);
};
