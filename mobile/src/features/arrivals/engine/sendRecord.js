import { ApiError } from '../../../api/ApiError.js';
import { withRecords } from './capture.js';

/** Whatever stands between phone and server may answer too, so a reply must name what was sent. */
export const acknowledged = (reply, expected) => {
  const isAboutIt = Object.entries(expected).every(([name, value]) => reply?.[name] === value);
  if (!isAboutIt) throw new ApiError('offline');
  return reply;
};

/** The server ties each session to its key, so a key is registered again in every new session. */
export const createKeyRegistrar = ({ api, userId, sessionToken }) => {
  const registeredWith = new Map();
  return async ({ id, publicKey }) => {
    const token = sessionToken();
    if (token && registeredWith.get(id) === token) return;
    acknowledged(await api.put(`/keys/${id}`, { publicKey }, { asUser: userId }), { id });
    registeredWith.set(id, token);
  };
};

/** Resolves once the record is acknowledged or parked, and rejects if it should be tried again. */
export const sendRecord = async (context, capture, { arrivalId, entryId, record, signature }) => {
  const { api, userId, disk, registerKey, onReceipt } = context;
  const mark = (changes, photo) =>
    disk.note(capture.id, (held) =>
      withRecords({ ...held, ...photo }, (it) => it.arrivalId === arrivalId && changes),
    );

  try {
    await registerKey(capture.key);
    const reply = await api.post('/arrivals', { record, signature }, { asUser: userId });
    const arrival = acknowledged(reply, { id: arrivalId, entryId });
    onReceipt(arrival);
    const hasPhoto = arrival.photoKey === capture.photoSha256;
    await mark({ sent: true }, { photoSent: hasPhoto, ...(hasPhoto && { photoRefusal: null }) });
  } catch (error) {
    if (error.kind !== 'refused') throw error;
    await mark({ refusal: `The server refused it: ${error.message}` });
  }
};
