import { v4 as uuid } from 'uuid';
import { takeStamp } from './stamp.js';

/**
 * Takes the photo, and gives the capture once photo, stamp and seqs are on disk. One press clocks
 * every entry of the bird.
 */
export const pressShutter = async (context, { race, bird, takePhoto }) => {
  const { userId, device, clock, deviceKey, disk } = context;
  await clock.ready;
  let stamp;
  const shot = await takePhoto(() => {
    stamp = takeStamp(context, clock.heldSync());
  });

  const seqsHeld = disk.list().flatMap(({ records }) => records.map(({ seq }) => seq));
  const firstSeq = await deviceKey.takeSeqs(bird.entries.length, Math.max(0, ...seqsHeld));
  const capture = {
    id: uuid(),
    userId,
    raceId: race.id,
    raceName: race.name,
    birdId: bird.id,
    ring: bird.ring,
    loft: bird.loft,
    platform: device.platform,
    deviceModel: device.model,
    ...stamp,
    submitted: false,
    key: null,
    photoSent: false,
    photoRefusal: null,
    records: bird.entries.map(({ id, categoryName }, index) => ({
      arrivalId: uuid(),
      entryId: id,
      categoryName,
      seq: firstSeq + index,
      record: null,
      signature: null,
      sent: false,
      refusal: null,
    })),
  };
  return disk.add(capture, shot);
};
