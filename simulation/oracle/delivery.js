import { nameOf } from './truth.js';

const isWaiting = ({ submitted, photoRefusal, records }) =>
  submitted && !photoRefusal && !records.some(({ refusal }) => refusal);

/** An app that is open and signed in empties its outbox with no nudge from anyone. */
export const checkSentUnaided = (phones) =>
  phones
    .filter(
      ({ awake, session, app }) => awake && session?.token && app?.run?.captures.some(isWaiting),
    )
    .map(() => 'Unsent: an open app did not send by itself once the network had healed.');

const refusalOf = (capture) => capture?.records.find((record) => record.refusal)?.refusal;

const checkLeftBehind = (capture, presses) => {
  const press = presses.find(({ captureId }) => captureId === capture.id);
  if (refusalOf(capture)) return press?.altered ? [] : [`Parked falsely: ${refusalOf(capture)}`];
  if (capture.unreadable) return press?.itemHarmed ? [] : ['Parked falsely: it can be read.'];
  if (!capture.photoRefusal) return ['Unsent: a capture is still waiting, and is not parked.'];
  return press?.photoHarmed ? [] : [`Parked falsely: ${capture.photoRefusal}`];
};

/** A restore took some of it, and a reinstall or a full phone took the copy. Nothing can save it. */
export const hadNoCopy = ({ sha256, captureId, phone }, { diary }) =>
  phone.droppedCopies.has(captureId) && diary.forgotten.some((it) => it.sha256 === sha256);

/** A report that a restore took is not owed again where a credit or an earlier report stands. */
const isPastReporting = (press, { books, diary }) =>
  diary.forgotten.some(({ kind, sha256 }) => kind === 'wrong bird' && sha256 === press.sha256) &&
  books.arrivals.some((it) => it.press === press && (it.claimed || it.wasCredited));

const faultOfPress = (press, outcome) => {
  const { shown, diary, entries, left } = outcome;
  const ofPress = (kind) => diary.of(kind).filter(({ sha256 }) => sha256 === press.sha256);
  const records = ofPress('receipt').map(({ record }) => record);
  const clocked = entries.filter(({ id }) => records.some(({ entryId }) => entryId === id));
  const birdId = clocked[0]?.birdId;
  const name = nameOf(press);
  if (records.length > clocked.length || clocked.some((it) => it.birdId !== birdId))
    return `Duplicated: ${name} is there twice.`;
  if (records.some(({ userId }) => userId !== press.fancier.id))
    return `${name} went to another user.`;

  const parked = left.find(({ id }) => id === press.captureId);
  const metItsForgery = press.altered && ofPress('conflict').length > 0;
  if (parked?.unreadable || refusalOf(parked) || metItsForgery || hadNoCopy(press, outcome))
    return null;
  const mustArrive = press.saved || (press.captureId && !press.retaken);
  if (!birdId) return mustArrive && `Lost: ${name} is not on the server.`;
  if (entries.some((it) => it.birdId === birdId && !clocked.includes(it)))
    return `Lost: ${name} is not in all of its categories.`;
  const hasPhoto = ({ arrivalId }) =>
    shown.some(({ id, photoKey }) => id === arrivalId && photoKey === press.sha256);
  if (!parked && !records.every(hasPhoto)) return `Lost: the photo of ${name}.`;
  const told = ofPress('wrong bird').at(-1)?.birdId ?? birdId;
  return (
    !press.said.includes(told) &&
    !isPastReporting(press, outcome) &&
    `Lost: the last bird that was named for ${name}.`
  );
};

const checkPhotosLeft = (phone) => {
  const isKept = (name) =>
    [...phone.storage.keys()].some((key) => key.endsWith(name.split('.')[1]));
  // A photo from a press that failed is swept up at its owner's next launch, not before.
  const isStray = (name) => !isKept(name) && phone.lastDiskTroubleAt === -Infinity;
  return [...phone.photos.keys()].filter(isStray).map(() => 'A stray photo was left on its phone.');
};

const checkSeqs = (receipts) => {
  const used = new Set(receipts.map(({ record }) => `${record.keyId} ${record.seq}`));
  return used.size === receipts.length ? [] : ['A seq was used twice under one key.'];
};

const checkNoneInvented = ({ shown, books }) =>
  shown.length > books.arrivals.length ? ['The server shows an arrival that nobody made.'] : [];

/**
 * Whatever was shown as saved, or even as a preview, is on the server once or truly parked. It is
 * there for the bird last named, or the admin has been told of that bird.
 */
export const checkDelivery = (outcome) => [
  ...outcome.presses.flatMap((press) => faultOfPress(press, outcome) || []),
  ...outcome.left.flatMap((capture) => checkLeftBehind(capture, outcome.presses)),
  ...outcome.phones.flatMap(checkPhotosLeft),
  ...checkSeqs(outcome.diary.of('receipt')),
  ...checkNoneInvented(outcome),
];
