import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  birdFormSchema,
  birdSchema,
  checkInput,
  formatPosition,
  howFarAndWhichWay,
  plainDigits,
  profileSchema,
  readCoordinates,
  readLadder,
  ringPrefix,
  ringSearchKey,
  tidyRing,
  tidyRingAsTyped,
} from '../index.js';
import { fc, LOFT } from './support.js';

// The runtime's own tables say what each script's digits are.
const SCRIPTS = Intl.supportedValuesOf('numberingSystem')
  .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }))
  .filter(({ format }) => /^\p{Nd}$/u.test(format(1)));

const writtenIn = ({ format }, text) => text.replace(/\d/g, (digit) => format(digit));

const BIRD = { ring: 'TN-24-0117', colour: 'Blue', sex: 'hen', birthYear: 2024 };

const loftFrom = (loft) => checkInput(profileSchema, { displayName: 'A', loftName: 'B', loft });

test('rings are tidied', () => {
  assert.equal(tidyRing('nhpa15 2041'), 'NHPA15-2041');
  assert.equal(tidyRing('GB 21 F10234'), 'GB-21-F10234');
  assert.equal(tidyRing('1207/2014/SAWU'), '1207-2014-SAWU');
  assert.equal(tidyRing(' -tn – 24.. 0117/ '), 'TN-24-0117');
  assert.equal(ringSearchKey('tn 24/01'), ringSearchKey('TN-2401'));
});

test('a ring typed key by key ends as one that is pasted', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'aB3 ./-–')), (keys) => {
      const typed = keys.reduce((text, key) => tidyRingAsTyped(text + key), '');
      assert.equal(tidyRing(typed), tidyRing(keys.join('')));
    }),
  );
});

test('coordinates are read as people write them', () => {
  const forms = [
    '13.0825, 80.275',
    ' (13.0825,80.275) ',
    '13.0825\t80.275',
    '13,0825 80,275',
    '13,0825; 80,275',
    '13.0825° N, 80.275° E',
    `13°04'57"N 80°16'30"E`,
    '13° 4′ 57″, 80° 16′ 30″',
    'n 13 04.95 e 80 16.5',
    '80 16 30 E 13 4 57 N',
    '13:04:57N, 80:16:30E',
  ];
  for (const form of forms) {
    assert.equal(formatPosition(readCoordinates(form).value), '13.082500, 80.275000', form);
  }
  for (const form of ['0 30 S 70 15 W', '−0.5, −70.25', "-0°30' -70°15'"]) {
    assert.deepEqual(readCoordinates(form).value, { lat: -0.5, lng: -70.25 }, form);
  }
});

test('ambiguous coordinates get a message that names the cause', () => {
  const causes = {
    '13,08': /decimal marks/,
    '13,08,80,27': /decimal marks/,
    '13 4 57 80 16 30': /one comma/,
    "13°04'": /both a latitude and a longitude/,
    13.08: /both a latitude and a longitude/,
    '13 N 80 N': /E or W for the longitude/,
    '-13 S 80 E': /not both/,
    '13 61 N 80 E': /under 60/,
    '13.5 30, 80': /not degrees/,
    '510312.5/4.2584': /both in degrees/,
    '516112.5/041530.2': /under 60/,
    '51/03/12 4/15/30': /one comma/,
    Chennai: /like 13.0827/,
  };
  for (const [text, cause] of Object.entries(causes))
    assert.match(readCoordinates(text).problem, cause, text);
});

test('any text gives either two numbers or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0139 .,;:°\'"NSEW+-/௧') }), (text) => {
      const { value, problem } = readCoordinates(text);
      assert.ok(problem || (Number.isFinite(value.lat) && Number.isFinite(value.lng)));
    }),
    { numRuns: 3000 },
  );
});

test('a ladder is separated by commas or spaces', () => {
  for (const text of ['10, 5, 2', '10 5 2', '10,5,2', ' 10,  5\n2, ']) {
    assert.deepEqual(readLadder(text).value, [10, 5, 2]);
  }
  assert.deepEqual(readLadder('300,200,100').value, [300, 200, 100]);
  assert.match(readLadder('1,000 500').problem, /"1,000" could be one number or two/);
  assert.match(readLadder('1,500, 1,200').problem, /"1,500"/);
  assert.match(readLadder('10, 7.5').problem, /"7.5" is not a whole number/);
});

test('digits of any script are digits, in rings, years, coordinates and ladders', () => {
  assert.equal(plainDigits('९८४०० ௧௨௩௪௫ ௰ ½ é'), '98400 12345 ௰ ½ é');
  assert.ok(SCRIPTS.length > 50);
  for (const script of SCRIPTS) {
    const written = (text) => writtenIn(script, text);
    assert.equal(plainDigits(written('0123456789')), '0123456789');
    assert.equal(tidyRing(written('tn 24 0117')), 'TN-24-0117');
    assert.equal(ringSearchKey(written('24/01')), '2401');
    assert.deepEqual(readLadder(written('10, 5 2')).value, [10, 5, 2]);
    assert.deepEqual(readCoordinates(written('13.0827, 80.2707')).value, LOFT);
    const bird = { ...BIRD, ring: written(BIRD.ring), birthYear: written('2024') };
    assert.deepEqual(checkInput(birdSchema, bird), checkInput(birdSchema, BIRD));
  }
});

test('any text reads the same in any script', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-aN') });
  fc.assert(
    fc.property(texts, fc.constantFrom(...SCRIPTS), (text, script) => {
      for (const read of [tidyRing, readLadder, readCoordinates]) {
        assert.deepEqual(read(writtenIn(script, text)), read(text));
      }
    }),
  );
});

test('coordinates are read as federations print them', () => {
  const forms = {
    '510312.5/041530.2': '51.053472, 4.258389',
    '510312,5 / 0041530,2': '51.053472, 4.258389',
    '+510312.5 +41530.2': '51.053472, 4.258389',
    '510312.5N 0041530.2W': '51.053472, -4.258389',
    '-31, 30, 13.2 145, 50, 10.3': '-31.503667, 145.836194',
    '-31,30,13.2,145,50,10.3': '-31.503667, 145.836194',
    '-313013.2/1455010.3': '-31.503667, 145.836194',
    '51.0534722/4.2583889': '51.053472, 4.258389',
  };
  for (const [form, position] of Object.entries(forms)) {
    assert.equal(formatPosition(readCoordinates(form).value), position, form);
  }
});

test('any position, printed in any of those ways, is read back', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const angle = (degrees) => fc.tuple(fc.constantFrom('', '-'), upTo(degrees), upTo(59), upTo(599));
  const two = (number) => String(number).padStart(2, '0');
  const printers = [
    [([sign, d, m, t]) => `${sign}${two(d)}${two(m)}${two(Math.floor(t / 10))}.${t % 10}`, '/'],
    [([sign, d, m, t]) => `${sign}${d}, ${m}, ${t / 10}`, ' '],
    [([sign, d, m, t]) => `${sign}${d}°${m}'${t / 10}"`, ' '],
  ];
  const degreesOf = ([sign, d, m, t]) => (sign ? -1 : 1) * (d + m / 60 + t / 36_000);
  fc.assert(
    fc.property(angle(89), angle(179), (lat, lng) => {
      for (const [print, between] of printers) {
        const { value } = readCoordinates(print(lat) + between + print(lng));
        assert.ok(Math.hypot(value.lat - degreesOf(lat), value.lng - degreesOf(lng)) < 1e-9);
      }
    }),
  );
});

test('0, 0 is refused, typed or sent, and the rest of the equator is not', () => {
  for (const loft of ['0, 0', '000000.0/000000.0', { lat: 0, lng: -0 }]) {
    assert.match(loftFrom(loft).fields.loft, /^0, 0 is in the open sea/);
  }
  assert.deepEqual(loftFrom('0, 32.5').value.loft, { lat: 0, lng: 32.5 });
});

test('a point is told by how far off it lies, and which way', () => {
  const told = (lat, lng, from = LOFT) => howFarAndWhichWay(from, { lat, lng });
  assert.equal(told(28.1014, 80.2707), '1,670 km north');
  assert.equal(told(-13.0827, 80.2707), '2,909 km south');
  assert.match(told(13.0827, -80.2707), /^16,\d{3} km west$/);
  assert.equal(told(13.0837, 80.2717), '155 m north-east');
  assert.equal(told(0, -179.5, { lat: 0, lng: 179.5 }), '111 km east');
  assert.equal(told(LOFT.lat, LOFT.lng), null);
});

test('a bird, its sire and its dam are three birds, whatever the separators', () => {
  for (const schema of [birdSchema, birdFormSchema]) {
    const faults = (bird) => Object.keys(checkInput(schema, { ...BIRD, ...bird }).fields ?? {});
    assert.deepEqual(faults({ sireRing: 'GB-09-1', damRing: 'gb091' }), ['damRing']);
    assert.deepEqual(faults({ sireRing: 'TN240117' }), ['sireRing']);
    assert.deepEqual(faults({ sireRing: '', damRing: '' }), []);
    assert.deepEqual(faults({ sireRing: 5, damRing: 'ABC' }), ['sireRing']);
  }
});

test("a ring's prefix is all but its last number", () => {
  assert.deepEqual(['TN-24-0117', 'GB-21-F10234', '1207-2014-SAWU'].map(ringPrefix), [
    'TN-24-',
    'GB-21-F',
    '',
  ]);
});
