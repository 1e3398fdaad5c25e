import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { decodeRecord } from '#rules';
import { importPublicKey, signatureVerifies } from '../../server/src/signing/verify.js';
import { OS_BIN, bundle, packageDir, run } from './tools.js';

const here = (file) => fileURLToPath(new URL(`hermes/${file}`, import.meta.url));

const probe = await bundle('android', {
  entry: here('probe.js'),
  config: here('metro.config.cjs'),
});
const printed = await run(join(packageDir('hermes-engine-cli'), OS_BIN, 'hermes'), ['-w', probe]);
const outcomes = Object.fromEntries(
  printed
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line)),
);

const resultOf = (name) => {
  assert.ifError(outcomes[name].error);
  return outcomes[name].result;
};

test('on Hermes, the time follows the counter and not the wall clock', () => {
  assert.deepEqual(resultOf('clock'), { flownMin: 80 });
});

test('on Hermes, 100 km in 80 minutes wins at 1250 m/min', () => {
  assert.deepEqual(resultOf('scoring'), [{ id: 'a', velocityMpm: 1250, position: 1, points: 10 }]);
});

test('on Hermes, the schemas tidy and refuse what people type', () => {
  const { bird, ownSire, race } = resultOf('schemas');
  assert.equal(bird.value.ring, 'NHPA15-2041');
  assert.deepEqual(Object.keys(ownSire.fields), ['sireRing']);
  assert.deepEqual(race.value.liberation, { lat: 13.5, lng: 80.25 });
  assert.deepEqual(race.value.categories[0].pointsLadder, [10, 5, 2]);
});

test('a record signed on Hermes verifies on the server, and an altered one does not', async () => {
  const { publicKey, record, signature } = resultOf('signing');
  const verifies = (text) =>
    signatureVerifies(importPublicKey(publicKey), { record: text, signature });
  assert.equal(decodeRecord(record).deviceModel, 'Sample புறா');
  assert.equal(await verifies(record), true);
  assert.equal(await verifies(record.replace('"seq":1', '"seq":2')), false);
});

test('on Hermes, the results PDF is made with a font for each script', () => {
  const { pages, note, base64 } = resultOf('pdf');
  const pdf = Buffer.from(base64, 'base64').toString('latin1');
  assert.match(pdf, /^%PDF-.*%%EOF\s*$/s);
  assert.ok(pages > 1);
  assert.equal(pdf.match(/\/Type \/Page\b/g).length, pages);
  assert.equal(note, null);
  ['-', 'Tamil', 'Devanagari', 'Kannada', 'Telugu', 'Malayalam', 'Bengali'].forEach((script) =>
    assert.ok(pdf.includes(`NotoSans${script}`), script),
  );
});

test('on Hermes, the CSV is UTF-8 with its mark, and a name that looks like a formula is text', () => {
  const csv = Buffer.from(resultOf('csv').base64, 'base64').toString();
  assert.match(csv, /^\ufeffCategory,Position,.*\r\nOpen,1,TN-24-0,"'=Sample Zoë ಪಾರಿವಾಳ /);
});
