/** Stands in for a letter that no font has. */
export const STAND_IN = '\ufffd';

const PLAIN = /^[ -~]*$/;
const TAMIL = /^[\u0b80-\u0bff]/;
const DEVANAGARI = /^[\u0900-\u097f]/;
// Direction marks, variation selectors and the like. The two joiners change a letter's shape.
const INVISIBLE = /(?!\u200c|\u200d)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
// A letter with its marks, and in Devanagari the letters that a virama joins to it.
const CLUSTER = /.(?:\u094d\u200d?[\u0915-\u0939]|\p{M}|\u200c|\u200d)*/gu;
const FIGURE = /^[\dA-Z.,:-]*\d[\dA-Z.,:-]* ?$/;

/** Each keeps the space that follows it. */
export const wordsOf = (text) => {
  const tidy = PLAIN.test(text)
    ? text
    : text.replace(/\s/g, ' ').replace(INVISIBLE, '').normalize('NFC');
  return tidy.match(/[^ ]+ ?/g) ?? [];
};

export const clustersOf = (word) => word.match(CLUSTER);

const covers = (font, text) =>
  [...text].every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)));

const scriptOf = (cluster) => {
  if (TAMIL.test(cluster)) return 'tamil';
  return DEVANAGARI.test(cluster) ? 'devanagari' : 'latin';
};

export const joinRuns = (runs) =>
  runs.reduce((joined, run) => {
    const last = joined[joined.length - 1];
    if (last?.font === run.font) last.text += run.text;
    else joined.push({ ...run });
    return joined;
  }, []);

/** A word as `{ font, text }` runs, since one font and one shaper serve only one script. */
export const runsOf = (fonts, word, bold) => {
  if (bold && covers(fonts.bold, word)) return [{ font: 'bold', text: word }];
  if (PLAIN.test(word)) return [{ font: 'latin', text: word }];
  return joinRuns(
    clustersOf(word).map((text) => {
      const font = scriptOf(text);
      return covers(fonts[font], text) ? { font, text } : { font: 'latin', text: STAND_IN };
    }),
  );
};

/** Shaping is most of a table's cost, and rings, times and figures are never repeated. */
export const withUnshapedFigures = (font) => {
  const shape = font.layout.bind(font);
  const layout = (text, features) => {
    if (!FIGURE.test(text)) return shape(text, features);
    const glyphs = font.glyphsForString(text);
    const positions = glyphs.map(({ advanceWidth }) => ({ xAdvance: advanceWidth }));
    return {
      glyphs,
      positions,
      // pdfkit scales the positions, and then reads this.
      get advanceWidth() {
        return positions.reduce((total, { xAdvance }) => total + xAdvance, 0);
      },
    };
  };
  return Object.assign(font, { layout });
};
