import { join } from 'node:path';
import { phone } from './phone';

const APP_SOURCE = join(__dirname, '../../src');

/** The tests' own timers, and Node's, must run on while the app's are stopped. */
const isCalledByApp = (called) => {
  const { prepareStackTrace, stackTraceLimit } = Error;
  Object.assign(Error, { prepareStackTrace: (_error, frames) => frames, stackTraceLimit: 1 });
  const trace = {};
  Error.captureStackTrace(trace, called);
  const file = trace.stack[0]?.getFileName();
  Object.assign(Error, { prepareStackTrace, stackTraceLimit });
  return Boolean(file?.startsWith(APP_SOURCE));
};

/** A timer that falls due while the app is out of sight waits until timers run again. */
export const installTimers = () => {
  const heldBack = new Map();
  let platform;
  const letGo = (timer) => {
    heldBack.get(timer)?.();
    heldBack.delete(timer);
  };

  const stoppable = (start) =>
    Object.assign(function startTimer(run, ms, ...details) {
      if (!isCalledByApp(startTimer)) return start(run, ms, ...details);
      // Not when it fires, which may be after Jest has stopped loading modules.
      platform ??= require('react-native').Platform.OS;
      const { appRun } = phone;
      const fire = () => {
        letGo(timer);
        if (phone.appRun !== appRun) clearInterval(timer);
        else if (phone.mayRunTimers(platform)) run(...details);
        else
          heldBack.set(
            timer,
            phone.on('timers', () => heldBack.has(timer) && fire()),
          );
      };
      const timer = start(fire, ms).unref();
      return timer;
    }, start);

  const clearing = (clear) => (timer) => {
    letGo(timer);
    clear(timer);
  };

  Object.assign(globalThis, {
    setTimeout: stoppable(setTimeout),
    setInterval: stoppable(setInterval),
    clearTimeout: clearing(clearTimeout),
    clearInterval: clearing(clearInterval),
  });
};
