// Format 001 stored each flag as an English sentence. These read its values back out.

const UNIT_MS = { h: 3_600_000, min: 60_000, s: 1000 };

const readers = {
  number: (text) => Number(text.replaceAll(',', '')),
  ms: (text) =>
    [...text.matchAll(/([\d.]+) (h|min|s)/g)].reduce(
      (total, [, amount, unit]) => total + Math.round(amount * UNIT_MS[unit]),
      0,
    ),
};

const SENTENCES = {
  'outside race window': [
    'ms',
    /^(?<beforeMs>.+) before the start$/,
    /^(?<afterMs>.+) after the end$/,
  ],
  'during pause': ['ms', /^(?<intoMs>.+) into a pause$/],
  'implausible speed': ['number', /^(?<value>\S+) m\/min; limit (?<limit>\S+) m\/min$/],
  'far from loft': ['number', /^(?<value>\S+) m from the loft; limit (?<limit>\S+) m$/],
  'poor accuracy': ['number', /^(?<value>\S+) m accuracy; limit (?<limit>\S+) m$/],
  'no GPS fix': ['ms', /^No fix within (?<limit>.+) of the shutter$/],
  'clock offset': ['ms', /^(?<value>.+) off true time; limit (?<limit>.+)$/],
  'unsynced clock': ['ms', /^No sync in (?<limit>.+); the phone's own time was used$/],
  'clock unverified': ['ms', /^(?<value>.+) from shutter to server, .+; limit (?<limit>.+)$/],
  'impossible time': [
    'ms',
    /^(?<value>.+) after the server received it; limit (?<limit>.+)$/,
    /^(?<timeOffMs>.+) from what its clock readings give$/,
    /^Its offset is (?<offsetOffMs>.+) from what its readings give$/,
  ],
  'late upload': [
    'ms',
    /^(?<value>.+) to upload, .+ online (?<onlineMs>.+) earlier; limit (?<limit>.+)$/,
  ],
  'out of sequence': [
    'number',
    /^Number (?<seq>\d+) was clocked after number (?<after>\d+)$/,
    /^Number (?<seq>\d+) was clocked before number (?<before>\d+)$/,
  ],
  'second arrival': ['number', /^Attempt (?<attempt>\d+) for this entry$/],
};

const WITHOUT_VALUES = ['mock location', 'bad signature', 'reused photo', 'browser capture'];

export const flagFromSentence = ({ name: code, detail }) => {
  if (WITHOUT_VALUES.includes(code)) return { code };
  const [kind, ...patterns] = SENTENCES[code] ?? [];
  const found = patterns.map((pattern) => pattern.exec(detail)).find(Boolean);
  if (!found) return { code, sentence: detail };
  const values = Object.entries(found.groups).map(([name, text]) => [name, readers[kind](text)]);
  return { code, ...Object.fromEntries(values) };
};
