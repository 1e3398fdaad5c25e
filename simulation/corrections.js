import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '#rules';
import { at, ok } from '../server/test/support/api.js';
import { somewhere } from './world/places.js';

const reason = 'Sample reason';

const correctedNights = (random, nights) => {
  if (random.chance(0.2)) return [];
  const shifted = ({ from, to }) => ({
    from: from + random.between(-30, 30) * MINUTE,
    to: to + random.between(-30, 30) * MINUTE,
  });
  const dusk = random.between(at('08:30'), at('09:15'));
  return nights.length > 0 ? nights.map(shifted) : [{ from: dusk, to: dusk + 9 * HOUR }];
};

const correctedTimes = ({ random, clock }, { startAt, endAt, pauses, nights }) => {
  const now = clock.now();
  const from = random.between(at('07:30'), now);
  const forgotten = { from, to: Math.min(now, from + random.span(MINUTE, 20 * MINUTE)) };
  const ended = pauses.map((pause) => ({ ...pause, to: pause.to ?? now }));
  return {
    startAt: startAt + random.pick([0, 1]) * random.between(-5, 25) * MINUTE,
    endAt: endAt + random.pick([0, 0, 1]) * random.between(-60, 90) * MINUTE,
    pauses: random.pick([[forgotten], [forgotten], ended, ended, pauses]),
    ...(random.chance(nights.length > 0 ? 0.5 : 0.1) && {
      nights: correctedNights(random, nights),
    }),
  };
};

/** All that an admin can do to a race. Each goes in the diary, as `refused` if it was. */
export const createCorrections = (world, client, race, review) => {
  const { random, clock, diary } = world;
  const path = `/races/${race.id}`;
  const readRace = () => ok(client.get(path));

  const deed = async (kind, calling, details) => {
    const refused = (await calling).status !== 200;
    world.count(`admin: ${kind}${refused ? ', refused' : ''}`);
    return diary.note(kind, { ...details, refused });
  };
  const control = (kind, route, body) => () => deed(kind, client.post(`${path}/${route}`, body));
  const putTimes = (kind, times) =>
    deed(kind, client.put(`${path}/times`, { ...times, reason }), { times });
  const movedBy = (ms) => ({ startAt: race.startAt + ms, endAt: race.endAt + ms });

  return {
    deed,
    readRace,
    pause: control('pause', 'pause'),
    resume: control('resume', 'resume'),
    close: control('close', 'close'),
    cancel: control('cancel', 'cancellation', { reason }),
    makeFinal: control('final', 'final'),
    reopen: control('reopen', 'reopening', { reason }),

    correctTimes: async () => {
      const times = correctedTimes(world, await readRace());
      const { refused } = await putTimes('times', times);
      if (times.nights && !refused) world.count('admin: times, with nights');
    },
    postpone: async (ms) =>
      putTimes('postpone', { ...movedBy(ms), pauses: (await readRace()).pauses }),
    editStart: (ms) =>
      deed('edit', client.put(path, { ...race, ...movedBy(ms) }), { times: movedBy(ms) }),

    moveLiberation: () => {
      const liberation = somewhere(random, race.liberation, random.span(100, 40_000));
      const calling = client.put(`${path}/liberation`, { liberation, reason });
      return deed('liberation', calling, { liberation });
    },

    correctLoft: () => {
      const { fanciers } = world;
      const owner = fanciers.find(({ pin, loft }) => pin !== loft) ?? random.pick(fanciers);
      const loft = somewhere(random, owner.loft, random.span(5, 400));
      const calling = client.put(`${path}/lofts/${owner.id}`, { loft, reason });
      return deed('loft', calling, { userId: owner.id, loft });
    },

    enterByHand: () => {
      const entry = random.pick(world.entries);
      const [id, ntpTime] = [randomUUID(), random.between(at('07:50'), clock.now())];
      const body = { id, ntpTime, witness: 'Sample Witness', reason };
      const calling = client.post(`/entries/${entry.id}/manual-arrival`, body);
      return deed('hand entry', calling, { id, entry, ntpTime });
    },

    /** Which arrival of a press goes to which entry is the server's choice, so that is `seen`. */
    credit: async ({ id, userId, ntpTime }, birdId) => {
      const calling = client.post(`/arrivals/${id}/credit`, { birdId, reason });
      const event = await deed('credit', calling, { id, birdId });
      if (event.refused) return;
      const cards = [...(await review.cards()), ...(await review.cards('decided'))];
      event.seen = cards.filter((it) => it.userId === userId && it.ntpTime === ntpTime);
    },
  };
};
