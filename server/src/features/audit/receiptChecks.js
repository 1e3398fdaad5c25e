import { receiptFlags } from '#rules';
import { importPublicKey, signatureVerifies } from '../../signing/verify.js';
import { flagsOf, isOtherUse } from '../arrivals/judging.js';

const hasFlag = (arrival, flag) => flagsOf(arrival).some(({ code }) => code === flag);

/** Two races have no common order of receipt, so a close call between them may go either way. */
const wasPhotoReused = (arrival, photoUses) => {
  const others = photoUses.filter((use) =>
    isOtherUse(use, { ...arrival, birdId: arrival.birdNamed }),
  );
  if (hasFlag(arrival, 'reused photo')) return others.length > 0;
  return others.some((use) =>
    use.raceId === arrival.raceId
      ? use.receiptNumber < arrival.receiptNumber
      : use.receivedAt < arrival.receivedAt,
  );
};

/**
 * Gives `receive(arrival, record)`, to be called in order of receipt. That gives the `flags` which
 * the server should have settled then, and any `problems` with the signature today.
 */
export const replayReceipts = (photoUses, trustBrowsers) => {
  const [keys, sequences, settled] = [new Map(), new Map(), new Map()];

  const verifies = (arrival) => {
    const { publicKey, keyUserId, userId } = arrival;
    if (keyUserId !== userId) return false;
    try {
      if (!keys.has(publicKey)) keys.set(publicKey, importPublicKey(publicKey));
    } catch {
      return false;
    }
    return signatureVerifies(keys.get(publicKey), arrival);
  };

  const flagsFor = (arrival, record, signatureValid) => {
    const { userId, keyId, ntpTime, seq, photoSha256 } = record;
    const earlierFromKey = sequences.get(`${userId} ${keyId}`) ?? [];
    sequences.set(`${userId} ${keyId}`, [...earlierFromKey, { ntpTime, seq, photoSha256 }]);
    const photoReused = wasPhotoReused(arrival, photoUses.get(arrival.photoSha256) ?? []);
    return receiptFlags({ record, signatureValid, earlierFromKey, photoReused, trustBrowsers });
  };

  return (arrival, record) => {
    const [isSound, wasFlagged] = [verifies(arrival), hasFlag(arrival, 'bad signature')];
    const keyCameLate = wasFlagged && arrival.keyCreatedAt >= arrival.receivedAt;
    // A credit's copy shares its record, and so these flags, with the original.
    if (!settled.has(record.arrivalId))
      settled.set(record.arrivalId, flagsFor(arrival, record, isSound && !keyCameLate));
    return {
      flags: settled.get(record.arrivalId),
      problems: isSound || wasFlagged ? [] : ['its signature does not verify'],
    };
  };
};
