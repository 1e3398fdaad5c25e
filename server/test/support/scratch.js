import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const newFolder = () => mkdtemp(join(tmpdir(), 'pigeon-race-test-'));

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** A folder that goes when the test `t` ends. */
export const scratchFolder = async (t) => {
  const folder = await newFolder();
  t.after(() => removeFolder(folder));
  return folder;
};
