import { compareFlights, decodeRecord, distanceM, rankCategory, RecordError } from '#rules';
import { notFound } from '../../http/errors.js';
import { sha256OfFile, unlessMissing } from '../../photos/disk.js';
import { importPublicKey, signatureVerifies } from '../../signing/verify.js';
import { loftOf } from '../accounts/loft.js';
import { coursesOf } from '../arrivals/judging.js';
import { inBatches } from '../inBatches.js';
import { raceFacts } from '../raceLog/facts.js';
import { findRace } from '../races/queries.js';
import { positionIn } from '../ranking/flightList.js';
import { checkArrival, loggedStatus } from './arrivalChecks.js';
import { differences, groupBy } from './compare.js';
import { arrivalsToAudit, usesOfRacePhotos, wholeLog } from './queries.js';

const MOST_POSITIONS_NAMED = 10;

const nameOf = ({ ring, id }) => `Arrival ${id} (${ring ?? 'no entry'})`;

const readEvidence = (db, raceId) =>
  db.snapshot(async (trx) => {
    const race = await findRace(trx, raceId);
    if (!race) throw notFound('race');
    const log = (await wholeLog(trx, raceId)).map((it) => ({ ...it, facts: JSON.parse(it.facts) }));
    const decisions = log.filter(({ arrivalId }) => arrivalId);
    return {
      race,
      loggedFacts: log.findLast(({ arrivalId }) => !arrivalId)?.facts,
      lastLines: new Map(decisions.map((line) => [line.arrivalId, line])),
      arrivals: await arrivalsToAudit(trx, raceId),
      photoUses: groupBy(await usesOfRacePhotos(trx, raceId), (use) => use.photoSha256),
    };
  });

const verifyAll = (arrivals) => {
  const keys = new Map();
  return arrivals.map((arrival) => {
    const { publicKey, keyUserId, userId } = arrival;
    if (keyUserId !== userId) return false;
    try {
      if (!keys.has(publicKey)) keys.set(publicKey, importPublicKey(publicKey));
    } catch {
      return false;
    }
    return signatureVerifies(keys.get(publicKey), arrival);
  });
};

const checkRace = ({ race, loggedFacts }) => {
  if (loggedFacts) return differences(raceFacts(race), loggedFacts, 'the log says');
  return race.publishedAt === null ? [] : ['the log does not say that it was published'];
};

/** Also gives the flights that the signed records and the log say are approved. */
const checkArrivals = ({ arrivals, lastLines, photoUses }, facts, trustBrowsers) => {
  const courses = coursesOf(facts);
  const verified = verifyAll(arrivals);
  const attempts = new Map();
  const sequences = new Map();
  const approved = [];

  const check = (arrival, index) => {
    const course = courses.get(arrival.entryCategoryId);
    if (!course) return ['its entry is missing, or is in no category that the log knows'];
    const record = decodeRecord(arrival.record);
    const line = lastLines.get(arrival.id);
    const sequence = `${record.userId} ${record.keyId}`;
    const earlierAttempts = attempts.get(record.entryId) ?? 0;
    const earlierFromKey = sequences.get(sequence) ?? [];
    attempts.set(record.entryId, earlierAttempts + 1);
    const { ntpTime, seq, photoSha256 } = record;
    sequences.set(sequence, [...earlierFromKey, { ntpTime, seq, photoSha256 }]);
    if (loggedStatus(line) === 'approved') {
      const flown = { ntpTime, distanceM: distanceM(facts.liberation, loftOf(arrival)) };
      approved.push({ id: arrival.id, categoryId: arrival.entryCategoryId, ...flown });
    }
    return checkArrival(arrival, record, {
      ...{ facts, course, line, trustBrowsers, earlierAttempts, earlierFromKey },
      verifies: verified[index],
      photoUses: photoUses.get(arrival.photoSha256) ?? [],
    });
  };

  const problems = arrivals.flatMap((arrival, index) => {
    try {
      return check(arrival, index).map((problem) => `${nameOf(arrival)}: ${problem}`);
    } catch (error) {
      if (!(error instanceof RecordError || error instanceof SyntaxError)) throw error;
      return `${nameOf(arrival)}: it cannot be read. ${error.message}`;
    }
  });
  return { problems, approved };
};

const checkDeleted = ({ arrivals, lastLines }) => {
  const stored = new Set(arrivals.map(({ id }) => id));
  return [...lastLines]
    .filter(([id]) => !stored.has(id))
    .map(([id, { ring, action }]) => `${nameOf({ id, ring })}: it was ${action}, and is gone`);
};

const checkPositions = (arrivals, facts, approved) =>
  [...coursesOf(facts)].flatMap(([categoryId, course]) => {
    const inCategory = (arrival) => arrival.categoryId === categoryId;
    const ranks = rankCategory(course, approved.filter(inCategory));
    const due = new Map(ranks.map(({ id, position }) => [id, position]));
    const isShown = ({ status, velocityMpm }) => status === 'approved' && velocityMpm !== null;
    const table = arrivals.filter(inCategory).filter(isShown).sort(compareFlights);
    const wrong = arrivals.filter(inCategory).flatMap((arrival) => {
      const position = isShown(arrival) ? positionIn(table, arrival) : null;
      const expected = { position: due.get(arrival.id) ?? null };
      const found = differences({ position }, expected, 'the records and the log give');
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
  const facts = evidence.loggedFacts ?? raceFacts(race);
  const { problems, approved } = checkArrivals(evidence, facts, trustBrowsers);
  const withPhotos = arrivals.filter(({ photoAt }) => photoAt !== null);
  const holders = groupBy(withPhotos, ({ photoSha256 }) => photoSha256);
  return {
    raceName: race.name,
    arrivals: arrivals.length,
    photos: holders.size,
    differences: [
      ...checkRace(evidence).map((problem) => `The race: ${problem}`),
      ...problems,
      ...checkDeleted(evidence),
      ...(await checkPhotos(photos, holders)),
      ...checkPositions(arrivals, facts, approved),
    ],
  };
};
