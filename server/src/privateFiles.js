import { chmod, stat } from 'node:fs/promises';

const OWNER_ONLY = 0o700;

/** Takes away what group and others may do with those of `paths` that exist. */
export const makePrivate = async (paths, logger) => {
  for (const path of paths) {
    try {
      const { mode } = await stat(path);
      if (mode & 0o077) await chmod(path, mode & OWNER_ONLY);
    } catch (err) {
      // Some disks keep no permissions, and a race must not stop for that.
      if (err.code !== 'ENOENT') logger.warn({ err }, `Other users may be able to read ${path}`);
    }
  }
};
