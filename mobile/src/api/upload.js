import { photoForm } from '../services/upload';
import { later } from '../utils/later';
import { api } from './index';
import { createUploader } from './uploader';

/**
 * `uploadPhoto(method, path, uri, { onProgress, signal, asUser })` gives the reply's body. However
 * long it takes, it times out only when it stalls. `onProgress` is given a share from 0 to 1.
 */
export const uploadPhoto = createUploader({ api, photoForm, later });
