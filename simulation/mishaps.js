import { HOUR, MINUTE, SECOND } from '#rules';
import { launchApp, putToSleep } from './world/app.js';
import { createPhone } from './world/phone.js';
import { captureIdOf, isCaptureKey, isCopy } from './world/writes.js';

/** Sets one of the phone's switches for a while. */
const spellOf = (name, value, longestMs, after) => async (world, phone) => {
  const usual = WELL[name];
  phone[name] = value;
  await world.time.sleep(world.random.span(2 * SECOND, longestMs));
  if (phone[name] !== value) return;
  phone[name] = usual;
  after?.(world, phone);
};

export const WELL = {
  link: 'up',
  gps: 'good',
  diskFull: false,
  readsFail: false,
  keychainLocked: false,
  writesUntilKill: Infinity,
};

// The system does not always report that the link is back.
const reconnect = ({ random }, phone) => phone.awake && random.chance(0.6) && phone.app?.wake();

/** One of the presses whose capture is still on this phone, if there is any. */
const harm = (how) => (world, phone) => {
  const stored = [...phone.photos.keys()].flatMap((name) => {
    const press = world.presses.find(({ captureId }) => captureId && name.includes(captureId));
    return press ? [{ press, name }] : [];
  });
  const victim = world.random.pick(stored);
  if (victim) how(phone, victim);
};

const MISHAPS = {
  offline: spellOf('link', 'down', 6 * HOUR, reconnect),
  'flaky link': spellOf('link', 'flaky', 3 * HOUR),
  hotspot: spellOf('link', 'portal', HOUR, reconnect),
  'full disk': spellOf('diskFull', true, 10 * MINUTE),
  'failing reads': spellOf('readsFail', true, 10 * MINUTE),
  'locked keychain': spellOf('keychainLocked', true, 3 * HOUR),
  'no GPS': spellOf('gps', 'none', 20 * MINUTE),
  'rough GPS': spellOf('gps', 'rough', 20 * MINUTE),
  'away from loft': spellOf('gps', 'far', 20 * MINUTE),
  'mock GPS': spellOf('gps', 'mock', 5 * MINUTE),

  'killed between writes': ({ random }, phone) => {
    phone.writesUntilKill = random.between(0, 9);
  },
  killed: (world, phone) => phone.app?.kill(),
  sleep: putToSleep,
  reboot: ({ time }, phone) => {
    phone.app?.kill();
    Object.assign(phone, { counterStart: time.now(), sleptAt: time.now(), spell: phone.spell + 1 });
  },
  'background wake-up': (world, phone) => {
    putToSleep(world, phone);
    if (phone.app?.alive) phone.app.wake();
    else launchApp(world, phone);
  },
  'changed clock': ({ random }, phone) => {
    phone.wallErrorMs += random.pick([-1, -1, 1]) * random.span(5 * SECOND, 40 * HOUR);
  },
  401: async (world, phone) => {
    const token = phone.session?.token;
    const headers = { Authorization: `Bearer ${token}` };
    if (token)
      await world.serve({ method: 'delete', url: '/api/sessions/current', headers }, phone);
  },

  'lost photo file': harm((phone, { press, name }) => {
    press.photoHarmed = true;
    phone.photos.delete(name);
  }),
  'spoilt photo file': harm((phone, { press, name }) => {
    press.photoHarmed = true;
    phone.photos.set(name, Buffer.concat([phone.photos.get(name), Buffer.from('spoilt')]));
  }),
  'spoilt outbox item': harm((phone, { press }) => {
    const key = [...phone.storage.keys()].find((it) => it.endsWith(press.captureId));
    if (!key) return;
    press.itemHarmed = true;
    phone.storage.set(key, phone.storage.get(key).slice(0, 40));
  }),
  'unreadable cache': ({ time }, phone) => {
    phone.app?.kill();
    phone.storage.set('sync', '\u0000{');
    Object.assign(phone, { cachedRaces: null, lastDiskTroubleAt: time.now() });
  },
  'restored without its keychain': (world, phone) => {
    phone.app?.kill();
    phone.secrets.clear();
  },
  // Only an outbox with nothing but copies can be reinstalled unharmed. The keychain outlives it.
  reinstall: ({ time }, phone) => {
    const keys = [...phone.storage.keys()].filter(isCaptureKey);
    if (!keys.every((key) => isCopy(phone.storage.get(key)))) return;
    phone.app?.kill();
    keys.forEach((key) => phone.droppedCopies.add(captureIdOf(key)));
    phone.photos.clear();
    phone.storage.clear();
    Object.assign(phone, { cachedRaces: null, lastDiskTroubleAt: time.now() });
  },
  // The old one lies in a drawer, with whatever it had not sent, until the evening.
  'replaced phone': (world, phone, household) => {
    phone.app?.kill();
    household.phone = Object.assign(createPhone(world), { loft: phone.loft });
    world.phones.push(household.phone);
  },
};

const MISHAP_NAMES = Object.keys(MISHAPS);

const COMMON = ['offline', 'flaky link', 'killed between writes', 'sleep', 'changed clock'];

/** Most strike within seconds or minutes of a bird, where they do the most harm. */
export const planMishaps = (world, household) => {
  const { time, random } = world;
  const strikeAt = (at, name) =>
    time.later(at - time.now(), () => {
      if (world.healed) return;
      world.count(name);
      Promise.resolve(MISHAPS[name](world, household.phone, household)).catch(world.fail);
    });

  for (const { at } of household.landings) {
    if (random.chance(0.3)) strikeAt(at - SECOND, random.pick(['offline', 'flaky link']));
    for (let left = random.between(0, 4); left > 0; left -= 1) {
      const offsetMs = random.pick([-1, 1, 1]) * random.span(200, 15 * MINUTE);
      strikeAt(at + offsetMs, random.pick(random.chance(0.35) ? COMMON : MISHAP_NAMES));
    }
  }
};
