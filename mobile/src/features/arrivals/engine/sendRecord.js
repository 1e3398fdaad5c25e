import { elapsedMs, SECOND } from '@pigeon-race/rules';
import { ApiError } from '../../../api/ApiError.js';
import { isPhotoSettled, isWitnessed, recordsToSend, withRecords } from './capture.js';
import { arrivalsHeld } from './copies.js';
import { unchanged } from './naming.js';

const QUICKEST_RESTORE_MS = 30 * SECOND;

/** Whatever stands between phone and server may answer too, so a reply must name what was sent. */
export const acknowledged = (reply, expected) => {
  const isAboutIt = Object.entries(expected).every(([name, value]) => reply?.[name] === value);
  if (!isAboutIt) throw new ApiError('offline');
  return reply;
};

/**
 * A record that comes before its key is flagged for good. So a key is registered again in every new
 * session, which the server ties to it, and whenever the server could have been restored meanwhile.
 */
export const createKeyRegistrar = ({ api, userId, sessionToken, readClock }) => {
  const registered = new Map();
  const register = async ({ id, publicKey }) => {
    const [token, reading, last] = [sessionToken(), readClock(), registered.get(id)];
    const isFresh = last && Math.abs(elapsedMs(last.reading, reading)) < QUICKEST_RESTORE_MS;
    if (isFresh && token && last.token === token) return;
    acknowledged(await api.put(`/keys/${id}`, { publicKey }, { asUser: userId }), { id });
    registered.set(id, { token, reading });
  };
  return { register, forget: () => registered.clear() };
};

/** A server restored from a backup has forgotten the capture, and perhaps its key. */
export const startOver = ({ disk, registrar }, id) => {
  registrar.forget();
  return disk.note(id, (held) =>
    withRecords({ ...held, photoSent: false }, () => ({ sent: false })),
  );
};

/** A send from before its bird was changed may have been slow, and have taken the id after all. */
const firstBirdCameLate = async (context, { id, raceId, before }, arrivalId) =>
  before?.records.some((it) => it.arrivalId === arrivalId) &&
  !isWitnessed(context.disk.find(id) ?? { records: [] }) &&
  (await arrivalsHeld(context, raceId)).has(arrivalId);

/** Resolves once the record is acknowledged or parked, and rejects if it should be tried again. */
export const sendRecord = async (context, capture, { arrivalId, record, signature }) => {
  const { api, userId, clock, disk, registrar, onReceipt } = context;
  const marked = (held, changes) =>
    withRecords(held, (it) => it.arrivalId === arrivalId && changes);
  const isStillWanted = () =>
    recordsToSend(disk.find(capture.id) ?? {}).some((it) => it.record === record);

  try {
    await registrar.register(capture.key);
    if (!isStillWanted()) return;
    const reply = await api.post('/arrivals', { record, signature }, { asUser: userId });
    // Its entry is no test, since an admin may have credited it to another bird.
    const arrival = acknowledged(reply, { id: arrivalId, raceId: capture.raceId });
    onReceipt(arrival);
    const hasPhoto = isPhotoSettled(arrival);
    const photo = { photoSent: hasPhoto, ...(hasPhoto && { photoRefusal: null }) };
    await disk.note(capture.id, (held) =>
      marked({ ...held, ...photo, acknowledgedAt: clock.now() }, { sent: true }),
    );
  } catch (error) {
    if (error.kind !== 'refused') throw error;
    if (error.status === 409 && (await firstBirdCameLate(context, capture, arrivalId))) {
      // The outbox starts over, and reports the change.
      await disk.note(capture.id, unchanged);
      throw error;
    }
    const refusal = `The server refused it: ${error.message}`;
    await disk.note(capture.id, (held) => marked(held, { refusal }));
  }
};
