/* global print */
import './host';
import '../../../mobile/src/services/polyfills';
import * as rules from '@pigeon-race/rules';
import { fromByteArray } from 'base64-js';
import { v4 as uuid } from 'uuid';
import { createDeviceKey } from '../../../mobile/src/features/arrivals/engine/deviceKey';
import { makeResultsPdf } from '../../../mobile/src/features/documents/pdf/resultsPdf';
import { resultsCsv } from '../../../mobile/src/features/documents/resultsCsv';

const { HOUR, MINUTE } = rules;
const startAt = Date.UTC(2027, 2, 7, 7);
const liberation = { lat: 13, lng: 80 };
const loft = { lat: 13.899322, lng: 80 };
const category = { name: 'Open', colour: '#FFCC00', startOffsetMin: 0, pointsLadder: [10, 5] };
const race = { name: 'Sample Race', liberation, startAt, endAt: startAt + 11 * HOUR, pauses: [] };

// Synced at 06:00, and clocked at a true 08:20 with the wall clock set back ten minutes.
const syncedAt = { wallTime: startAt - HOUR, counterMs: 0, counterId: 'boot' };
const sync = rules.syncFromRoundTrip(syncedAt, syncedAt.wallTime, syncedAt);
const reading = { wallTime: startAt + 70 * MINUTE, counterMs: 140 * MINUTE, counterId: 'boot' };

const clock = () => ({ flownMin: (rules.stampTime(sync, reading).ntpTime - startAt) / MINUTE });

const signing = async () => {
  const kept = new Map();
  const read = async (name) => kept.get(name) ?? null;
  const write = async (name, value) => kept.set(name, value);
  const { key, sign } = await createDeviceKey({
    userId: uuid(),
    storage: { getItem: read, setItem: write },
    keychain: { readSecret: read, writeSecret: write },
  }).open();
  const record = rules.encodeRecord({
    ...{ arrivalId: uuid(), userId: uuid(), raceId: uuid(), entryId: uuid(), keyId: key.id },
    ...{ sync, reading, seq: 1, platform: 'android', deviceModel: 'Sample புறா' },
    photoSha256: '0'.repeat(64),
    fix: { ...loft, accuracyM: 8, ageMs: 0, mocked: false },
  });
  return { publicKey: key.publicKey, record, signature: sign(record) };
};

const flight = {
  id: 'a',
  distanceM: rules.distanceM(liberation, loft),
  ntpTime: startAt + 80 * MINUTE,
};

const scoring = () => rules.rankCategory({ ...race, ...category }, [flight]);

const schemas = () => {
  const bird = { ring: 'nhpa15 2041', colour: 'Blue', sex: 'hen', birthYear: '2024' };
  const categories = [{ ...category, pointsLadder: '10, 5 2', maxPerMember: 2, maxTotal: 9 }];
  return {
    bird: rules.checkInput(rules.birdFormSchema, bird),
    ownSire: rules.checkInput(rules.birdFormSchema, { ...bird, sireRing: 'NHPA15-2041' }),
    race: rules.checkInput(rules.raceSchema, {
      ...race,
      categories,
      liberation: `13°30'N 80°15'E`,
    }),
  };
};

const results = () => {
  const items = Array.from({ length: 60 }, (_, index) => ({
    ...{ ...flight, ...scoring()[0], ring: `TN-24-${index}`, flags: [] },
    ownerName: '=Sample Zoë ಪಾರಿವಾಳ పావురం പ്രാവ് পায়রা புறா कबूतर',
    flight: { ...flight, startAt, flightMs: 80 * MINUTE, nightMs: 0, pausedMs: 0 },
  }));
  const closed = { status: 'closed', closedAt: null, nights: [], corrections: [] };
  return {
    race: { ...race, ...closed, clubName: 'Sample Club' },
    tables: [{ category, items, total: 60, entered: 60, clocked: 60, undecided: 0 }],
    madeAt: race.endAt,
    zone: 'UTC',
  };
};

const fileFrom = (make) => async () => {
  const { bytes, ...facts } = await make(results(), () => {});
  return { ...facts, base64: fromByteArray(bytes) };
};

const [pdf, csv] = [makeResultsPdf, resultsCsv].map(fileFrom);

Object.entries({ clock, signing, scoring, schemas, pdf, csv }).forEach(([name, work]) =>
  Promise.resolve()
    .then(work)
    .then(
      (result) => print(JSON.stringify([name, { result }])),
      (error) => print(JSON.stringify([name, { error: error.stack }])),
    ),
);
