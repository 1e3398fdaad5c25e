import { backed, gap, sideBySide, stacked } from './blocks';
import { FULL_WIDTH, INK, MARGIN, STYLE } from './sheet';

const HEAD = { size: 9, bold: true };
const BESIDE_SWATCH = { x: MARGIN + 16, width: FULL_WIDTH.width - 16 };

/** `style` is added to the table's own: `right` aligns, and `figures` are never cut. */
export const column = (title, x, width, textOf, style) => ({
  title,
  x: MARGIN + x,
  width,
  textOf,
  style,
});

const cells = (set, columns, textOf, style) =>
  sideBySide(...columns.map((it) => set(textOf(it), it, { ...style, ...it.style })));

/** Its remarks stand under it, from the second column on. */
export const tableRow = ({ doc, set }, columns, item, remarks, padding = 2) => {
  const { x } = columns[1];
  const under = { x, width: FULL_WIDTH.width + MARGIN - x };
  return backed(
    stacked(
      gap(padding),
      cells(set, columns, ({ textOf }) => textOf(item), STYLE.body),
      ...remarks.map((remark) => set(remark, under, STYLE.small)),
      gap(padding),
    ),
    (top, height) => doc.rect(MARGIN, top + height - 0.4, FULL_WIDTH.width, 0.4).fill(INK.rule),
  );
};

/** A section for `paginate`. `lines` are blocks that follow its name; with no rows it says `none`. */
export const tableSection = ({ doc, set }, columns, { name, colour, lines, rows, none }) => {
  const swatch = (top) =>
    doc
      .lineWidth(0.5)
      .circle(MARGIN + 5, top + 10, 5)
      .fillAndStroke(colour, 'black');
  const title = (text) =>
    colour
      ? backed(set(text, BESIDE_SWATCH, STYLE.heading), swatch)
      : set(text, FULL_WIDTH, STYLE.heading);
  const heads = backed(
    stacked(
      gap(2),
      cells(set, columns, (it) => it.title, HEAD),
      gap(2),
    ),
    (top, height) => doc.rect(MARGIN, top, FULL_WIDTH.width, height).fill(INK.band),
  );
  const introduction = stacked(gap(18), title(name), ...lines, gap(4));
  if (rows.length === 0)
    return { heading: introduction, rows: [set(none, FULL_WIDTH, STYLE.body)] };
  return {
    heading: stacked(introduction, heads),
    continued: stacked(title(`${name} (continued)`), gap(4), heads),
    rows,
  };
};
