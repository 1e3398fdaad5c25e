import { toByteArray } from 'base64-js';

const LONGEST_SIDE = 1600;

export const drawScaled = (source, width, height, canvas = document.createElement('canvas')) => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  if (canvas.width !== size.width || canvas.height !== size.height) Object.assign(canvas, size);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
};

/** Gives bytes. Not toBlob, which waits until the browser is idle: a photo must reach the disk at once. */
export const canvasToJpeg = (canvas, quality = 0.8) => {
  const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
  return toByteArray(base64);
};
