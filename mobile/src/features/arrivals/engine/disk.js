import { takeTurns } from '../../../utils/turns.js';
import { CAPTURE_VERSION, parseCapture, photoNameOf } from './capture.js';

const firstSeq = (capture) => capture.firstSeq ?? 0;

/** One user's captures. Each change is its own awaited write, and shows only once it is made. */
export const createDisk = ({ userId, storage, files, signal }, onChange) => {
  const prefix = `capture/${userId}/`;
  const held = new Map();
  const inTurn = takeTurns();
  let swept = false;

  /** Oldest first. */
  const list = () => [...held.values()].sort((a, b) => firstSeq(a) - firstSeq(b));

  const show = (capture) => {
    held.set(capture.id, capture);
    onChange(list());
  };

  const write = async (capture) => {
    await storage.setItem(prefix + capture.id, JSON.stringify(capture));
    show(capture);
    return capture;
  };

  const read = async (id) => {
    const text = await storage.getItem(prefix + id).catch(() => null);
    return parseCapture(text, id) ?? { id, userId, unreadable: true, records: [] };
  };

  // A photo's name gives its user and its key, so an unreadable capture still keeps its photo.
  const sweepPhotos = async () => {
    const wanted = new Set(list().map(photoNameOf));
    for (const name of await files.listPhotos()) {
      if (name.startsWith(userId) && !wanted.has(name)) await files.removePhoto(name);
    }
    swept = true;
  };

  /** Reads whatever is stored and not yet read, so a read that failed once is tried again. */
  const load = () =>
    inTurn(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const unread = keys
        .map((key) => key.slice(prefix.length))
        .filter((id) => !held.has(id) || held.get(id).unreadable);
      (await Promise.all(unread.map(read))).forEach((capture) => held.set(capture.id, capture));
      onChange(list());
      if (!swept) await sweepPhotos().catch(() => {});
    });

  /** The photo goes first, so that no stored capture was ever without one. */
  const add = (capture, shot) =>
    inTurn(async () => {
      const name = photoNameOf(capture);
      await files.keepPhoto(shot, name);
      const photoSha256 = await files.hashPhoto(name);
      return write({ version: CAPTURE_VERSION, ...capture, photoSha256 });
    });

  // After a sign-out, the same user's next outbox may already own what is stored.
  const ifHeld = (id, task) =>
    inTurn(() => (held.has(id) && !signal.aborted ? task(held.get(id)) : null));

  const update = (id, change) => ifHeld(id, (capture) => write(change(capture)));

  /** For what the server would only say again. A full disk must not stop the outbox emptying. */
  const note = (id, change) =>
    ifHeld(id, (capture) => write(change(capture)).catch(() => show(change(capture))));

  const remove = (id) =>
    ifHeld(id, async (capture) => {
      await storage.removeItem(prefix + id);
      held.delete(id);
      onChange(list());
      // If this fails, the next launch sweeps it up.
      await files.removePhoto(photoNameOf(capture)).catch(() => {});
    });

  return { list, find: (id) => held.get(id), load, add, update, note, remove };
};
