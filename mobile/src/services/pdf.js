import { toByteArray } from 'base64-js';

export const loadPdfKit = async () => {
  // As it loads, fontkit asks for text encodings that Hermes does not know.
  global.TextDecoder = require('@exodus/bytes/encoding-lite.js').TextDecoder;
  return require('./pdfKit');
};

export const readFontFile = async (base64) => toByteArray(base64);

/** A phone finds the letters that a font lacks among its own. */
export const printFontFamily = (family) => family;
