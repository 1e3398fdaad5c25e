import { MINUTE } from '#rules';
import { at, ok } from '../server/test/support/api.js';
import { reviewer } from '../server/test/support/arrivals.js';

const endOpenPause = (pauses, now) => pauses.map(({ from, to }) => ({ from, to: to ?? now }));

const correctedTimes = ({ random }, { startAt, endAt, pauses }, now) => {
  const from = random.between(at('07:30'), now);
  const forgotten = { from, to: Math.min(now, from + random.span(MINUTE, 20 * MINUTE)) };
  return {
    startAt: startAt + random.pick([0, 1]) * random.between(-5, 25) * MINUTE,
    endAt: endAt + random.pick([0, 0, 1]) * random.between(-60, 90) * MINUTE,
    pauses: random.chance(0.4) ? [forgotten] : endOpenPause(pauses, now),
  };
};

/** The race secretary. `facts` and `verdicts` are their own notes, from which the oracle works. */
export const createAdmin = (world, client, race) => {
  const { time, random } = world;
  const path = `/races/${race.id}`;
  const review = reviewer(client, race);
  const facts = { startAt: race.startAt, endAt: race.endAt, closedAt: null, pauses: [] };
  const verdicts = new Map();

  // The server refuses what makes no sense just then, such as resuming a race that is not paused.
  const control = async (name, calling, changes) => {
    if ((await calling).status !== 200) return;
    Object.assign(facts, changes);
    world.count(name);
  };

  const ACTIONS = {
    pause: (now) =>
      control('pause', client.post(`${path}/pause`), {
        pauses: [...facts.pauses, { from: now, to: null }],
      }),
    resume: (now) =>
      control('resume', client.post(`${path}/resume`), { pauses: endOpenPause(facts.pauses, now) }),
    close: (now) =>
      control('close', client.post(`${path}/close`), {
        closedAt: now,
        pauses: endOpenPause(facts.pauses, now),
      }),
    correct: (now) => {
      const times = correctedTimes(world, facts, now);
      return control(
        'correction',
        client.put(`${path}/times`, { ...times, reason: 'Late' }),
        times,
      );
    },
    review: () => reviewQueue(0.6),
  };

  /** In the order of receipt, which a seed fixes, as it does not fix the server's ids. */
  const reviewQueue = async (share) => {
    const placeOf = ({ id }) => world.diary.receipts.findIndex((it) => it.record.arrivalId === id);
    const cards = (await review.cards()).sort((a, b) => placeOf(a) - placeOf(b));
    for (const card of cards.filter(() => random.chance(share))) {
      const withoutPhoto = !world.diary.photos.has(
        world.diary.receipts[placeOf(card)]?.record.photoSha256,
      );
      const approving = card.status === 'approved' || random.chance(0.9);
      const { status } = await (approving
        ? review.approve(card, { withoutPhoto })
        : review.reject(card));
      if (status === 200) verdicts.set(card.id, { approved: approving, withoutPhoto });
    }
  };

  const runRace = async () => {
    const between = (from, to) => random.between(at(from), at(to));
    const pausedAt = between('07:50', '09:00');
    const plan = [
      [0.7, 'pause', pausedAt],
      [0.85, 'resume', pausedAt + random.span(MINUTE, 40 * MINUTE)],
      [0.5, 'correct', between('07:40', '12:00')],
      [0.3, 'close', between('08:40', '10:30')],
      [0.7, 'review', between('08:10', '10:00')],
    ].filter(([probability]) => random.chance(probability));
    for (const [, action, when] of plan.sort((a, b) => a[2] - b[2])) {
      await time.sleep(when - time.now());
      await ACTIONS[action](time.now());
    }
  };

  const readResults = (category) => ok(client.get(`${path}/categories/${category.id}/results`));

  return { facts, verdicts, runRace, reviewQueue, readResults };
};
