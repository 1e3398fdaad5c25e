import { LIMITS } from '@pigeon-race/rules';
import { v4 as uuid } from 'uuid';
import { timeOf } from './capture.js';
import { named } from './naming.js';
import { takeStamp } from './stamp.js';

/** Enough for any bird, so that shots stay in sequence whatever order they are named in. */
export const reserveSeqs = async ({ deviceKey, disk }) => {
  const ends = disk.list().map(({ firstSeq = 1, seqCount = 0 }) => firstSeq + seqCount - 1);
  const seqCount = LIMITS.categories;
  return { seqCount, firstSeq: await deviceKey.takeSeqs(seqCount, Math.max(0, ...ends)) };
};

const unnamed = ({ userId, device }, race) => ({
  id: uuid(),
  userId,
  raceId: race.id,
  raceName: race.name,
  platform: device.platform,
  deviceModel: device.model,
  birdId: null,
  ring: null,
  loft: race.birds[0].loft,
  key: null,
  changeTo: null,
  before: null,
  reported: null,
  submitted: false,
  photoSent: false,
  photoRefusal: null,
  acknowledgedAt: null,
  records: [],
});

/**
 * Takes the photo, and gives the capture once photo, stamp and seqs are on disk. `bird` may be left
 * out, and presses may overlap. If it fails after the exposure, the error has the `ntpTime`.
 */
export const pressShutter = async (context, { race, bird, takePhoto }) => {
  const { clock, disk } = context;
  await clock.ready;
  let stamp;
  let reserving;
  const onExposure = () => {
    stamp = takeStamp(context, clock.heldSync());
    // In order of exposure, since a later photo may be ready first.
    reserving = reserveSeqs(context);
    reserving.catch(() => {});
  };

  try {
    const shot = await takePhoto(onExposure);
    const capture = { ...unnamed(context, race), ...stamp, ...(await reserving) };
    return await disk.add(bird ? named(capture, bird) : capture, shot);
  } catch (cause) {
    throw Object.assign(new Error(cause.message, { cause }), { ntpTime: stamp && timeOf(stamp) });
  }
};
