import { flyingEndsAt, formatDuration, formatPosition } from '@pigeon-race/rules';
import { formatInstant, formatTimeSince, madeText, provisionalText } from '../documentText';
import { backed, gap, sideBySide, stacked } from './blocks';
import { FULL_WIDTH, INK, MARGIN, STYLE } from './sheet';

const LABEL = { x: MARGIN, width: 90 };
const VALUE = { x: MARGIN + LABEL.width, width: FULL_WIDTH.width - LABEL.width };
const BOXED = { x: MARGIN + 8, width: FULL_WIDTH.width - 16 };

const pauseText = (race, { from, to }) => {
  const start = formatTimeSince(race.startAt, from);
  if (to === null) return `From ${start}, not resumed`;
  return `${start} to ${formatTimeSince(race.startAt, to)} (${formatDuration(to - from)})`;
};

const factsOf = (race) => [
  ['Liberation', formatInstant(race.startAt)],
  ['Liberation point', formatPosition(race.liberation)],
  ['Race closed', formatInstant(flyingEndsAt(race))],
  ...race.pauses.map((pause) => ['Paused', pauseText(race, pause)]),
  ...race.corrections.map(({ at, byName, reason }) => [
    'Times corrected',
    `${formatInstant(at)}, by ${byName}: ${reason}`,
  ]),
];

/** The top of the first page. */
export const raceSection = ({ doc, set }, results) => {
  const { race, tables } = results;
  const provisional = provisionalText(race, tables);
  const boxed = (text) =>
    backed(stacked(gap(5), set(text, BOXED, STYLE.strong), gap(5)), (top, height) =>
      doc.lineWidth(1).rect(MARGIN, top, FULL_WIDTH.width, height).stroke('black'),
    );
  return {
    heading: stacked(
      set(race.clubName, FULL_WIDTH, { ...STYLE.heading, colour: INK.muted }),
      set(`Results: ${race.name}`, FULL_WIDTH, STYLE.title),
      gap(6),
      ...(provisional ? [boxed(provisional), gap(8)] : []),
    ),
    rows: [
      ...factsOf(race).map(([label, value]) =>
        sideBySide(
          set(label, LABEL, { ...STYLE.body, colour: INK.muted }),
          set(value, VALUE, STYLE.body),
        ),
      ),
      stacked(gap(4), set(madeText(results), FULL_WIDTH, STYLE.small)),
    ],
  };
};
