import assert from 'node:assert/strict';
import { test } from 'node:test';
import { betterSync, DAY, HOUR, MINUTE, SECOND, stampTime, syncFromRoundTrip } from '../index.js';
import { at, fc, readingAt, syncAt } from './support.js';

test('with an unbroken counter the wall clock plays no part', () => {
  const setBack = stampTime(
    syncAt(at('06:00')),
    readingAt(at('08:30'), { wallErrorMs: -10 * MINUTE }),
  );
  assert.deepEqual(setBack, { ntpTime: at('08:30'), offsetMs: 0, synced: true, unbroken: true });

  const corrected = stampTime(
    syncAt(at('06:00'), { wallErrorMs: -90 * SECOND }),
    readingAt(at('08:20')),
  );
  assert.deepEqual(corrected, {
    ntpTime: at('08:20'),
    offsetMs: 90 * SECOND,
    synced: true,
    unbroken: true,
  });

  const error = fc.integer({ min: -400 * DAY, max: 400 * DAY });
  fc.assert(
    fc.property(error, error, fc.integer({ min: 0, max: DAY }), (before, after, waitMs) => {
      const time = at('06:00') + waitMs;
      const sync = syncAt(at('06:00'), { wallErrorMs: before });
      assert.equal(stampTime(sync, readingAt(time, { wallErrorMs: after })).ntpTime, time);
    }),
  );
});

test('with a broken counter the time is the wall clock plus the offset', () => {
  const sync = syncAt(at('06:00'), { wallErrorMs: -90 * SECOND });
  const stamp = stampTime(
    sync,
    readingAt(at('08:20'), { wallErrorMs: -90 * SECOND, counterId: 'boot-2' }),
  );
  assert.deepEqual(stamp, {
    ntpTime: at('08:20'),
    offsetMs: 90 * SECOND,
    synced: true,
    unbroken: false,
  });
});

test('in doubt the counter is broken, even if the readings agree', () => {
  const sync = syncAt(at('06:00'));
  assert.equal(
    stampTime(sync, { ...readingAt(at('08:20')), counterId: 'after-sleep' }).unbroken,
    false,
  );
  assert.equal(stampTime(sync, { ...readingAt(at('08:20')), counterMs: 0 }).unbroken, false);
  const unknown = { counterId: null };
  assert.equal(
    stampTime(syncAt(at('06:00'), unknown), readingAt(at('08:20'), unknown)).unbroken,
    false,
  );
});

test("with no sync in 24 h the device's time is used", () => {
  const reading = readingAt(at('08:20'), { wallErrorMs: 5 * SECOND });
  assert.equal(stampTime(syncAt(at('08:20') - DAY), reading).ntpTime, at('08:20'));
  for (const sync of [syncAt(at('08:20') - DAY - 1), null]) {
    const { ntpTime, synced } = stampTime(sync, reading);
    assert.deepEqual({ ntpTime, synced }, { ntpTime: at('08:20:05'), synced: false });
  }
});

test('a round trip gives a sync unless it was too slow or the counter broke', () => {
  const sent = readingAt(at('06:00'));
  const syncAfter = (ms, phone) =>
    syncFromRoundTrip(sent, at('06:00') + ms / 2, readingAt(at('06:00') + ms, phone));
  assert.deepEqual(syncAfter(80), syncAt(at('06:00:00.080')));
  assert.equal(syncAfter(10 * SECOND).roundTripMs, 10 * SECOND);
  assert.equal(syncAfter(10 * SECOND + 1), null);
  assert.equal(syncAfter(80, { counterId: 'after-sleep' }), null);
});

test('a slow sync never replaces a much faster one that is recent and unbroken', () => {
  const fast = syncAt(at('06:00'));
  const slow = (time, phone) => ({ ...syncAt(time, phone), roundTripMs: 4000 });
  assert.equal(betterSync(fast, slow(at('06:00') + HOUR)), fast);
  for (const fresh of [
    slow(at('06:00') + HOUR + 1),
    slow(at('06:01'), { counterId: 'boot-2' }),
    syncAt(at('06:01')),
  ]) {
    assert.equal(betterSync(fast, fresh), fresh);
  }
  assert.equal(betterSync(null, fast), fast);
});
