import { photoNameOf } from './capture.js';
import { acknowledged, startOver } from './sendRecord.js';

const LOST = 'Its photo is no longer on this phone. Its time has reached the server.';

/** The server attaches the photo to every record that names it, so it is sent once. */
export const sendPhoto = async (context, capture, options) => {
  const { userId, clock, disk, files, uploadPhoto, onReceipt } = context;
  const name = photoNameOf(capture);
  const { arrivalId } = capture.records.find(({ sent }) => sent);
  const mark = (changes) => disk.note(capture.id, (held) => ({ ...held, ...changes }));
  const delivered = () => mark({ photoSent: true, acknowledgedAt: clock.now() });

  // To the network layer, a missing file looks like a lost signal.
  if (!(await files.hasPhoto(name))) return mark({ photoRefusal: LOST });

  try {
    const [path, uri] = [`/arrivals/${arrivalId}/photo`, await files.photoUri(name)];
    const reply = await uploadPhoto('put', path, uri, { ...options, asUser: userId });
    onReceipt(acknowledged(reply, { id: arrivalId, photoKey: capture.photoSha256 }));
    return await delivered();
  } catch (error) {
    if (error.kind !== 'refused') throw error;
    // These are the signed bytes, and the server has noted that they are no picture.
    if (error.status === 415) return delivered();
    if (error.status !== 404) {
      return mark({ photoRefusal: `The server refused its photo: ${error.message}` });
    }
    await startOver(context, capture.id);
    throw error;
  }
};
