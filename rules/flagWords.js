import { formatCount, formatDuration, formatMetres, formatVelocity } from './format.js';

const against =
  (format, words) =>
  ({ value, limit }) =>
    `${format(value)} ${words}; limit ${format(limit)}`;

// In the order that they are shown.
const DETAILS = {
  'entered by hand': ({ witness }) => `Timed by a witness, ${witness}, with no signed record`,
  'other bird named': ({ ring }) => `Clocked as ${ring}, and credited by an admin`,
  'credited away': ({ ring }) => `An admin credited this same time and photo to ${ring}`,
  'wrong bird reported': ({ ring }) => `The fancier says that it was ${ring}`,
  'outside race window': ({ beforeMs, afterMs }) =>
    beforeMs
      ? `${formatDuration(beforeMs)} before the start`
      : `${formatDuration(afterMs)} after the end`,
  'during pause': ({ intoMs }) => `${formatDuration(intoMs)} into a pause`,
  'in the dark': ({ intoMs }) => `${formatDuration(intoMs)} into the night, so timed at its start`,
  'implausible speed': ({ value, limit }) =>
    `${formatVelocity(value)} m/min; limit ${formatCount(limit)} m/min`,
  'not basketed': () => 'This race has basketing, and this bird is not in it',
  'basketed late': ({ afterMs }) =>
    `Its basketing was recorded or changed ${formatDuration(afterMs)} after the start`,
  'own basketing': () => 'Its owner basketed it',
  'ring entered twice': () => 'Another fancier entered this ring in this race',
  'loft moved': against(formatMetres, "from this fancier's pin in their previous race"),
  'bad signature': () => 'Does not verify against a key registered to this fancier',
  'out of sequence': ({ seq, after, before }) =>
    `Number ${seq} was clocked ${after ? `after number ${after}` : `before number ${before}`}`,
  'second arrival': ({ attempt }) => `Attempt ${attempt} for this entry`,
  'reused photo': () => 'The same photo was sent for another bird or race',
  'browser capture': () => 'Taken in a browser, where place and time are easy to fake',
  'far from loft': against(formatMetres, 'from the loft'),
  'short of the loft': against(formatMetres, "nearer the liberation point than the loft's pin"),
  'poor accuracy': against(formatMetres, 'accuracy'),
  'no GPS fix': ({ limit }) => `No fix within ${formatDuration(limit)} of the shutter`,
  'mock location': () => 'The phone marked its position as simulated',
  'server clock changed': ({ byMs }) =>
    `The server's clock was put right by ${formatDuration(byMs)}, so this time may be out by as much`,
  'clock offset': against(formatDuration, 'off true time'),
  'unsynced clock': ({ limit }) =>
    `No sync in ${formatDuration(limit)}; the phone's own time was used`,
  'clock unverified': against(
    formatDuration,
    'from shutter to server, on a clock that could have been changed',
  ),
  'impossible time': ({ timeOffMs, offsetOffMs, ...ahead }) =>
    (timeOffMs && `${formatDuration(timeOffMs)} from what its clock readings give`) ||
    (offsetOffMs && `Its offset is ${formatDuration(offsetOffMs)} from what its readings give`) ||
    against(formatDuration, 'after the server received it')(ahead),
  'late upload': (flag) =>
    against(
      formatDuration,
      `to upload, though the phone was online ${formatDuration(flag.onlineMs)} earlier`,
    )(flag),
  'photo missing': () => 'Approved before an admin saw its photo',
};

const CODES = Object.keys(DETAILS);

/** A stored sentence that the upgrade could not read back into values is kept as `sentence`. */
export const wordFlag = (flag) => ({
  name: flag.code,
  detail: flag.sentence ?? DETAILS[flag.code](flag),
});

export const inFlagOrder = (a, b) => CODES.indexOf(a.code) - CODES.indexOf(b.code);
