import {
  courseOf,
  decodeRecord,
  distanceM,
  inRankOrder,
  placeInOrder,
  rankCategory,
  RecordError,
} from '#rules';
import { sha256OfFile, unlessMissing } from '../../photos/disk.js';
import { loftOf } from '../accounts/loft.js';
import { categoryOf, isByHand } from '../arrivals/judging.js';
import { readJudged } from '../arrivals/judgingService.js';
import { groupBy } from '../groupBy.js';
import { inBatches } from '../inBatches.js';
import { raceFacts } from '../raceLog/facts.js';
import { checkArrival, loggedStatus } from './arrivalChecks.js';
import { differences } from './compare.js';
import { readHistory } from './history.js';
import { arrivalsToAudit, basketingsOf, usesOfRacePhotos, wholeLog } from './queries.js';
import { replayReceipts } from './receiptChecks.js';

const MOST_POSITIONS_NAMED = 10;
const NOT_BASKETED = { basketedAt: null, basketedBy: null, sealed: 0 };

const nameOf = ({ ring, id }) => `Arrival ${id} (${ring ?? 'no entry'})`;

const readEvidence = (db, raceId) =>
  readJudged(db, raceId, async (trx, race) => ({
    race,
    history: readHistory(await wholeLog(trx, raceId)),
    arrivals: await arrivalsToAudit(trx, raceId),
    basketings: await basketingsOf(trx, raceId),
    photoUses: groupBy(await usesOfRacePhotos(trx, raceId), (use) => use.photoSha256),
  }));

const checkRace = ({ race, history }) => {
  if (history.facts) return differences(raceFacts(race), history.facts, 'the log says');
  return race.publishedAt === null ? [] : ['the log does not say that it was published'];
};

const checkBasketing = ({ basketings, history }) => {
  const stored = new Map(basketings.map((it) => [it.birdId, it]));
  return [...new Set([...stored.keys(), ...history.basketings.keys()])].flatMap((id) =>
    differences(
      stored.get(id) ?? NOT_BASKETED,
      history.basketings.get(id) ?? NOT_BASKETED,
      'the log says',
    ).map((problem) => `Bird ${id}: ${problem}`),
  );
};

/** Also gives the flights that the signed records and the log say are approved. */
const checkArrivals = ({ arrivals, history, photoUses }, facts, trustBrowsers) => {
  const receive = replayReceipts(photoUses, trustBrowsers);
  const attempts = new Map();
  const approved = [];

  const check = (arrival) => {
    const { id, entryId, entryCategoryId: categoryId } = arrival;
    if (!categoryOf(facts, { categoryId }))
      return ['its entry is missing, or is in no category that the log knows'];
    const record = !isByHand(arrival) && decodeRecord(arrival.record);
    const { flags: receiptFlags, problems } = record
      ? receive(arrival, record)
      : { flags: [], problems: [] };
    const earlierAttempts = attempts.get(entryId) ?? 0;
    attempts.set(entryId, earlierAttempts + 1);

    const [decision, move] = [history.decisions.get(id), history.moves.get(id)];
    const handEntry = history.handEntryOf(id);
    if (loggedStatus(decision) === 'approved' && !facts.cancelledAt) {
      const { ntpTime } = record || handEntry?.facts || arrival;
      approved.push({
        id,
        categoryId,
        ntpTime,
        distanceM: distanceM(facts.liberation, loftOf(arrival)),
      });
    }
    const [loftLine, pins] = [history.lofts, history.pins].map((it) => it.get(arrival.userId));
    const logged = { decision, move, handEntry, loftLine, pins };
    return [
      ...problems,
      ...checkArrival(arrival, record, { facts, earlierAttempts, receiptFlags, ...logged }),
    ];
  };

  const problems = arrivals.flatMap((arrival) => {
    try {
      return check(arrival).map((problem) => `${nameOf(arrival)}: ${problem}`);
    } catch (error) {
      if (!(error instanceof RecordError || error instanceof SyntaxError)) throw error;
      return `${nameOf(arrival)}: it cannot be read. ${error.message}`;
    }
  });
  return { problems, approved };
};

const checkDeleted = ({ arrivals, history }) => {
  const stored = new Set(arrivals.map(({ id }) => id));
  return [...history.named]
    .filter(([id]) => !stored.has(id))
    .map(([id, { ring, action }]) => `${nameOf({ id, ring })}: it was ${action}, and is gone`);
};

const positionsIn = (places) => new Map(places.map(({ id, position }) => [id, position]));

const checkPositions = (arrivals, facts, approved) =>
  facts.categories.flatMap((category) => {
    const inCategory = (arrival) => arrival.categoryId === category.id;
    const isShown = ({ status, velocityMpm }) => status === 'approved' && velocityMpm !== null;
    const due = positionsIn(rankCategory(courseOf(facts, category), approved.filter(inCategory)));
    const shown = positionsIn(
      placeInOrder(category, arrivals.filter(inCategory).filter(isShown).sort(inRankOrder)),
    );
    const wrong = arrivals.filter(inCategory).flatMap((arrival) => {
      const [stored, expected] = [shown, due].map((it) => ({
        position: it.get(arrival.id) ?? null,
      }));
      const found = differences(stored, expected, 'the records and the log give');
      return found.map((problem) => `${nameOf(arrival)}: ${problem}`);
    });
    const unnamed = wrong.splice(MOST_POSITIONS_NAMED).length;
    return unnamed > 0 ? [...wrong, `${unnamed} more positions differ in that category`] : wrong;
  });

const checkPhotos = async (photos, holders) => {
  const problems = await inBatches([...holders], async ([key, arrivals]) => {
    const found = await sha256OfFile(photos.pathOf(key)).catch(unlessMissing);
    if (found === key) return [];
    const problem = found ? 'is not the one that was signed' : 'is missing';
    return arrivals.map((arrival) => `${nameOf(arrival)}: its photo on disk ${problem}`);
  });
  return problems.flat();
};

/** Works the race out again from its signed records and its log, and names what differs. */
export const auditRace = async ({ db, photos, trustBrowsers }, raceId) => {
  const evidence = await readEvidence(db, raceId);
  const { race, arrivals } = evidence;
  const facts = { ...(evidence.history.facts ?? raceFacts(race)), clockSteps: race.clockSteps };
  const { problems, approved } = checkArrivals(evidence, facts, trustBrowsers);
  const withPhotos = arrivals.filter(({ photoAt }) => photoAt !== null);
  const holders = groupBy(withPhotos, ({ photoSha256 }) => photoSha256);
  return {
    raceName: race.name,
    arrivals: arrivals.length,
    photos: holders.size,
    differences: [
      ...checkRace(evidence).map((problem) => `The race: ${problem}`),
      ...checkBasketing(evidence),
      ...problems,
      ...checkDeleted(evidence),
      ...(await checkPhotos(photos, holders)),
      ...checkPositions(arrivals, facts, approved),
    ],
  };
};
