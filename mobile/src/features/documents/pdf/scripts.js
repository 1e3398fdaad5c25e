import { loadPdfKit, readFontFile } from '../../../services/pdf';

/** Stands in for a letter that no font has. */
export const STAND_IN = '\ufffd';

const PLAIN = /^[ -~]*$/;
// Direction marks, variation selectors and the like. The two joiners change a letter's shape.
const INVISIBLE = /(?!\u200c|\u200d)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
// A virama and the consonant that it joins on. Tamil's joins none.
const CONJUNCTS = [
  /\u094d\u200d?[\u0915-\u0939]/,
  /\u09cd\u200d?[\u0995-\u09b9]/,
  /\u0c4d\u200d?[\u0c15-\u0c39]/,
  /\u0ccd\u200d?[\u0c95-\u0cb9]/,
  /\u0d4d[\u0d15-\u0d39]/,
];
const ATTACHED = [...CONJUNCTS, /\p{M}|\u200c|\u200d/u].map(({ source }) => source);
const CLUSTER = new RegExp(`.(?:${ATTACHED.join('|')})*`, 'gu');

/** Gives `{ name, font, letters }` for Latin, for bold, and for each script that `text` has. */
export const loadFonts = async (text) => {
  const { FONT_FILES, SCRIPTS, openFont } = await loadPdfKit();
  const scripts = SCRIPTS.map(({ block: [first, last], ...script }) => ({
    ...script,
    letters: new RegExp(`[\\u${first}-\\u${last}]`),
  }));
  const wanted = [
    ...Object.entries(FONT_FILES).map(([name, file]) => ({ name, file })),
    ...scripts.filter(({ letters }) => letters.test(text)),
  ];
  return Promise.all(
    wanted.map(async ({ file, ...face }) => ({
      ...face,
      font: openFont(await readFontFile(file)),
    })),
  );
};

/** Each keeps the space that follows it. */
export const wordsOf = (text) => {
  const tidy = PLAIN.test(text)
    ? text
    : text.replace(/\s/g, ' ').replace(INVISIBLE, '').normalize('NFC');
  return tidy.match(/[^ ]+ ?/g) ?? [];
};

/** Letters with their marks, which no line may part. */
export const clustersOf = (word) => word.match(CLUSTER);

const covers = ({ font }, text) =>
  [...text].every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)));

export const joinRuns = (runs) =>
  runs.reduce((joined, run) => {
    const last = joined[joined.length - 1];
    if (last?.font === run.font) last.text += run.text;
    else joined.push({ ...run });
    return joined;
  }, []);

/** A word as `{ font, text }` runs, since one font and one shaper serve only one script. */
export const runsOf = (faces, word, { bold, figures }) => {
  const named = (wanted) => faces.find(({ name }) => name === wanted);
  if (bold && covers(named('bold'), word)) return [{ font: 'bold', text: word }];
  if (PLAIN.test(word)) return [{ font: figures ? 'Helvetica' : 'latin', text: word }];
  return joinRuns(
    clustersOf(word).map((text) => {
      const face = faces.find(({ letters }) => letters?.test(text[0])) ?? named('latin');
      return covers(face, text) ? { font: face.name, text } : { font: 'latin', text: STAND_IN };
    }),
  );
};
