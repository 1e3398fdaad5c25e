import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkInput,
  darknessOf,
  DAY,
  flightOf,
  HOUR,
  lacksNights,
  MINUTE,
  rankCategory,
  timesSchema,
} from '../index.js';
import { at, COURSE, fc, LOFT } from './support.js';

const nights = [{ from: at('19:00'), to: at('06:00') + DAY }];
const TWO_DAYS = { liberation: LOFT, startAt: Date.parse('2027-03-07T07:00+05:30') };

test('the bird that flew on after the night wins', () => {
  const arrivals = [
    { id: 'near', distanceM: 800_000, ntpTime: at('18:20') },
    { id: 'far', distanceM: 1_000_000, ntpTime: at('07:30') + DAY },
    { id: 'dark', distanceM: 800_000, ntpTime: at('22:40') },
  ];
  const velocities = (course) =>
    rankCategory({ ...COURSE, nights, ...course }, arrivals).map((it) => [it.id, it.velocityMpm]);
  assert.deepEqual(velocities(), [
    ['far', 1234.568],
    ['near', 1176.471],
    ['dark', 1111.111],
  ]);
  assert.deepEqual(velocities({ pauses: [{ from: at('18:30'), to: at('20:00') }] })[0], [
    'far',
    1282.051,
  ]);
});

test('a night across a change of summer time is as long as it really was', () => {
  const [startAt, from] = ['07:00', '19:00'].map((time) => Date.parse(`2027-03-27T${time}+01:00`));
  const [to, ntpTime] = ['06:00', '07:30'].map((time) => Date.parse(`2027-03-28T${time}+02:00`));
  const flight = flightOf(
    { startAt, pauses: [], nights: [{ from, to }] },
    { distanceM: 1e6, ntpTime },
  );
  assert.deepEqual([flight.nightMs, flight.velocityMpm], [10 * HOUR, 1234.568]);
});

test('flying time is every minute that is in neither a pause nor a night', () => {
  const spans = fc
    .uniqueArray(fc.nat(100), { maxLength: 8 })
    .map((minutes) =>
      minutes
        .sort((a, b) => a - b)
        .flatMap((to, index) =>
          index % 2 ? { from: minutes[index - 1] * MINUTE, to: to * MINUTE } : [],
        ),
    );
  const property = fc.property(
    spans,
    spans,
    fc.nat(50),
    fc.nat(60),
    (pauses, dark, start, length) => {
      const flown = Array.from({ length }, (_, minute) => (start + minute) * MINUTE).filter(
        (time) => ![...pauses, ...dark].some(({ from, to }) => from <= time && time < to),
      );
      const course = { startAt: start * MINUTE, pauses, nights: dark };
      const { flightMs } = flightOf(course, {
        distanceM: 1000,
        ntpTime: (start + length) * MINUTE,
      });
      assert.equal(flightMs, flown.length * MINUTE);
    },
  );
  fc.assert(property);
});

test('darkness runs from half an hour after sunset to half an hour before sunrise', () => {
  // In Chennai that week, the sun sets at about 18:19 and rises at about 06:21.
  const [night, ...others] = darknessOf({ ...TWO_DAYS, endAt: TWO_DAYS.startAt + 35 * HOUR });
  assert.deepEqual(others, []);
  assert.ok(Math.abs(night.from - Date.parse('2027-03-07T18:49+05:30')) <= 3 * MINUTE);
  assert.ok(Math.abs(night.to - Date.parse('2027-03-08T05:51+05:30')) <= 3 * MINUTE);
});

test('a race has one night for each that it spans, wherever and whenever it starts', () => {
  const place = fc.record({
    lat: fc.integer({ min: -55, max: 55 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(place, fc.nat(365), fc.nat(4), (liberation, day, days) => {
    const startAt = at('12:00') + day * DAY - (liberation.lng / 15) * HOUR;
    assert.equal(
      darknessOf({ liberation, startAt, endAt: startAt + days * DAY + 11 * HOUR }).length,
      days,
    );
  });
  fc.assert(property);
});

test('only a race that spans a night can lack one, and the midnight sun has none', () => {
  const long = { ...TWO_DAYS, endAt: TWO_DAYS.startAt + 35 * HOUR, nights: [] };
  const june = { startAt: Date.UTC(2027, 5, 20), endAt: Date.UTC(2027, 5, 23) };
  const races = [long, { ...long, nights }, { ...long, ...june, liberation: { lat: 70, lng: 20 } }];
  assert.deepEqual(races.map(lacksNights), [true, false, false]);
});

test('nights must be whole, apart and at most 100', () => {
  const faults = (given) =>
    Object.keys(checkInput(timesSchema, { ...COURSE, reason: 'Fog', nights: given }).fields ?? {});
  const many = Array.from({ length: 101 }, (_, day) => ({
    from: at('19:00') + day * DAY,
    to: at('23:00') + day * DAY,
  }));
  assert.deepEqual(
    [undefined, many.slice(1), many, [{ from: at('19:00') }], [...nights, many[0]]].map(faults),
    [[], [], ['nights'], ['nights.0.to'], ['nights.0.from']],
  );
});
