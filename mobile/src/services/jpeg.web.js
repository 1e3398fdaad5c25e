// Inlined, since a worker that had to be fetched could not start with no signal.
import JpegWorker from './jpegWorker.web?worker&inline';

/** Gives the bytes, and uses the bitmap up. Encoding takes long enough to freeze the screen. */
export const bitmapToJpeg = (bitmap, { longestSide = 1600, quality = 0.8 } = {}) => {
  const worker = new JpegWorker();
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(new Uint8Array(data));
    worker.onerror = () => reject(new Error('The browser could not make the picture.'));
    worker.postMessage({ bitmap, longestSide, quality }, [bitmap]);
  }).finally(() => worker.terminate());
};
