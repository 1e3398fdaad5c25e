import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { encodeRecord, MINUTE } from '#rules';
import { ECDSA_FORMAT } from './verify.js';

const POINT_BYTES = 65;

/** What a phone with a true clock and an unbroken counter reads, a minute after its sync. */
const honestClock = (ntpTime) => {
  const readingAt = (wallTime, counterMs) => ({ wallTime, counterMs, counterId: 'sample boot' });
  const syncedAt = ntpTime - MINUTE;
  return {
    sync: { serverTime: syncedAt, roundTripMs: 40, ...readingAt(syncedAt, MINUTE) },
    reading: readingAt(ntpTime, 2 * MINUTE),
  };
};

/** Plays the part of one fancier's phone, for the demo, the tests and the benchmarks. */
export const createDevice = ({ userId }) => {
  const keyId = randomUUID();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signText = (record) =>
    sign('sha256', Buffer.from(record), { key: privateKey, ...ECDSA_FORMAT }).toString('hex');
  let lastSeq = 0;

  /** Any field of the record may be given too, and replaces the honest one. */
  const clock = ({ ntpTime, photo, position, arrivalId = randomUUID(), ...fields }) => {
    const record = encodeRecord({
      arrivalId,
      userId,
      keyId,
      photoSha256: photo && createHash('sha256').update(photo).digest('hex'),
      fix: { ...position, accuracyM: 8, ageMs: 500, mocked: false },
      ...honestClock(ntpTime),
      seq: (lastSeq += 1),
      platform: 'android',
      deviceModel: 'Sample phone',
      ...fields,
    });
    return { id: arrivalId, record, signature: signText(record) };
  };

  const point = publicKey.export({ format: 'der', type: 'spki' }).subarray(-POINT_BYTES);
  return { keyId, publicKey: point.toString('hex'), clock, sign: signText };
};
