import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// Not in the caches, which a full phone would empty for some other app.
const FILLERS = `${DocumentDirectoryPath}/reserve`;

export const freeBytes = async () => (await getFSInfo()).freeSpace;

export const listFillers = async () => ((await exists(FILLERS)) ? readdir(FILLERS) : []);
export const removeFiller = (name) => unlink(`${FILLERS}/${name}`);

export const writeFiller = async (name, bytes) => {
  await mkdir(FILLERS, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(`${FILLERS}/${name}`, 'AAAA'.repeat(bytes / 3), 'base64');
};
