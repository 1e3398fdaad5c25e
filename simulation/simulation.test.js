import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulate.js';

const SEEDS = 300;

// If one of these stopped happening, the simulation would pass without having tried it.
const MUST_HAPPEN = [
  ...['lost request', 'lost reply', 'stall mid-photo', '429', '5xx', 'Wi-Fi login page', '401'],
  ...['another user', 'killed between writes', 'full disk', 'lost photo file', 'unreadable cache'],
  ...['changed clock', 'sleep', 'reboot', 'replaced phone', 'pause', 'correction', 'close'],
  ...['saved', 'parked', 'ranked', 'flag: clock unverified', 'flag: late upload'],
  ...['flag: during pause', 'flag: outside race window', 'flag: no GPS fix'],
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

const CAUGHT_AS = {
  idempotency: /^Parked falsely: The server refused it/,
  'durable-write': /^Lost: Press/,
  'pause-rule': /^Wrong result/,
};

for (const [breakage, symptom] of Object.entries(CAUGHT_AS)) {
  test(`breaking ${breakage} is caught`, async () => {
    const { failures } = await simulate({ count: SEEDS, breakage, maxFailures: 4 });
    const faults = failures.flatMap((failure) => failure.faults);
    assert.ok(
      faults.some((fault) => symptom.test(fault)),
      `Expected ${symptom} among: ${faults.join('\n')}`,
    );
  });
}
