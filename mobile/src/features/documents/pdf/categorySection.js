import { categoryStartAt, formatCount, formatVelocity } from '@pigeon-race/rules';
import { formatTimeSince, provisionalText, remarksOn } from '../documentText';
import { backed, gap, sideBySide, stacked } from './blocks';
import { FULL_WIDTH, INK, MARGIN, STYLE } from './sheet';

const column = (title, x, width, textOf, right) => ({ title, x: MARGIN + x, width, textOf, right });

const clockedText = ({ flight }) => formatTimeSince(flight.startAt, flight.ntpTime, 'HH:mm:ss.SSS');

const COLUMNS = [
  column('Pos.', 0, 34, (row) => String(row.position), true),
  column('Ring', 42, 96, (row) => row.ring),
  column('Owner', 144, 140, (row) => row.ownerName),
  column('Distance (m)', 286, 60, (row) => formatCount(row.distanceM), true),
  column('Clocked', 352, 62, clockedText, true),
  column('Velocity (m/min)', 422, 56, (row) => formatVelocity(row.velocityMpm), true),
  column('Points', 480, 40, (row) => String(row.points), true),
];

const REMARKS = { x: COLUMNS[1].x, width: FULL_WIDTH.width - 42 };
const BESIDE_SWATCH = { x: MARGIN + 16, width: FULL_WIDTH.width - 16 };

const cells = (set, textOf, style) =>
  sideBySide(...COLUMNS.map((it) => set(textOf(it), it, { ...style, right: it.right })));

export const resultRow = ({ doc, set }, row) =>
  backed(
    stacked(
      gap(2),
      cells(set, ({ textOf }) => textOf(row), STYLE.body),
      ...remarksOn(row).map((remark) => set(remark, REMARKS, STYLE.small)),
      gap(2),
    ),
    (top, height) => doc.rect(MARGIN, top + height - 0.4, FULL_WIDTH.width, 0.4).fill(INK.rule),
  );

const summaryOf = (race, table) =>
  [
    `Start ${formatTimeSince(race.startAt, categoryStartAt(race, table.category))}`,
    `${formatCount(table.entered)} entered`,
    `${formatCount(table.clocked)} clocked`,
    `${formatCount(table.total)} placed`,
  ].join(' · ');

export const categorySection = ({ doc, set }, race, table, rows) => {
  const { name, colour } = table.category;
  const title = (text) =>
    backed(set(text, BESIDE_SWATCH, STYLE.heading), (top) =>
      doc
        .lineWidth(0.5)
        .circle(MARGIN + 5, top + 10, 5)
        .fillAndStroke(colour, 'black'),
    );
  const columnHeads = backed(
    stacked(
      gap(2),
      cells(set, (it) => it.title, { size: 9, bold: true }),
      gap(2),
    ),
    (top, height) => doc.rect(MARGIN, top, FULL_WIDTH.width, height).fill(INK.band),
  );
  const introduction = stacked(
    gap(18),
    title(name),
    set(summaryOf(race, table), FULL_WIDTH, STYLE.body),
    set(provisionalText(race, [table]) ?? '', FULL_WIDTH, STYLE.strong),
    gap(4),
  );
  if (rows.length === 0) {
    const none = set('No bird has a position in this category.', FULL_WIDTH, STYLE.body);
    return { heading: introduction, rows: [none] };
  }
  return {
    heading: stacked(introduction, columnHeads),
    continued: stacked(title(`${name} (continued)`), gap(4), columnHeads),
    rows,
  };
};
