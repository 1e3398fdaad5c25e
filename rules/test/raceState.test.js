import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canClock,
  courseOf,
  endedWhilePaused,
  HOUR,
  MINUTE,
  raceStatus,
  totalPausedMs,
} from '../index.js';
import { at, PAUSE } from './support.js';

const RACE = {
  startAt: at('07:00'),
  endAt: at('18:00'),
  publishedAt: at('05:00'),
  closedAt: null,
  pauses: [],
};
const PAUSED = { ...RACE, pauses: [PAUSE, { from: at('17:00'), to: null }] };

test('a published race goes live at its start and closes after its end', () => {
  const times = [RACE.startAt - 1, RACE.startAt, RACE.endAt, RACE.endAt + 1];
  assert.deepEqual(
    times.map((now) => raceStatus(RACE, now)),
    ['open', 'live', 'live', 'closed'],
  );
  assert.equal(raceStatus({ ...RACE, publishedAt: null }, at('19:00')), 'draft');
  assert.equal(raceStatus({ ...RACE, closedAt: at('12:00') }, at('12:00')), 'closed');
});

test('pauses do not move the end, and an open one stops there', () => {
  assert.equal(raceStatus(PAUSED, at('17:30')), 'paused');
  assert.equal(endedWhilePaused(PAUSED, at('17:30')), false);
  assert.equal(totalPausedMs(PAUSED, at('17:30')), 40 * MINUTE);
  assert.equal(endedWhilePaused(PAUSED, at('20:00')), true);
  assert.equal(totalPausedMs(PAUSED, at('20:00')), 70 * MINUTE);
});

test("a course starts at its category's offset, and ends at an earlier manual close", () => {
  const course = courseOf(
    { ...RACE, closedAt: at('12:00') },
    { startOffsetMin: 10, pointsLadder: [1] },
  );
  assert.deepEqual(course, {
    startAt: at('07:10'),
    endAt: at('12:00'),
    pauses: [],
    nights: [],
    pointsLadder: [1],
  });
});

test('a phone offers to clock from the start until 48 h after the end that it knows', () => {
  const cached = { ...RACE, status: 'open' };
  const last = RACE.endAt + 48 * HOUR;
  const times = [RACE.startAt - 1, RACE.startAt, at('08:20'), at('18:20'), last, last + 1];
  assert.deepEqual(
    times.map((now) => canClock(cached, now)),
    [false, true, true, true, true, false],
  );
  assert.equal(canClock({ ...RACE, status: 'paused' }, at('08:20')), true);
  assert.equal(canClock({ ...RACE, status: 'closed' }, at('18:05')), true);
  assert.equal(canClock({ ...RACE, status: 'closed', finalAt: at('18:01') }, at('18:05')), false);
  assert.equal(canClock({ ...RACE, status: 'cancelled' }, at('08:20')), false);
  assert.equal(canClock(cached, at('06:00'), { clockInDoubt: true }), true);
});
