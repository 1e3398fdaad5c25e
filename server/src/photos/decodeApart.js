import { DAMAGED_EXIT_CODE, shrinkHere } from './image.js';
import { isFaultOfPhoto } from './refusals.js';

// Shrinks one photo to standard output. The memory that this takes goes back to the system only
// when a process ends.

const [path, longestSide] = process.argv.slice(2);
try {
  process.stdout.write(await shrinkHere(path, Number(longestSide)));
} catch (error) {
  if (!isFaultOfPhoto(error)) throw error;
  process.exitCode = DAMAGED_EXIT_CODE;
}
