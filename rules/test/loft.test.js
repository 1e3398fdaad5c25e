import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loftHealth, suggestBirds } from '../index.js';

test('four birds, two with parents, one raced and 8 of 10 approved make 51.5, shown as 52', () => {
  const { score, terms } = loftHealth({
    birds: 4,
    withPedigree: 2,
    raced: 1,
    decided: 10,
    approved: 8,
  });
  assert.deepEqual(
    [terms.pedigree.points, terms.approval.points, terms.racing.points, score],
    [20, 24, 7.5, 52],
  );
});

test('a term with nothing to count is 0', () => {
  assert.equal(
    loftHealth({ birds: 0, withPedigree: 0, raced: 0, decided: 0, approved: 0 }).score,
    0,
  );
  assert.equal(
    loftHealth({ birds: 1, withPedigree: 1, raced: 1, decided: 0, approved: 0 }).score,
    70,
  );
});

test('suggestions put results at ±25% first, then other results, then the rest', () => {
  const bird = (id, ...results) => ({
    id,
    results: results.map(([distanceM, velocityMpm]) => ({ distanceM, velocityMpm })),
  });
  const birds = [
    bird('untried'),
    bird('too far', [125_001, 1900]),
    bird('too near', [74_999, 1950]),
    bird('steady', [75_000, 1000], [125_000, 1200], [300_000, 2000]),
    bird('quick', [100_000, 1300]),
  ];
  assert.deepEqual(
    suggestBirds(birds, 100_000).map(({ id, basis, meanVelocityMpm }) => [
      id,
      basis,
      meanVelocityMpm,
    ]),
    [
      ['quick', 'similar', 1300],
      ['steady', 'similar', 1100],
      ['too near', 'other', 1950],
      ['too far', 'other', 1900],
      ['untried', 'none', null],
    ],
  );
});
