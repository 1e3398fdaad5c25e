import { northOf } from '../../server/test/support/arrivals.js';

const FIX_EVERY_MS = 2500;

/** `watchFixes` for one run of the app. Every fix has its own accuracy, by which the oracle knows it. */
export const gpsOf = ({ time, random }, phone, app) => {
  const listeners = new Set();
  let lastFix = null;
  let receiving = false;

  const report = () => {
    const metres = phone.gps === 'far' ? random.between(150, 1500) : random.between(0, 40);
    const accuracyM = (phone.gps === 'rough' ? 60 + 90 * random.next() : 4) + random.next();
    const mocked = phone.gps === 'mock';
    phone.fixes.push({ ...phone.instant(), app, run: app.run, metres, accuracyM, mocked });
    lastFix = { ...northOf(phone.loft, metres), accuracyM, mocked, reading: phone.readClock() };
    [...listeners].forEach((listener) => listener(lastFix));
  };

  const receive = () => {
    receiving = app.alive && phone.awake && listeners.size > 0;
    if (!receiving) return;
    if (phone.gps !== 'none') report();
    time.later(FIX_EVERY_MS, receive);
  };

  return (listener) => {
    listeners.add(listener);
    if (!receiving) time.later(random.between(300, FIX_EVERY_MS), receive);
    receiving = true;
    if (lastFix) listener(lastFix);
    return () => listeners.delete(listener);
  };
};
