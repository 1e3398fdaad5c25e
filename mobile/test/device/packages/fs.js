import { createHash } from 'node:crypto';
import { basename, dirname } from 'node:path/posix';
import { Platform } from 'react-native';
import { phone } from '../phone';

export const DocumentDirectoryPath = '/app/documents';
export const CachesDirectoryPath = '/app/caches';

const isFolder = (path) =>
  [DocumentDirectoryPath, CachesDirectoryPath].includes(path) || phone.folders.has(path);

// Kept apart, so that a test can count the photos in phone.files.
const filesAt = (path) =>
  path.startsWith(`${DocumentDirectoryPath}/reserve`) ? phone.reserve : phone.files;

const need = (isThere, path) => {
  if (isThere) return;
  throw Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), {
    code: 'ENOENT',
  });
};

const bytesAt = (path) => {
  need(phone.files.has(path), path);
  return phone.files.get(path);
};

export const exists = async (path) => phone.files.has(path) || isFolder(path);

export const mkdir = async (path) => {
  phone.folders.add(path);
};

export const readFile = async (path) => {
  need(path === '/proc/sys/kernel/random/boot_id' && !phone.bootIdHidden, path);
  return `${phone.bootId}\n`;
};

export const readdir = async (folder) => {
  need(isFolder(folder), folder);
  return [...filesAt(folder).keys()]
    .filter((path) => dirname(path) === folder)
    .map((path) => basename(path));
};

export const hash = async (path, algorithm) => {
  await phone.intercept('hash', path);
  return createHash(algorithm).update(bytesAt(path)).digest('hex');
};

export const moveFile = async (from, to) => {
  await phone.intercept('moveFile', to);
  need(isFolder(dirname(to)), to);
  if (Platform.OS === 'ios' && phone.files.has(to)) throw new Error(`${to} already exists.`);
  phone.files.set(to, bytesAt(from));
  phone.files.delete(from);
};

export const writeFile = async (path, content, encoding) => {
  const bytes = Buffer.from(content, encoding);
  await phone.beforeWrite('writeFile', path, bytes.length);
  need(isFolder(dirname(path)), path);
  filesAt(path).set(path, bytes);
};

export const unlink = async (path) => {
  await phone.intercept('unlink', path);
  need(filesAt(path).delete(path), path);
};

export const getFSInfo = async () => ({ totalSpace: 64e9, freeSpace: phone.freeBytes() });
