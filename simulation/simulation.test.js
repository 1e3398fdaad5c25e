import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BREAKAGES } from './breakages.js';
import { simulate } from './simulate.js';

const SEEDS = 300;

const each = (prefix, names) => names.map((name) => `${prefix}: ${name}`);

// If one of these stopped happening, the simulation would pass without having tried it.
const MUST_HAPPEN = [
  ...['lost request', 'lost reply', 'stall mid-photo', '429', '5xx', 'Wi-Fi login page', '401'],
  ...['another user', 'full disk', 'lost photo file', 'unreadable cache', 'changed clock', 'sleep'],
  ...['reboot', 'replaced phone', 'saved', 'parked', 'ranked', 'ranked with a night deducted'],
  ...['unnamed shot', 'shot named out of order', 'restore: record sent again'],
  ...each('bird changed', ['before it could leave', 'signed afresh', 'reported to the admin']),
  ...each('killed writing', ['photo', 'shot', 'name', 'signature', 'submit', 'acknowledgement']),
  ...each('killed writing', ['noted change', 'other bird']),
  ...each('admin', ['pause', 'times', 'times, with nights', 'postpone', 'edit', 'liberation']),
  ...each('admin', ['loft', 'hand entry', 'credit', 'close', 'cancel', 'final', 'reopen']),
  ...each('race left as', ['cancelled', 'final']),
  ...each('flag', ['clock unverified', 'late upload', 'during pause', 'outside race window']),
  ...each('flag', ['no GPS fix', 'in the dark', 'server clock changed', 'bad signature']),
];

test(`${SEEDS} race days lose no arrival, misjudge none, and rank them rightly`, async () => {
  const { played, failures, counts } = await simulate({ count: SEEDS });
  assert.deepEqual(failures, []);
  assert.equal(played, SEEDS);
  assert.deepEqual(
    MUST_HAPPEN.filter((name) => !(counts[name] > 0)),
    [],
  );
});

test('a seed plays the same way each time', async () => {
  const [once, again] = await Promise.all([1, 2].map(() => simulate({ count: 5, workers: 1 })));
  assert.deepEqual(once, again);
});

for (const [breakage, { symptom }] of Object.entries(BREAKAGES)) {
  test(`breaking ${breakage} is caught`, async () => {
    const isCaught = (failures) =>
      failures.some(({ faults }) => faults.some((fault) => symptom.test(fault)));
    const { failures } = await simulate({ count: SEEDS, workers: 1, breakage, isEnough: isCaught });
    assert.ok(isCaught(failures), `Expected ${symptom} among: ${JSON.stringify(failures)}`);
  });
}
