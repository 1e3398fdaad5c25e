// Each account's requests are counted, queued and rationed by lane, so that nothing else that it
// or anyone does can hold up a record.

const LANES = {
  record: { name: 'record', atOnce: 32, isUrgent: true },
  photo: { name: 'photo', atOnce: 8 },
  write: { name: 'write', atOnce: 8 },
  read: { name: 'read', atOnce: 8 },
};

// A phone registers its key before it sends its first record.
const WITNESSING = ['POST /api/arrivals', 'PUT /api/keys/:keyId'];

export const laneOf = ({ method, url }) => {
  if (WITNESSING.includes(`${method} ${url}`)) return LANES.record;
  if (/photos?$/.test(url)) return LANES.photo;
  return method === 'GET' ? LANES.read : LANES.write;
};
