// Inlined, since a worker that had to be fetched could not start with no signal.
import JpegWorker from './jpegWorker.web?worker&inline';

// Kept, because starting a worker would be a good part of the wait at each shutter press.
let idle = null;

/** Gives the bytes, and uses the bitmap up. Encoding takes long enough to freeze the screen. */
export const bitmapToJpeg = (bitmap, { longestSide = 1600, quality = 0.8 } = {}) => {
  const worker = idle ?? new JpegWorker();
  idle = null;
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => {
      idle?.terminate();
      idle = worker;
      resolve(new Uint8Array(data));
    };
    worker.onerror = () => {
      worker.terminate();
      reject(new Error('The browser could not make the picture.'));
    };
    worker.postMessage({ bitmap, longestSide, quality }, [bitmap]);
  });
};
