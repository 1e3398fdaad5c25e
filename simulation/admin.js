import { MINUTE } from '#rules';
import { at, ok } from '../server/test/support/api.js';
import { resultsPath, reviewer } from '../server/test/support/arrivals.js';
import { createCorrections } from './corrections.js';

// A seed fixes these, as it does not fix the server's ids.
const inFixedOrder = (a, b) =>
  a.receivedAt - b.receivedAt ||
  a.ntpTime - b.ntpTime ||
  `${a.ring} ${a.categoryName}`.localeCompare(`${b.ring} ${b.categoryName}`);

/** The race secretary, who also tries what makes no sense just then. */
export const createAdmin = (world, client, race) => {
  const { time, random } = world;
  const review = reviewer(client, race);
  const can = createCorrections(world, client, race, review);
  const someCards = async (share, state) =>
    (await review.cards(state)).sort(inFixedOrder).filter(() => random.chance(share));

  const decide = async (card) => {
    const { id, status, photoKey, byHand } = card;
    if (status === 'approved' || random.chance(0.9)) {
      const withoutPhoto = !photoKey && !byHand;
      const approving = review.approve(card, { withoutPhoto });
      const { refused } = await can.deed('approve', approving, { id, withoutPhoto });
      if (!refused || status === 'approved') return;
    }
    await can.deed('reject', review.reject(card), { id });
  };

  const reviewQueue = async (share) => {
    for (const card of await someCards(share)) await decide(card);
  };

  /** By the fancier's report or the photo, and now and then by mistake. */
  const creditOne = async () => {
    const cards = await someCards(1, random.pick(['waiting', 'waiting', 'decided']));
    const birdIn = ({ claimedBird, photoKey, birdId }) =>
      claimedBird?.birdId ?? world.presses.find((it) => it.sha256 === photoKey)?.birdId ?? birdId;
    const misnamed = cards.find((card) => birdIn(card) !== card.birdId);
    if (misnamed) return can.credit(misnamed, birdIn(misnamed));
    const card = random.chance(0.4) && random.pick(cards.filter(({ byHand }) => !byHand));
    if (!card) return null;
    const { birdIds } = world.fanciers.find(({ id }) => id === card.userId);
    return can.credit(card, random.pick(birdIds));
  };

  const settle = async () => {
    await can.close();
    await reviewQueue(random.pick([0.6, 1, 1, 1]));
    await can.makeFinal();
  };

  const postpone = async (delayMs) => {
    if (random.chance(0.3)) return can.editStart(delayMs);
    await time.sleepUntil(race.startAt + 5 * MINUTE);
    await can.pause();
    await time.sleep(random.between(MINUTE, 20 * MINUTE));
    return can.postpone(delayMs);
  };

  const runRace = async ({ delayMs }) => {
    if (delayMs > 0) await postpone(delayMs);
    const between = (from, to) => random.between(at(from), at(to));
    const withUndoing = (probability, action, when, undo) => {
      const undoing = [0.85, undo, when + random.span(MINUTE, 40 * MINUTE)];
      return random.chance(probability) ? [[1, action, when], undoing] : [];
    };
    const plan = [
      ...withUndoing(0.6, can.pause, between('07:50', '09:00'), can.resume),
      ...withUndoing(0.1, can.close, between('08:10', '09:30'), can.reopen),
      ...withUndoing(0.12, can.cancel, between('06:45', '10:00'), can.reopen),
      ...withUndoing(0.15, settle, between('08:30', '10:30'), can.reopen),
      [0.2, can.close, between('08:40', '10:30')],
      [0.5, can.correctTimes, between('07:40', '12:00')],
      [0.25, can.moveLiberation, between('07:00', '11:00')],
      [0.25, can.correctLoft, between('07:00', '11:00')],
      [0.25, can.enterByHand, between('08:10', '11:00')],
      [0.4, creditOne, between('08:20', '09:30')],
      [0.2, creditOne, between('08:30', '10:30')],
      [0.6, () => reviewQueue(0.6), between('08:10', '10:00')],
    ].filter(([probability]) => random.chance(probability));
    for (const [, action, when] of plan.sort((a, b) => a[2] - b[2])) {
      await time.sleepUntil(when);
      await action();
    }
  };

  /** Once the phones have sent all. A few races stay called off, or final without those. */
  const finishRace = async () => {
    const { finalAt, cancelledAt } = await can.readRace();
    if ((finalAt || cancelledAt) && random.chance(0.5)) await can.reopen();
    if (random.chance(0.25)) await creditOne();
    await (random.chance(0.2) ? settle() : reviewQueue(1));
    if (random.chance(0.04)) await can.cancel();
  };

  const readResults = (category) => ok(client.get(resultsPath(race, category)));

  return { runRace, finishRace, readResults };
};
