// Only what a phone has and this old, bare VM lacks. Anything more would hide a missing polyfill.
import { fromByteArray, toByteArray } from 'base64-js';

global.performance = { now: Date.now };
global.queueMicrotask = (task) => Promise.resolve().then(task);

global.atob = (base64) =>
  Array.from(toByteArray(base64), (byte) => String.fromCharCode(byte)).join('');

global.TextEncoder = class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
};

const randomBytes = (length) => Uint8Array.from({ length }, () => Math.random() * 256);

export const TurboModuleRegistry = {
  getEnforcing: () => ({ getRandomBase64: (length) => fromByteArray(randomBytes(length)) }),
};
