import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '#rules';
import { startClock } from '../src/features/time/clock.js';
import { clockMemoryIn } from '../src/features/time/memory.js';
import { at, clientOf, ok } from './support/api.js';
import { startCommand } from './support/command.js';
import { startNtpServer } from './support/ntpServer.js';
import { scratchFolder } from './support/scratch.js';

/** A host whose clocks move only when told to, so every figure is exact however busy the machine is. */
const hostAt6 = async (t, { slowByMs, ...behaviour }) => {
  let [trueTime, bootedAt] = [at('06:00'), 0];
  t.mock.timers.enable({ apis: ['setInterval'] });
  t.mock.method(Date, 'now', () => trueTime - host.slowByMs);
  const [warnings, steps] = [[], []];
  const logger = { warn: (...said) => warnings.push(said.at(-1)), error: () => {} };
  const folder = await scratchFolder(t);
  const ntp = Object.assign(behaviour, { now: () => trueTime });
  const ntpServer = await startNtpServer(t, ntp);
  const host = {
    ...{ slowByMs, ntp, folder, warnings, steps },
    error: () => host.clock.now() - trueTime,
    start: async (options) => {
      await host.clock?.stop();
      bootedAt = trueTime;
      host.clock = await startClock({
        ...{ ntpServer, logger, memory: clockMemoryIn(folder, logger) },
        monotonic: () => trueTime - bootedAt,
        onStep: async (step) => steps.push(step),
        timeoutMs: ntp.silent ? 20 : 30_000,
        ...options,
      });
      return host.clock;
    },
    pass: async (ms) => {
      trueTime += ms;
      t.mock.timers.tick(5 * SECOND);
      await host.clock.idle();
    },
  };
  return host;
};

test('the clock follows an NTP server that is 3 s ahead', async (t) => {
  const host = await hostAt6(t, { slowByMs: 3000 });
  const { status } = await host.start();
  const synced = { source: 'ntp', offsetMs: 3000, syncedAt: at('06:00') };
  assert.deepEqual(status(), { ...synced, problem: null, lostNtp: false });
  assert.deepEqual([host.error(), host.warnings, host.steps], [0, [], []]);
});

for (const [name, behaviour, cause] of [
  ['silent', { silent: true }, /did not answer/],
  ['unsynchronised', { leap: 3 }, /not synchronised/],
  ['stratum 0', { stratum: 0 }, /stratum 0/],
  ['at odds with itself', { errorsMs: [1e4, 2e4, 3e4, 4e4, 5e4] }, /do not agree/],
]) {
  test(`the clock is the host's, and says so, if NTP is ${name}`, async (t) => {
    const host = await hostAt6(t, { slowByMs: 3000, ...behaviour });
    const { source, problem, lostNtp } = (await host.start()).status();
    assert.deepEqual([host.error(), source, lostNtp], [-3000, 'host', true]);
    assert.match(problem, cause);
    assert.match(host.warnings[0], /the host's clock/);
  });
}

test('the last good answer stands for as long as NTP is lost', async (t) => {
  const host = await hostAt6(t, { slowByMs: 90_000 });
  const { status } = await host.start();
  host.ntp.leap = 3;
  await host.pass(48 * HOUR);
  assert.deepEqual([host.error(), status().source, status().lostNtp], [0, 'ntp', true]);
  host.ntp.leap = 0;
  await host.pass(30 * SECOND);
  assert.deepEqual([status().lostNtp, host.steps], [false, []]);
});

test('with the host 90 s slow, a restart while NTP is silent keeps true time', async (t) => {
  const host = await hostAt6(t, { slowByMs: 90_000 });
  await host.start();
  await host.pass(HOUR);
  host.ntp.silent = true;
  const { status } = await host.start();
  assert.deepEqual([host.error(), status().lostNtp, host.steps], [0, true, []]);
});

test('one reply that is 100 s wrong changes nothing, at start-up or later', async (t) => {
  const host = await hostAt6(t, { slowByMs: 90_000, errorsMs: [100_000] });
  await host.start();
  assert.equal(host.error(), 0);
  host.ntp.errorsMs = [100_000];
  await host.pass(5 * MINUTE);
  await host.pass(MINUTE);
  assert.deepEqual([host.error(), host.ntp.errorsMs, host.steps], [0, [], []]);
});

test("the host's clock stepping back 4 minutes changes nothing, nor does a crash after it", async (t) => {
  const host = await hostAt6(t, { slowByMs: 0 });
  await host.start();
  host.ntp.leap = 3;
  host.slowByMs = 4 * MINUTE;
  assert.equal(host.error(), 0);
  await host.pass(5 * SECOND);
  assert.equal(host.error(), 0);

  t.mock.timers.reset();
  t.mock.timers.enable({ apis: ['setInterval'] });
  await host.pass(HOUR);
  host.clock = null;
  await host.start();
  assert.deepEqual([host.error(), host.steps], [0, []]);
});

test('a step is stored when NTP first answers, and again if storing it failed', async (t) => {
  const host = await hostAt6(t, { slowByMs: 90_000, leap: 3 });
  await host.start({ onStep: () => Promise.reject(new Error('The disk is full')) });
  host.ntp.leap = 0;
  await host.pass(HOUR);
  assert.equal(host.error(), 0);
  await host.start();
  await host.start();
  assert.deepEqual(host.steps, [{ at: at('07:00'), byMs: 90_000, since: 0 }]);
});

test('a step at start-up is stored, with the time that the old clock was last right', async (t) => {
  const host = await hostAt6(t, { slowByMs: 0 });
  await host.start();
  host.ntp.leap = 3;
  await host.pass(HOUR);
  await host.clock.stop();
  Object.assign(host, { clock: null, slowByMs: -MINUTE }).ntp.leap = 0;
  await host.start();
  assert.equal(host.error(), 0);
  assert.deepEqual(host.steps, [{ at: at('07:00'), byMs: -MINUTE, since: at('06:00') }]);
});

test('a correction of 2 s is gradual, and is no step', async (t) => {
  const host = await hostAt6(t, { slowByMs: 0, errorsMs: [2000, 2000, 2000] });
  await host.start();
  const errors = [];
  for (const ms of [5 * MINUTE, 50 * SECOND, MINUTE]) {
    await host.pass(ms);
    errors.push(host.error());
  }
  assert.deepEqual([errors, host.steps], [[2000, 1000, 0], []]);
});

test("with NTP off, a step of the host's clock is followed, but not unseen", async (t) => {
  const host = await hostAt6(t, { slowByMs: 0 });
  const { status } = await host.start({ ntpServer: null });
  host.slowByMs = 4 * MINUTE;
  await host.pass(0);
  assert.deepEqual(host.steps, [{ at: at('05:56'), byMs: -4 * MINUTE, since: 0 }]);
  assert.deepEqual([status().source, status().offsetMs, status().lostNtp], ['host', 0, false]);
});

test('a damaged clock file stops nothing', async (t) => {
  const host = await hostAt6(t, { slowByMs: 3000 });
  await writeFile(join(host.folder, 'clock.json'), '{"format":1');
  await host.start();
  assert.equal(host.error(), 0);
  assert.match(host.warnings[0], /Could not read/);
});

test('a server gives the time of its NTP_HOST, never cached, and keeps it when killed', async (t) => {
  const behaviour = { now: () => Date.now() + HOUR };
  const { host, port } = await startNtpServer(t, behaviour);
  const settings = { DATA_DIR: await scratchFolder(t), NTP_HOST: `${host}:${port}` };
  for (const leap of [0, 3]) {
    behaviour.leap = leap;
    const server = await startCommand('serve', settings);
    try {
      const { clock } = await ok(clientOf(server).get('/health'));
      const { body, headers } = await clientOf(server).get('/time');
      assert.deepEqual([clock.source, clock.lostNtp], ['ntp', leap === 3]);
      assert.equal(headers.get('cache-control'), 'no-store');
      assert.ok(Math.abs(body.now - behaviour.now()) < MINUTE);
    } finally {
      await server.stop('SIGKILL');
    }
  }
});
