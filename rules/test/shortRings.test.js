import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shortRings } from '../typing/shortRings.js';
import { fc } from './support.js';

const EXAMPLES = [
  ['TN-24-1 TN-24-2', '1 2'],
  ['DV-01234-19-567 DV-01234-19-568', '567 568'],
  ['TN-23-0117 TN-24-0117', '23-0117 24-0117'],
  ['TN-23-0117 TN-24-0117 TN-24-0118', '23-0117 24-0117 0118'],
  ['TN-24-0117 KA-24-0117', 'TN-24-0117 KA-24-0117'],
  ['TN-24-23 TN-24-24 DV-01234-19-56', '23 24 56'],
  ['1207-2014-SAWU 1208-2014-SAWU 1208-2015-SAWU', '1207 1208-2014 1208-2015'],
  ['GB-21-F10234 NHPA15-2041 TN-2024-117 2024-2031 ABC', 'F10234 2041 117 2031 ABC'],
  ['GB09J31666 GB09J31667 NL-1234567-24', '31666 31667 1234567'],
  ['24-1 TN-24-1', '24-1 TN-24-1'],
];

for (const [rings, labels] of EXAMPLES) {
  test(`the tiles of ${rings} say ${labels}`, () =>
    assert.deepEqual(shortRings(rings.split(' ')), labels.split(' ')));
}

test('each label is part of its ring, no two are the same, and order plays no part', () => {
  const part = fc.constantFrom('TN', 'GB09J316', '1', '24', '2024', '117', '0117', 'F1', '');
  const ring = fc.array(part, { minLength: 1, maxLength: 4 }).map((parts) => parts.join('-'));
  const loft = fc.uniqueArray(ring.filter(Boolean), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(loft, (rings) => {
      const labels = shortRings(rings);
      assert.equal(new Set(labels).size, rings.length);
      labels.forEach((label, index) => assert.ok(label && rings[index].includes(label)));
      assert.deepEqual(shortRings(rings.toReversed()), labels.toReversed());
    }),
  );
});
