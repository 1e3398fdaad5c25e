import { formatInstant, provisionalText } from '../documentText';
import { gap, paginate, sideBySide, stacked } from './blocks';
import { categorySection, resultRow } from './categorySection';
import { openPdf, PAGE } from './openPdf';
import { raceSection } from './raceSection';
import { STAND_IN } from './scripts';
import { FULL_WIDTH, MARGIN, STYLE } from './sheet';
import { createTypesetter } from './typesetter';

const LONGEST_TURN_MS = 25;

const LOST_LETTERS = `${STAND_IN} stands for a letter that this PDF cannot print. The app shows those names in full.`;

/** Maps in short turns, so that the screen can draw and answer in between. */
const mapInTurns = async (items, change, onProgress) => {
  const changed = [];
  let turnEndsAt = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() > turnEndsAt) {
      onProgress(index / items.length);
      await new Promise((resume) => setTimeout(resume));
      turnEndsAt = performance.now() + LONGEST_TURN_MS;
    }
    changed.push(change(item, index));
  }
  return changed;
};

/** Pages get parted, so each says which race it is from, when it was made and if it is final. */
const footerOf = (set, { race, tables, madeAt, zone }, note) => {
  const left = { x: MARGIN, width: FULL_WIDTH.width - 90 };
  const facts = stacked(
    set(provisionalText(race, tables) ?? '', left, { size: 8, bold: true }),
    set(note ?? '', left, STYLE.small),
    set(`${race.name} · Made ${formatInstant(madeAt)} (${zone})`, left, STYLE.small),
  );
  const numbered = (text) => set(text, FULL_WIDTH, { ...STYLE.small, right: true });
  return (page, pages) => stacked(gap(8), sideBySide(facts, numbered(`Page ${page} of ${pages}`)));
};

/**
 * Takes `{ race, tables, madeAt, zone }`, and gives `{ bytes, pages, note }`. The note, which is
 * also on each page, is there when some letter could not be printed.
 */
export const makeResultsPdf = async (results, onProgress) => {
  const { race, tables, madeAt } = results;
  const { doc, loadFonts, finish } = await openPdf({ title: `Results: ${race.name}`, madeAt });
  const { set, hasLostLetters } = createTypesetter(doc, await loadFonts());
  const pen = { doc, set };

  const rows = await mapInTurns(
    tables.flatMap(({ items }) => items),
    (row) => resultRow(pen, row),
    (done) => onProgress(done / 2),
  );
  const sections = [
    raceSection(pen, results),
    ...tables.map((table) => categorySection(pen, race, table, rows.splice(0, table.items.length))),
  ];

  const note = hasLostLetters() ? LOST_LETTERS : null;
  const footer = footerOf(set, results, note);
  const footerTop = PAGE.height - MARGIN - footer(1, 1).height;
  const pages = paginate(sections, footerTop - MARGIN);
  const drawPage = (page, index) => {
    doc.addPage();
    page.draw(MARGIN);
    footer(index + 1, pages.length).draw(footerTop);
  };
  await mapInTurns(pages, drawPage, (done) => onProgress((1 + done) / 2));
  return { bytes: await finish(), pages: pages.length, note };
};
