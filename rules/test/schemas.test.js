import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as rules from '../index.js';
import { at, fc, PAUSE } from './support.js';

const { birdFormSchema, birdSchema, checkInput, messageSchema, raceSchema, timesSchema } = rules;

const BIRD = { ring: 'TN-24-0117', colour: 'Blue', sex: 'hen', birthYear: 2024 };
const CATEGORY = {
  name: 'Old birds',
  colour: '#FFCC00',
  startOffsetMin: 0,
  pointsLadder: [10],
  maxPerMember: 2,
  maxTotal: 9,
};
const TIMES = { startAt: at('07:00'), endAt: at('18:00') };
const RACE = {
  name: 'Sample Race',
  liberation: { lat: 12, lng: 80 },
  ...TIMES,
  categories: [CATEGORY],
};

const wrongFields = (schema, input) => Object.keys(checkInput(schema, input).fields ?? {});
const withCategories = (...changes) => ({
  ...RACE,
  categories: changes.map((change, n) => ({ ...CATEGORY, colour: `#FFCC${10 + n}`, ...change })),
});

test('the API trims and upper-cases a ring, and the form tidies it', () => {
  assert.equal(checkInput(birdSchema, { ...BIRD, ring: ' tn-24 ' }).value.ring, 'TN-24');
  assert.deepEqual(wrongFields(birdSchema, { ...BIRD, ring: 'TN 24' }), ['ring']);
  assert.equal(checkInput(birdFormSchema, { ...BIRD, ring: 'tn 24 ' }).value.ring, 'TN-24');
});

test("a ring has 3 to 20 characters, and is not its own parent's", () => {
  const refused = [2, 3, 20, 21].map(
    (length) => wrongFields(birdSchema, { ...BIRD, ring: 'A'.repeat(length) }).length,
  );
  assert.deepEqual(refused, [1, 0, 0, 1]);
  assert.deepEqual(wrongFields(birdSchema, { ...BIRD, damRing: 'tn-24-0117' }), ['damRing']);
});

test('a race as typed is the same as one sent as data', () => {
  const typed = withCategories({
    startOffsetMin: ' 0 ',
    pointsLadder: '10,',
    maxPerMember: '2',
    name: ' Old birds ',
  });
  const { value } = checkInput(raceSchema, { ...typed, liberation: '12 N 80 E', unknown: 1 });
  assert.deepEqual(value, withCategories({ id: null }));
});

test('a whole number may have its digits grouped, but a decimal comma is refused', () => {
  const totalOf = (maxTotal) =>
    checkInput(raceSchema, withCategories({ maxTotal })).value?.categories[0].maxTotal;
  assert.deepEqual(['1,000', ' 100,000 ', '1,00,000'].map(totalOf), [1000, 100_000, 100_000]);
  for (const typed of ['1,5', '10,50', '0,500', '1,0000', ',100', '100,']) {
    assert.equal(totalOf(typed), undefined, typed);
  }
});

test('a race has up to 20 categories, and a ladder up to 1,000 places', () => {
  const categories = (length) =>
    withCategories(...Array.from({ length }, (_, n) => ({ name: `C${n}` })));
  assert.deepEqual(wrongFields(raceSchema, categories(20)), []);
  assert.deepEqual(wrongFields(raceSchema, categories(21)), ['categories']);
  const ladder = (places) => withCategories({ pointsLadder: Array(places).fill(1) });
  assert.deepEqual(wrongFields(raceSchema, ladder(1000)), []);
  assert.deepEqual(wrongFields(raceSchema, ladder(1001)), ['categories.0.pointsLadder']);
});

test('times and categories that contradict each other are refused at their field', () => {
  assert.deepEqual(wrongFields(raceSchema, { ...RACE, endAt: RACE.startAt }), ['endAt']);
  assert.deepEqual(wrongFields(raceSchema, withCategories({}, {})), ['categories.1.name']);
  assert.deepEqual(wrongFields(raceSchema, withCategories({ startOffsetMin: 660 })), [
    'categories.0.startOffsetMin',
  ]);

  const paused = (...pauses) => wrongFields(timesSchema, { ...TIMES, reason: 'Fog', pauses });
  assert.deepEqual(paused(PAUSE, { from: PAUSE.to, to: null }), []);
  assert.deepEqual(paused(PAUSE, { from: PAUSE.to - 1, to: null }), ['pauses.1.from']);
  assert.deepEqual(paused({ from: PAUSE.to, to: PAUSE.from }), ['pauses.0.to']);
});

test('a message has up to 500 characters, counted as people count them', () => {
  const message = (length) => ({
    id: '00000000-0000-4000-8000-000000000001',
    text: '🐦'.repeat(length),
  });
  assert.deepEqual(wrongFields(messageSchema, message(500)), []);
  assert.deepEqual(wrongFields(messageSchema, message(501)), ['text']);
});

test('any JSON in any field gives a value or messages, and never throws', () => {
  const odd = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom({ toString: 1 }, [{ constructor: 1 }], '${path}', 0),
  );
  const schemas = Object.keys(rules)
    .filter((name) => name.endsWith('Schema'))
    .map((name) => rules[name]);
  const recordOf = (fields) =>
    fc.record(Object.fromEntries(Object.keys(fields).map((name) => [name, odd])));
  const nested = { categories: fc.array(recordOf(CATEGORY)), pauses: fc.array(recordOf(PAUSE)) };
  for (const schema of schemas) {
    const inputs = fc.oneof(
      odd,
      recordOf(schema.fields),
      fc.record({ ...nested, startAt: odd, endAt: odd }),
    );
    fc.assert(
      fc.property(inputs, (input) => {
        const { value, fields } = checkInput(schema, input);
        assert.ok(value || Object.values(fields).every((message) => typeof message === 'string'));
      }),
      { numRuns: 100 },
    );
  }
});
