import fc from 'fast-check';
import { makeResultsPdf } from '../../src/features/documents/pdf/resultsPdf';
import { clustersOf } from '../../src/features/documents/pdf/scripts';
import { readPdf } from '../support/documents';

const START = new Date(2027, 2, 7, 7).getTime();
const HOUR = 3_600_000;

const rowOf = (row, index) => ({
  position: index + 1,
  ring: `TN-24-${1000 + index}`,
  ownerName: 'Sample Fancier',
  distanceM: 100_000,
  velocityMpm: 1250,
  points: 0,
  flags: [],
  flight: { startAt: START, ntpTime: START + HOUR + 47 },
  ...row,
});

const make = async (rows, { undecided = 0, onProgress = () => {}, ...race } = {}) => {
  const category = { name: 'Old birds', colour: '#FFCC00', startOffsetMin: 0 };
  const counts = { total: rows.length, entered: rows.length, clocked: rows.length, undecided };
  const results = {
    race: {
      ...{ name: 'Sample Race', clubName: 'Sample Club', liberation: { lat: 12, lng: 80 } },
      ...{ startAt: START, endAt: START + 36 * HOUR, closedAt: null, pauses: [], corrections: [] },
      ...{ status: 'closed', nights: [] },
      ...race,
    },
    tables: [{ category, items: rows.map(rowOf), ...counts }],
    madeAt: START + 40 * HOUR,
    zone: 'Asia/Kolkata',
  };
  const made = await makeResultsPdf(results, onProgress);
  const pages = readPdf(made.bytes);
  return { ...made, pages, text: pages.map(({ text }) => text).join(' ') };
};

const named = (...names) => make(names.map((ownerName) => ({ ownerName })));

const lettersOf = (text) => [...text.replace(/\s/g, '')].sort().join('');

const outsideMargins = (pages) =>
  pages.flatMap(({ pieces, width, height }) =>
    pieces.filter(({ left, right, top }) => left < 35 || right > width - 35 || top > height - 35),
  );

test('every row prints once, under headings, a page number and "Provisional"', async () => {
  const shares = [];
  const { pages, text } = await make(Array(520).fill({}), {
    undecided: 3,
    onProgress: (done) => shares.push(done),
  });
  expect(text.match(/TN-24-\d+/g)).toEqual(
    Array(520)
      .fill({})
      .map(rowOf)
      .map(({ ring }) => ring),
  );
  expect(pages.length).toBeGreaterThan(10);
  pages.forEach((page, index) => {
    expect(page.text).toMatch(index === 0 ? 'Old birds' : 'Old birds (continued)');
    expect(page.text).toMatch('Pos. Ring Owner Distance (m) Clocked Velocity (m/min) Points');
    expect(page.text).toMatch(`Page ${index + 1} of ${pages.length}`);
    expect(page.text).toMatch('Provisional: 3 arrivals undecided.');
    expect(page.text).toMatch('Made Mon 8 Mar 2027, 23:00:00 (Asia/Kolkata)');
  });
  expect(outsideMargins(pages)).toEqual([]);
  expect(shares.length).toBeGreaterThan(1);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test('a time shows its milliseconds, and its day if the bird came on a later one', async () => {
  const { text } = await make([{}, { flight: { startAt: START, ntpTime: START + 25 * HOUR } }]);
  expect(text).toMatch('100,000 08:00:00.047 1250.000');
  expect(text).toMatch('100,000 08:00:00.000 on 8 Mar 1250.000');
});

// A reader gives Indic letters in the order that they are drawn, so a vowel sign that stands
// before its consonant shows that the text was shaped.
test.each([
  ['Zoë Łukasz Nguyễn', 'Zoë Łukasz Nguyễn'],
  ['কিশোর', 'িকেশার'],
  ['കെവിൻ', 'െകവിൻ'],
  ['ಕಮಲ కమల', 'ಕಮಲ కమల'],
  ['Aಕమമমம', 'Aಕమമমம'],
  ['Jose\u0301', 'José'],
  ['செல்வம்', 'ெசல்வம்'],
  ['किरण', 'िकरण'],
  ['Aमनமன் (1) \\ <b>', 'Aमनமன்(1)\\<b>'],
])('the name %s prints in full', async (name, drawn) => {
  const { text, note } = await named(name);
  expect(text.replace(/\s/g, '')).toMatch(drawn.replace(/\s/g, ''));
  expect(note).toBeNull();
});

const fontsIn = ({ bytes }) =>
  Buffer.from(bytes)
    .toString('latin1')
    .match(/(?<=FontName \/\w+\+NotoSans)\w+/g);

test.each([
  ['ಕೃಷ್ಣಮೂರ್ತಿ', 'Kannada'],
  ['శ్రీనివాస్', 'Telugu'],
  ['ഉണ്ണികൃഷ്ണൻ', 'Malayalam'],
  ['চট্টোপাধ্যায়', 'Bengali'],
])('%s prints whole, and no other script has its font read', async (name, script) => {
  const reading = jest.spyOn(require('../../src/services/pdf'), 'readFontFile');
  const made = await named(name);
  expect(made.note).toBeNull();
  expect(fontsIn(made)).toEqual([script]);
  expect(reading).toHaveBeenCalledTimes(['Latin', 'bold', script].length);
});

test.each(['IND-TN-2024-1000013', 'W'.repeat(20)])('the ring %s is never broken', async (ring) => {
  const { pieces } = (await make([{ ring }])).pages[0];
  const pieceOf = (wanted) => pieces.find(({ text }) => text === wanted);
  expect(pieceOf(ring).right).toBeLessThan(pieceOf('Sample Fancier').left);
});

test.each(['क्ष', 'ক্ষ', 'క్ష', 'ಕ್ಷ', 'ക്ഷ'])('no line ends inside the conjunct %s', (conjunct) => {
  expect(clustersOf(conjunct.repeat(2))).toEqual([conjunct, conjunct]);
});

test('letters of other scripts are marked, and the page says so', async () => {
  const { text, note } = await named('Sample 李明 🕊️');
  expect(text).toMatch('Sample \ufffd\ufffd \ufffd 100,000');
  expect(note).toMatch('stands for a letter that this PDF cannot print');
  expect(text).toMatch(note);
});

test.each(['W'.repeat(100), 'Sample Fancier '.repeat(6), 'மணமகன'.repeat(20)])(
  'a long name wraps inside its column, and loses nothing: %s',
  async (name) => {
    const { pieces } = (await named(name)).pages[0];
    const indexOf = (wanted) => pieces.findIndex(({ text }) => text === wanted);
    const cell = pieces.slice(indexOf('TN-24-1000') + 1, indexOf('100,000'));
    expect(lettersOf(cell.map(({ text }) => text).join(''))).toBe(lettersOf(name));
    expect(Math.max(...cell.map(({ right }) => right))).toBeLessThan(
      pieces[indexOf('Distance (m)')].left,
    );
  },
);

test('a hundred pauses run on to the next page', async () => {
  const pauses = Array.from({ length: 100 }, (_, minute) => ({
    from: START + minute * 60_000,
    to: START + minute * 60_000 + 30_000,
  }));
  const { text, pages } = await make([{}], { pauses });
  expect(text.match(/\(30 s\)/g)).toHaveLength(100);
  expect(outsideMargins(pages)).toEqual([]);
});

test('no name, however ill-formed, stops the PDF or loses its row', async () => {
  const between = (min, max) => fc.integer({ min, max }).map((code) => String.fromCodePoint(code));
  const unit = fc.oneof(
    ...[0x900, 0x980, 0xb80, 0xc00, 0xc80, 0xd00].map((first) => between(first, first + 0x7f)),
    between(0x20, 0x36f),
    between(0, 0x1ffff),
    fc.constantFrom(' ', '\n', '\u094d', '\u0bcd', '\u200c', '\u200d', '\u202e', '\u25cc'),
  );
  const names = fc.sample(fc.string({ unit, maxLength: 12 }), { seed: 10, numRuns: 600 });
  const inOneScript = [0x900, 0x980, 0xb80, 0xc00, 0xc80, 0xd00].flatMap((first) => {
    const joiners = fc.constantFrom(String.fromCodePoint(first + 0x4d), '\u200c', '\u200d');
    const letter = fc.oneof({ arbitrary: between(first, first + 0x7f), weight: 4 }, joiners);
    return fc.sample(fc.string({ unit: letter, maxLength: 12 }), { seed: 10, numRuns: 100 });
  });
  const { text } = await named(...names, ...inOneScript, '__proto__', 'constructor');
  expect(text.match(/TN-24-\d{4}/g)).toHaveLength(1202);
});
