import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatPosition,
  readCoordinates,
  readLadder,
  ringSearchKey,
  tidyRing,
  tidyRingAsTyped,
} from '../index.js';
import { fc } from './support.js';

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
    Chennai: /like 13.0827/,
  };
  for (const [text, cause] of Object.entries(causes))
    assert.match(readCoordinates(text).problem, cause, text);
});

test('any text gives either two numbers or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0139 .,;:°\'"NSEW+-') }), (text) => {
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
