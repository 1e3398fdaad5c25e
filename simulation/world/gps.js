import { somewhere } from './places.js';

const FIX_EVERY_MS = 2500;

/** `watchFixes` for one run of the app. Every fix has its own accuracy, by which the oracle knows it. */
export const gpsOf = ({ time, random }, phone, app) => {
  const listeners = new Set();
  let lastFix = null;
  let receiving = false;

  const report = () => {
    const metres = phone.gps === 'far' ? random.span(60, 1500) : random.between(0, 40);
    const position = somewhere(random, phone.loft, metres);
    const accuracyM = (phone.gps === 'rough' ? 60 + 90 * random.next() : 4) + random.next();
    const mocked = phone.gps === 'mock';
    phone.fixes.push({ ...phone.instant(), app, run: app.run, position, accuracyM, mocked });
    lastFix = { ...position, accuracyM, mocked, reading: phone.readClock() };
    [...listeners].forEach(({ onFix }) => onFix(lastFix));
  };

  const receive = () => {
    receiving = app.alive && app.isRunning() && listeners.size > 0;
    if (receiving) {
      if (phone.gps !== 'none') report();
      time.later(FIX_EVERY_MS, receive);
    } else if (app.alive && listeners.size > 0) {
      phone.gpsStops.push(time.now());
      [...listeners].forEach(({ onNoFix }) => onNoFix?.());
    }
  };

  return (onFix, onNoFix) => {
    const listener = { onFix, onNoFix };
    listeners.add(listener);
    if (!receiving) time.later(random.between(300, FIX_EVERY_MS), receive);
    receiving = true;
    if (lastFix) onFix(lastFix);
    return () => listeners.delete(listener);
  };
};
