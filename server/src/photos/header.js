// Reads a photo's kind and size as its bytes go by, for a small part of what opening it with an
// image library costs. No decoder sees an upload until someone looks at it.

const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const JPEG_START = Buffer.from('ffd8ff', 'hex');
const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const JPEG_FRAME_BYTES = 9;

/** Enough to tell the kind, and a PNG's size. */
export const START_BYTES = PNG_START.length + 8;

const startsWith = (bytes, start) => start.equals(bytes.subarray(0, start.length));

export const imageTypeOf = (bytes) =>
  (startsWith(bytes, JPEG_START) && 'image/jpeg') || (startsWith(bytes, PNG_START) && 'image/png');

// C4, C8 and CC are in the range of the frame markers, but are tables.
const isFrame = (marker) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/** Steps over JPEG segments from `at`. Gives { pixels }, or { at } if it needs more bytes. */
const findFrame = (bytes, at) => {
  while (at + JPEG_FRAME_BYTES <= bytes.length) {
    const marker = bytes[at + 1];
    // Decoders skip padding between segments, so cameras that write some must pass here too.
    if (bytes[at] !== MARKER || marker === MARKER || marker === 0) at += 1;
    else if (isFrame(marker)) {
      return { pixels: bytes.readUInt16BE(at + 5) * bytes.readUInt16BE(at + 7) };
    } else if (marker === START_OF_SCAN) return { pixels: 0 };
    else at += 2 + bytes.readUInt16BE(at + 2);
  }
  return { at };
};

/** Feed it every chunk. It gives the photo's pixels once it knows them, and 0 if it is no photo. */
export const createPixelCounter = () => {
  let held = Buffer.alloc(0);
  let found = {};
  return (chunk) => {
    if (found.pixels !== undefined) return found.pixels;
    held = held.length > 0 ? Buffer.concat([held, chunk]) : chunk;
    if (found.at === undefined) {
      if (held.length < START_BYTES) return undefined;
      const type = imageTypeOf(held);
      if (type !== 'image/jpeg') {
        found = { pixels: type ? held.readUInt32BE(16) * held.readUInt32BE(20) : 0 };
        return found.pixels;
      }
    }
    found = findFrame(held, found.at ?? 2);
    const passed = Math.min(found.at ?? Infinity, held.length);
    held = Buffer.from(held.subarray(passed));
    found.at -= passed;
    return found.pixels;
  };
};
