import { formatInstant } from '../../../utils/times';
import { madeText } from '../documentText';
import { mapInTurns } from '../mapInTurns';
import { backed, gap, paginate, sideBySide, stacked } from './blocks';
import { openPdf, PAGE } from './openPdf';
import { loadFonts, STAND_IN } from './scripts';
import { FULL_WIDTH, INK, MARGIN, STYLE } from './sheet';
import { createTypesetter } from './typesetter';

const LABEL = { x: MARGIN, width: 90 };
const VALUE = { x: MARGIN + LABEL.width, width: FULL_WIDTH.width - LABEL.width };
const BOXED = { x: MARGIN + 8, width: FULL_WIDTH.width - 16 };

const LOST_LETTERS = `${STAND_IN} stands for a letter that this PDF cannot print. The app shows those names in full.`;

/** The top of the first page. */
const openingOf = ({ doc, set }, { title, source, standing, facts }) => {
  const boxed = (text) =>
    backed(stacked(gap(5), set(text, BOXED, STYLE.strong), gap(5)), (top, height) =>
      doc.lineWidth(1).rect(MARGIN, top, FULL_WIDTH.width, height).stroke('black'),
    );
  return {
    heading: stacked(
      set(source.race.clubName, FULL_WIDTH, { ...STYLE.heading, colour: INK.muted }),
      set(title, FULL_WIDTH, STYLE.title),
      gap(6),
      ...(standing ? [boxed(standing), gap(8)] : []),
    ),
    rows: [
      ...facts.map(([label, value]) =>
        sideBySide(
          set(label, LABEL, { ...STYLE.body, colour: INK.muted }),
          set(value, VALUE, STYLE.body),
        ),
      ),
      stacked(gap(4), set(madeText(source), FULL_WIDTH, STYLE.small)),
    ],
  };
};

/** Pages get parted, so each says which race it is from, when it was made and if it is final. */
const footerOf = ({ set }, { source: { race, madeAt, zone }, standing }, note) => {
  const left = { x: MARGIN, width: FULL_WIDTH.width - 90 };
  const facts = stacked(
    set(standing ?? '', left, { size: 8, bold: true }),
    set(note ?? '', left, STYLE.small),
    set(`${race.name} · Made ${formatInstant(madeAt)} (${zone})`, left, STYLE.small),
  );
  const numbered = (text) => set(text, FULL_WIDTH, { ...STYLE.small, right: true });
  return (page, pages) => stacked(gap(8), sideBySide(facts, numbered(`Page ${page} of ${pages}`)));
};

/**
 * Prints a title, a race's `facts`, and then a section for each of `tables`, whose `items` are its
 * rows. `source` is `{ race, madeAt, zone }` and all else that is printed, which settles the fonts.
 * Gives `{ bytes, pages, note }`. The note, also on each page, says that a letter could not print.
 */
export const printReport = async (report, onProgress) => {
  const { title, source, tables, rowOf, sectionOf } = report;
  const { doc, finish } = await openPdf({ title, madeAt: source.madeAt });
  const { set, hasLostLetters } = createTypesetter(doc, await loadFonts(JSON.stringify(source)));
  const pen = { doc, set };

  const rows = await mapInTurns(
    tables.flatMap(({ items }) => items),
    (item) => rowOf(pen, item),
    (done) => onProgress(done * 0.4),
  );
  const sections = await mapInTurns(
    tables,
    (table) => sectionOf(pen, table, rows.splice(0, table.items.length)),
    (done) => onProgress(0.4 + done * 0.1),
  );
  const opening = openingOf(pen, report);

  const note = hasLostLetters() ? LOST_LETTERS : null;
  const footer = footerOf(pen, report, note);
  const footerTop = PAGE.height - MARGIN - footer(1, 1).height;
  const pages = paginate([opening, ...sections], footerTop - MARGIN);
  const drawPage = (page, index) => {
    doc.addPage();
    page.draw(MARGIN);
    footer(index + 1, pages.length).draw(footerTop);
  };
  await mapInTurns(pages, drawPage, (done) => onProgress((1 + done) / 2));
  return { bytes: await finish(), pages: pages.length, note };
};
