import { LRUCache } from 'lru-cache';
import { DAY, formatCount, SECOND } from '#rules';
import { MB } from '../photos/reserve.js';
import { tooMany } from './errors.js';

const ACCOUNTS_TRACKED = 100_000;

// `least` is what one request counts for, however small: each costs a row, or a file and a decode.
const RATIONS = {
  photo: { what: 'photos', share: 1, least: 50 * 1024 },
  record: { what: 'records', share: 0.2, least: 512 },
  write: { what: 'changes', share: 0.2, least: 512 },
};

/**
 * What one account may send in a day, which begins at its first request. `open(userId, lane)` gives
 * one request's { spend(bytes), add(bytes), refund() }. Only `spend` throws a 429 past the allowance.
 */
export const createAllowances = ({ clock, dailyPhotoMb }) => {
  const days = new LRUCache({ max: ACCOUNTS_TRACKED });

  return (userId, lane) => {
    const { what, share, least } = RATIONS[lane];
    const [key, now, mostMb] = [`${userId} ${lane}`, clock.now(), Math.round(dailyPhotoMb * share)];
    if (!(days.get(key)?.endsAt > now)) days.set(key, { endsAt: now + DAY, bytes: 0 });
    const day = days.get(key);
    let [sent, charged] = [0, 0];

    const add = (bytes) => {
      day.bytes += bytes;
      charged += bytes;
    };
    const spend = (bytes) => {
      sent += bytes;
      const due = Math.max(sent, least) - charged;
      if (day.bytes + due <= mostMb * MB) return add(due);
      const message = `An account can send ${formatCount(mostMb)} MB of ${what} in a day. Try again later.`;
      throw tooMany(message, Math.ceil((day.endsAt - now) / SECOND));
    };
    return { spend, add, refund: () => add(-charged) };
  };
};
