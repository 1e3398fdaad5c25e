import { statfs } from 'node:fs/promises';
import { SECOND } from '#rules';
import { diskAtReserve } from './refusals.js';

export const MB = 2 ** 20;
const USUAL_RESERVE_MB = 1024;
const SHARE_OF_SMALL_DISK = 0.25;

/** Gives { freeMb, sizeMb } for the disk that holds `folder`. */
export const measureDisk = async (folder) => {
  const { bavail, blocks, bsize } = await statfs(folder);
  return { freeMb: (bavail * bsize) / MB, sizeMb: (blocks * bsize) / MB };
};

/** The space that photos leave free, so that records always fit. */
export const createReserve = (folder, chosenMb) => {
  let [spareBytes, measuredAt] = [0, -Infinity];

  const status = async () => {
    const { freeMb, sizeMb } = await measureDisk(folder);
    const reserveMb = chosenMb ?? Math.min(USUAL_RESERVE_MB, sizeMb * SHARE_OF_SMALL_DISK);
    [spareBytes, measuredAt] = [(freeMb - reserveMb) * MB, performance.now()];
    return { freeMb: Math.floor(freeMb), reserveMb: Math.floor(reserveMb) };
  };

  /** Between measurements it counts down, so that a burst of uploads cannot outrun it. */
  const take = async (bytes) => {
    if (bytes > spareBytes || performance.now() - measuredAt > SECOND) await status();
    if (bytes > spareBytes) throw diskAtReserve();
    spareBytes -= bytes;
  };

  return { status, take };
};
