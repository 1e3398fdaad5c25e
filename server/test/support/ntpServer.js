import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const SECONDS_FROM_1900_TO_1970 = 2_208_988_800;

const writeTime = (packet, ms, offset) => {
  packet.writeUInt32BE(Math.floor(ms / 1000) + SECONDS_FROM_1900_TO_1970, offset);
  packet.writeUInt32BE(Math.round(((ms % 1000) / 1000) * 2 ** 32), offset + 4);
};

/**
 * An NTP server on loopback that is 3 s ahead, unless `behaviour`, which can be changed while it
 * runs, has a `now`. Each of `errorsMs` spoils one reply.
 */
export const startNtpServer = async (t, behaviour = {}) => {
  const socket = createSocket('udp4').on('message', (request, from) => {
    const {
      silent,
      leap = 0,
      stratum = 2,
      now = () => Date.now() + 3000,
      errorsMs = [],
    } = behaviour;
    const time = now() + (errorsMs.shift() ?? 0);
    const reply = Buffer.alloc(48);
    reply.set([(leap << 6) | (4 << 3) | 4, stratum]);
    request.copy(reply, 24, 40, 48);
    [32, 40].forEach((offset) => writeTime(reply, time, offset));
    if (!silent) socket.send(reply, from.port, from.address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  t.after(() => socket.close());
  return { host: '127.0.0.1', port: socket.address().port };
};
