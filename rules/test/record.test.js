import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeRecord, encodeRecord, LIMITS, RecordError } from '../index.js';
import { at, FACTS, fc, recordOf } from './support.js';

const TEXT = encodeRecord(FACTS);

test('a record holds its facts, its version, and the time that its readings give', () => {
  assert.deepEqual(decodeRecord(TEXT), { ...FACTS, version: 1, ntpTime: at('08:20'), offsetMs: 0 });
  const { fix, sync } = recordOf({ fix: null, sync: null });
  assert.deepEqual([fix, sync], [null, null]);
});

test('the same facts give the same string, in whatever order they come', () => {
  assert.equal(encodeRecord(Object.fromEntries(Object.entries(FACTS).reverse())), TEXT);
});

test('a record that lacks any field is refused by its name', () => {
  for (const name of Object.keys(JSON.parse(TEXT))) {
    const without = JSON.stringify({ ...JSON.parse(TEXT), [name]: undefined });
    assert.throws(() => decodeRecord(without), new RegExp(`record's ${name}`));
  }
});

test('a record may be as long as its limit, and no longer', () => {
  assert.equal(decodeRecord(TEXT.padEnd(LIMITS.recordChars)).seq, 5);
  assert.throws(() => decodeRecord(TEXT.padEnd(LIMITS.recordChars + 1)), /at most 4096/);
});

test('anything that is not a record is refused as such', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.anything()), (text) =>
      assert.throws(() => decodeRecord(text), RecordError),
    ),
  );
});
