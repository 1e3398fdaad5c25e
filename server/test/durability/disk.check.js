import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { clientOf, createClub, ok, signUp } from '../support/api.js';
import { newPhoto, resultsPath } from '../support/arrivals.js';
import { clockEntry } from '../support/crowd.js';
import { newFolder, removeFolder } from '../support/scratch.js';
import { startCommand } from '../support/command.js';
import {
  assertNothingLost,
  killUnderLoad,
  prepareLoad,
  sendAndApprove,
} from '../support/underLoad.js';

// These mount small ext4 images, so they need Linux and root.

const run = (command, ...args) => promisify(execFile)(command, args);

/** Gives `work` a way to make and mount images, and unmounts and deletes them afterwards. */
const withDisks = async (work) => {
  const folder = await newFolder();
  const mounted = [];
  const mount = async (name, makeImage) => {
    const [image, root] = [join(folder, `${name}.img`), join(folder, name)];
    await makeImage(image);
    await mkdir(root);
    // No timed commit, so that only an fsync takes anything to the image.
    await run('mount', '-o', 'loop,commit=600,noinit_itable', image, root);
    mounted.push(root);
    return { image, root, settings: { DATA_DIR: join(root, 'data') } };
  };
  try {
    await work({
      blank: (size) => mount('disk', (image) => run('mkfs.ext4', '-q', '-m', '0', image, size)),
      copyOf: (disk) => mount('copy', (image) => run('cp', '--sparse=always', disk.image, image)),
    });
  } finally {
    for (const root of mounted) await run('umount', root);
    await removeFolder(folder);
  }
};

for (const count of [15, 120, 300, 700]) {
  test(`a power cut after ${count} arrivals loses nothing that was acknowledged`, () =>
    withDisks(async ({ blank, copyOf }) => {
      const disk = await blank('256M');
      const load = await prepareLoad(disk.settings, count + 100);
      await killUnderLoad(disk.settings, load, count);
      await writeFile(join(disk.root, 'unsynced'), 'Only in memory');

      // The image holds what reached the disk, and none of what the kernel still has in memory.
      const afterCut = await copyOf(disk);
      assert.ok(!existsSync(join(afterCut.root, 'unsynced')), 'The cut must lose unsynced data');
      await assertNothingLost(afterCut.settings, load);
    }));
}

for (const spareKb of [0, 100, 700, 3000]) {
  test(`a disk that fills with ${spareKb} KB to go gives errors that a retry gets past`, () =>
    withDisks(async ({ blank }) => {
      const { root, settings } = await blank('64M');
      const load = await prepareLoad(settings, 60);
      const server = await startCommand('serve', { ...settings, DISK_RESERVE_MB: '0' });
      const send = (entry) => sendAndApprove(server, load, entry);
      try {
        const { bavail, bsize } = await statfs(root);
        const filler = join(root, 'filler');
        await run('fallocate', '-l', String(bavail * bsize - (spareKb + 4) * 1024), filler);

        const replies = await Promise.all(load.race.entries.map(send));
        const refused = load.race.entries.filter((_, index) => replies[index]);
        assert.ok(refused.length > 0);
        for (const { status, headers } of replies.filter(Boolean)) {
          assert.deepEqual([status, headers.has('retry-after')], [503, true]);
        }
        await ok(clientOf(server, load.club.admin.token).get(resultsPath(load.race)));

        await rm(filler);
        for (const entry of refused) assert.equal(await send(entry), null);
      } finally {
        await server.stop('SIGKILL');
      }
      assert.equal(load.acknowledged.size, 60);
      await assertNothingLost(settings, load);
    }));
}

test('photos stop at the reserve, and records and sign-ups still fit', () =>
  withDisks(async ({ blank }) => {
    const { root, settings } = await blank('128M');
    const load = await prepareLoad(settings, 200);
    const server = await startCommand('serve', settings);
    const health = () => clientOf(server).get('/health');
    try {
      const upload = async (entry) => {
        const owner = clientOf(server, entry.owner.token);
        const photo = newPhoto(entry.photoBytes);
        const { id, ...signed } = clockEntry(entry, { photo });
        await ok(owner.post('/arrivals', signed));
        return (await owner.put(`/arrivals/${id}/photo`, photo)).status;
      };
      const [large, middling, small] = [[0, 15], [15, 55], [55]].map((range) =>
        load.race.entries.slice(...range),
      );
      await Promise.all(large.map((entry) => upload({ ...entry, photoBytes: 10 * 2 ** 20 })));
      for (const entry of middling) await upload({ ...entry, photoBytes: 3 * 2 ** 20 });
      let status;
      for (const entry of small) status = await upload({ ...entry, photoBytes: 40_000 });
      assert.equal(status, 503);
      await createClub(await signUp(server));
      const { ok: isWell, disk } = await ok(health());
      assert.deepEqual([isWell, disk.takingPhotos, disk.takingRecords], [false, false, true]);

      const { bavail, bsize } = await statfs(root);
      await run('fallocate', '-l', String(bavail * bsize - 8192), join(root, 'filler'));
      assert.equal((await health()).status, 503);
    } finally {
      await server.stop('SIGKILL');
    }
  }));
