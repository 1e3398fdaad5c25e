import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules';
import { startClock } from '../src/features/time/clock.js';
import { at, clientOf, ok } from './support/api.js';
import { startCommand } from './support/command.js';
import { startNtpServer } from './support/ntpServer.js';
import { scratchFolder } from './support/scratch.js';

/** With the host's clock held still, the offset is exact however busy the machine is. */
const clockOn = async (t, behaviour, timeoutMs = 30_000) => {
  t.mock.timers.enable({ apis: ['Date', 'setInterval'], now: at('06:00') });
  const events = new EventEmitter();
  const warnings = [];
  const logger = { info: () => {}, warn: (text) => events.emit('warned', warnings.push(text)) };
  const clock = await startClock({
    ntpServer: await startNtpServer(t, behaviour),
    logger,
    timeoutMs,
  });
  t.after(clock.stop);
  return { clock, warnings, events };
};

test('the clock follows an NTP server that is 3 s ahead', async (t) => {
  const { clock, warnings } = await clockOn(t);
  assert.deepEqual([clock.now(), clock.status().source, warnings], [at('06:00:03'), 'ntp', []]);
});

for (const [name, behaviour, cause, timeoutMs] of [
  ['silent', { silent: true }, /did not answer/, 20],
  ['unsynchronised', { leap: 3 }, /not synchronised/],
  ['stratum 0', { stratum: 0 }, /stratum 0/],
]) {
  test(`the clock is the host's, and says so, if NTP is ${name}`, async (t) => {
    const { clock, warnings } = await clockOn(t, behaviour, timeoutMs);
    assert.deepEqual([clock.now(), clock.status().source], [at('06:00'), 'host']);
    assert.match(clock.status().problem, cause);
    assert.match(warnings[0], /Using the host's clock/);
  });
}

test('the last good answer stands for 6 hours after NTP fails', async (t) => {
  const behaviour = {};
  const { clock, events } = await clockOn(t, behaviour);
  behaviour.leap = 3;
  const offsetAfter = async (ms) => {
    for (let passed = 0; passed < ms; passed += 5 * MINUTE) {
      t.mock.timers.tick(5 * MINUTE);
      await once(events, 'warned');
    }
    return [clock.now() - Date.now(), clock.status().source];
  };
  assert.deepEqual(await offsetAfter(6 * HOUR), [3000, 'ntp']);
  assert.deepEqual(await offsetAfter(5 * MINUTE), [0, 'host']);
});

test('a server gives the time of its NTP_HOST, never cached', async (t) => {
  const { host, port } = await startNtpServer(t);
  const settings = { DATA_DIR: await scratchFolder(t), NTP_HOST: `${host}:${port}` };
  const server = await startCommand('serve', settings);
  try {
    const { clock } = await ok(clientOf(server).get('/health'));
    const before = Date.now();
    const { body, headers } = await clientOf(server).get('/time');
    assert.deepEqual([clock.source, headers.get('cache-control')], ['ntp', 'no-store']);
    const hostTime = body.now - clock.offsetMs;
    assert.ok(clock.offsetMs > 0 && before <= hostTime && hostTime <= Date.now());
  } finally {
    await server.stop();
  }
});
