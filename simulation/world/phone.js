import { createHash } from 'node:crypto';
import { HOUR, SECOND } from '#rules';
import { captureIdOf, stepOfWrite } from './writes.js';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A handset: what outlives the app, and the truth about its clocks. */
export const createPhone = ({ time, random }) => {
  const phone = {
    platform: random.pick(['android', 'ios']),
    model: 'Simulated phone',
    storage: new Map(),
    secrets: new Map(),
    photos: new Map(),
    session: null,
    cachedRaces: null,
    users: new Set(),
    app: null,

    link: 'up',
    gps: 'good',
    awake: true,
    diskFull: false,
    readsFail: false,
    keychainLocked: false,
    writesUntilKill: Infinity,
    lastDiskTroubleAt: -Infinity,

    wallErrorMs: random.between(-90_000, 90_000),
    counterStart: time.now() - HOUR,
    spell: 1,
    syncs: [],
    fixes: [],
    gpsStops: [],
    // The captures that went with a reinstall, or for want of room.
    droppedCopies: new Set(),

    // A spell is a stretch through which the counter provably ran: a boot on Android, and on iOS
    // one stay in the foreground.
    spellNow: () => (phone.platform === 'ios' && !phone.awake ? null : phone.spell),
    instant: () => ({
      at: time.now(),
      wallTime: time.now() + phone.wallErrorMs,
      counterMs: time.now() - phone.counterStart,
      spell: phone.spellNow(),
    }),
    readClock: () => {
      const { wallTime, counterMs, spell } = phone.instant();
      return { wallTime, counterMs, counterId: spell && `spell ${spell}` };
    },
  };
  return phone;
};

const NEVER = new Promise(() => {});

/** Storage, keychain and files as one run of the app sees them. After a kill, nothing answers. */
export const disksOf = ({ time, random, count }, phone, app) => {
  let seenFullAt = -Infinity;

  const operation = async (run, fault) => {
    await time.sleep(random.span(1, 40));
    if (!app.alive) return NEVER;
    const message = fault?.();
    if (!message) return run();
    phone.lastDiskTroubleAt = time.now();
    throw new Error(message);
  };

  const change = (step, run, fault) =>
    operation(() => {
      phone.writesUntilKill -= 1;
      if (phone.writesUntilKill >= 0) return void run();
      count(`killed writing: ${step}`);
      if (random.chance(0.5)) run();
      phone.writesUntilKill = Infinity;
      app.kill();
      return NEVER;
    }, fault);

  const full = () => phone.diskFull && 'ENOSPC: no space left on device';
  const unreadable = () => phone.readsFail && random.chance(0.5) && 'disk I/O error';
  const locked = () => phone.keychainLocked && 'The keychain is locked';
  const { storage, secrets, photos } = phone;

  const freeBytes = () => {
    if (!phone.diskFull) return 8e9;
    seenFullAt = time.now();
    return 0;
  };

  const remove = (key) => {
    if (time.now() - seenFullAt < SECOND) phone.droppedCopies.add(captureIdOf(key));
    storage.delete(key);
  };

  return {
    storage: {
      getItem: (key) => operation(() => storage.get(key) ?? null, unreadable),
      getAllKeys: () => operation(() => [...storage.keys()], unreadable),
      setItem: (key, value) =>
        change(stepOfWrite(key, storage.get(key), value), () => storage.set(key, value), full),
      removeItem: (key) => change('removal', () => remove(key)),
    },
    keychain: {
      readSecret: (name) => operation(() => secrets.get(name) ?? null, locked),
      writeSecret: (name, value) => change('key or sync', () => secrets.set(name, value), locked),
    },
    files: {
      keepPhoto: (bytes, name) => change('photo', () => photos.set(name, bytes), full),
      removePhoto: (name) => change('removal', () => photos.delete(name)),
      hashPhoto: (name) => operation(() => sha256(photos.get(name))),
      hasPhoto: (name) => operation(() => photos.has(name)),
      listPhotos: () => operation(() => [...photos.keys()]),
      freeBytes: () => operation(freeBytes),
      photoUri: (name) => operation(() => name),
    },
  };
};
