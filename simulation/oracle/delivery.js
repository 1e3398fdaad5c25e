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

const checkLeftBehind = (capture, presses) => {
  const press = presses.find(({ captureId }) => captureId === capture.id);
  const refusal = capture.records.find((record) => record.refusal)?.refusal;
  if (refusal) return [`Parked falsely: ${refusal}`];
  if (capture.unreadable) return press?.itemHarmed ? [] : ['Parked falsely: it can be read.'];
  if (!capture.photoRefusal) return ['Unsent: a capture is still waiting, and is not parked.'];
  return press?.photoHarmed ? [] : [`Parked falsely: ${capture.photoRefusal}`];
};

const checkPress = (press, { arrivals, diary, left }) => {
  const parked = left.find(({ id }) => id === press.captureId);
  const records = diary.receipts
    .map(({ record }) => record)
    .filter(({ photoSha256 }) => photoSha256 === press.sha256);
  const mustArrive = (press.saved || (press.captureId && !press.retaken)) && !parked?.unreadable;

  return press.bird.entries.flatMap(({ id }) => {
    const own = records.filter(({ entryId }) => entryId === id);
    const held = arrivals.filter(
      ({ entryId, ntpTime }) => entryId === id && own.some((it) => it.ntpTime === ntpTime),
    );
    if (held.length > 1) return [`Duplicated: ${nameOf(press)} is there ${held.length} times.`];
    if (held.length === 0)
      return mustArrive ? [`Lost: ${nameOf(press)} is not on the server.`] : [];
    if (own[0].userId !== press.fancier.id) return [`${nameOf(press)} went to another user.`];
    return held[0].photoKey === press.sha256 || parked
      ? []
      : [`Lost: the photo of ${nameOf(press)}.`];
  });
};

const checkPhotosLeft = (phone) => {
  const isKept = (name) =>
    [...phone.storage.keys()].some((key) => key.endsWith(name.split('.')[1]));
  // A photo from a press that failed is swept up at its owner's next launch, not before.
  const isStray = (name) => !isKept(name) && phone.lastDiskTroubleAt === -Infinity;
  return [...phone.photos.keys()].filter(isStray).map(() => 'A stray photo was left on its phone.');
};

const checkSeqs = ({ receipts }) => {
  const used = new Set(receipts.map(({ record }) => `${record.keyId} ${record.seq}`));
  return used.size === receipts.length ? [] : ['A seq was used twice under one key.'];
};

/** Whatever was shown as saved, or even as a preview, is on the server once or truly parked. */
export const checkDelivery = (outcome) => [
  ...outcome.presses.flatMap((press) => checkPress(press, outcome)),
  ...outcome.left.flatMap((capture) => checkLeftBehind(capture, outcome.presses)),
  ...outcome.phones.flatMap(checkPhotosLeft),
  ...checkSeqs(outcome.diary),
];
