import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { withRoom } from './reserve';

export { freeBytes } from './space';

// Callers keep names, never paths, because the iOS container moves with each update.
const PHOTOS = `${DocumentDirectoryPath}/arrivals`;
const photoPath = (name) => `${PHOTOS}/${name}`;

/** The camera's own folder can be purged. Moving leaves the bytes as they were taken. */
export const keepPhoto = (shot, name) =>
  withRoom(async () => {
    await mkdir(PHOTOS, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(shot.filePath, photoPath(name));
  });

export const hashPhoto = (name) => hash(photoPath(name), 'sha256');
export const hasPhoto = (name) => exists(photoPath(name));
export const photoUri = async (name) => `file://${photoPath(name)}`;
export const listPhotos = async () => ((await exists(PHOTOS)) ? readdir(PHOTOS) : []);

export const removePhoto = (name) =>
  unlink(photoPath(name)).catch(async (error) => {
    if (await hasPhoto(name)) throw error;
  });

/** Android shares only from the cache folder. */
export const writeDocument = async (name, bytes) => {
  const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
  await writeFile(path, fromByteArray(bytes), 'base64');
  return `file://${path}`;
};
