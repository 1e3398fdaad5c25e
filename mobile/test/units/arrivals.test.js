import { HOUR, MINUTE, SECOND } from '@pigeon-race/rules';
import { createUploader } from '../../src/api/uploader';
import { fixAtShutter } from '../../src/features/arrivals/engine/stamp';
import { createSyncedClock } from '../../src/features/time/syncedClock';
import { storage } from '../../src/services/storage';
import { later } from '../../src/utils/later';
import { phone } from '../device';

beforeEach(phone.reset);

test.each([
  [-30_001, 'boot', undefined],
  [-30_000, 'boot', 30_000],
  [30_000, 'boot', -30_000],
  [30_001, 'boot', undefined],
  [0, 'another boot', undefined],
])('a fix %d ms from the shutter, in %s, is aged %s', (offsetMs, counterId, ageMs) => {
  const shutter = { wallTime: 0, counterMs: HOUR, counterId: 'boot' };
  const reading = { wallTime: 0, counterMs: HOUR + offsetMs, counterId };
  expect(fixAtShutter({ reading }, shutter)?.ageMs).toBe(ageMs);
});

describe('a sync', () => {
  const syncOver = async (...roundTripsMs) => {
    let counterMs = 0;
    const get = async () => {
      counterMs += roundTripsMs.shift();
      return { now: counterMs };
    };
    const clock = createSyncedClock({
      api: { get },
      storage,
      signal: new AbortController().signal,
      readClock: () => ({ wallTime: counterMs, counterMs, counterId: 'boot' }),
      onSync: () => {},
    });
    while (roundTripsMs.length > 0) await clock.sync();
    return clock.heldSync().roundTripMs;
  };

  test('keeps the shortest of its round trips', async () =>
    expect(await syncOver(300, 80, 200)).toBe(80));

  test('that is much slower leaves a recent one standing', async () =>
    expect(await syncOver(80, 90, 90, 4000, 3000, 5000)).toBe(80));
});

describe('a photo upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const startUpload = async () => {
    const link = {};
    const request = ({ signal, onUploadProgress }) =>
      new Promise((resolve, reject) => {
        Object.assign(link, {
          resolve,
          send: (loaded) => onUploadProgress({ loaded, total: 1e6 }),
        });
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    const upload = createUploader({ api: { request }, photoForm: async () => null, later });
    link.outcome = upload('put', '/photo', 'file:///photo.jpg').catch(({ kind }) => kind);
    await jest.advanceTimersByTimeAsync(0);
    return link;
  };

  test('may take an hour, so long as it moves', async () => {
    const link = await startUpload();
    for (let step = 1; step <= 180; step += 1) {
      await jest.advanceTimersByTimeAsync(20 * SECOND);
      link.send(step * 100);
    }
    link.resolve('stored');
    expect(await link.outcome).toBe('stored');
  });

  test('is given time for the bytes that the system took all at once', async () => {
    const link = await startUpload();
    link.send(300_000);
    await jest.advanceTimersByTimeAsync(2 * MINUTE);
    link.resolve('stored');
    expect(await link.outcome).toBe('stored');
  });

  test('times out once it stalls', async () => {
    const link = await startUpload();
    link.send(1000);
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(await link.outcome).toBe('timeout');
  });
});
