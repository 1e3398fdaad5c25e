import { v4 as uuid } from 'uuid';
import { takeTurns } from '../utils/turns';
import { freeBytes, listFillers, removeFiller, writeFiller } from './space';

// Room for arrivals, held as filler files. They are given back one at a time, because other apps
// take whatever is free.

const PIECE_BYTES = 2_000_000;
const PIECES = 10;
const LOW_BYTES = 2 * PIECE_BYTES;
// Well above the low mark, so that what was just given back is not taken again.
const SPARE_BYTES = 3 * LOW_BYTES;
const RETRIES = 2;

const FULL_DISK = /ENOSPC|quota|(disk|storage) is full|(no|out of|enough) space/i;

export const isDiskFull = (error) => FULL_DISK.test(`${error?.name} ${error?.message}`);

const inTurn = takeTurns();

const freePiece = async () => {
  const [name] = await listFillers();
  if (name) await removeFiller(name);
  return Boolean(name);
};

const addPiece = async () => {
  const name = uuid();
  await writeFiller(name, PIECE_BYTES).catch(async (error) => {
    await removeFiller(name);
    throw error;
  });
};

const balance = async () => {
  if ((await freeBytes()) < LOW_BYTES) return freePiece();
  let held = (await listFillers()).length;
  while (held++ < PIECES && (await freeBytes()) > SPARE_BYTES) await addPiece();
};

/** Sets room aside while there is some, and gives a piece back when there is not. Never rejects. */
export const holdReserve = () => inTurn(balance).catch(() => {});

/** Runs `write`, and again with a piece of the reserve given back if it failed for want of room. */
export const withRoom = async (write, mayLackRoom = isDiskFull) => {
  for (let retries = RETRIES; ; retries -= 1) {
    try {
      return await write();
    } catch (error) {
      const freed = retries > 0 && mayLackRoom(error) && (await inTurn(freePiece).catch(() => {}));
      if (!freed) throw error;
    }
  }
};
