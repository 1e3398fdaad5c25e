import { SECOND } from '@pigeon-race/rules';
import { ApiError } from './ApiError.js';

const STALL_MS = 30 * SECOND;

// Progress counts bytes handed to the system, which may hold this many before any is on the air.
const BUFFERED_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 2;

const patienceMs = (loaded) => STALL_MS + Math.min(loaded, BUFFERED_BYTES) / SLOWEST_BYTES_PER_MS;

export const createUploader =
  ({ api, photoForm, later }) =>
  async (method, url, uri, { onProgress, signal, asUser } = {}) => {
    const request = new AbortController();
    const abort = () => request.abort();
    let cancelStall = later(STALL_MS, abort);
    let ended = false;
    const onUploadProgress = ({ loaded, total }) => {
      if (ended) return;
      cancelStall();
      cancelStall = later(patienceMs(loaded), abort);
      if (total) onProgress?.(loaded / total);
    };

    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      return await api.request({
        method,
        url,
        asUser,
        data: await photoForm(uri),
        // Otherwise axios calls a React Native form URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: request.signal,
        onUploadProgress,
      });
    } catch (error) {
      throw request.signal.aborted ? new ApiError('timeout') : error;
    } finally {
      ended = true;
      cancelStall();
      signal?.removeEventListener('abort', abort);
    }
  };
