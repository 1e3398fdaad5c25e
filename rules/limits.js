/** The sizes past which input is refused. A value exactly on a limit passes. */
export const LIMITS = {
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  jsonBytes: 256 * 1024,
  recordChars: 4096,
  categories: 20,
  ladderPlaces: 1000,
  pauses: 100,
  nights: 100,
  sealChars: 20,
  attemptsPerEntry: 20,
  activeEntries: 10_000,
  birdsPerLoft: 5000,
  pageSize: 500,
  nameChars: 100,
  reasonChars: 300,
  messageChars: 500,
};
