import { MINUTE } from '#rules';
import { createClient } from '../../mobile/src/api/client.js';
import { createUploader } from '../../mobile/src/api/uploader.js';
import { startClocking } from '../../mobile/src/features/arrivals/engine/index.js';
import { forClocking } from '../../mobile/src/features/arrivals/forClocking.js';
import { PASSWORD } from '../../server/test/support/api.js';
import { gpsOf } from './gps.js';
import { linkOf, photoFormOf } from './network.js';
import { disksOf } from './phone.js';

/**
 * One run of the app, from launch to kill: the real API client and engine, wired as the app wires
 * them. `app.run` is the engine of whoever is signed in, with the state that it has reported.
 */
export const launchApp = (world, phone) => {
  const { time, random } = world;
  const holds = new Set();
  const app = { alive: true, run: null, isRunning: () => phone.awake || holds.size > 0 };
  const frozen = [];
  phone.app = app;
  if (phone.platform === 'ios') phone.spell += 1;

  // Timers that fall due in the background wait for the foreground.
  const later = (ms, work) => {
    let wanted = true;
    const fire = () => void (wanted && app.alive && work());
    const cancel = time.later(ms, () => (app.isRunning() ? fire() : frozen.push(fire)));
    return () => {
      wanted = false;
      cancel();
    };
  };

  // Android's foreground service, which cannot be started from the background.
  const keepWorking = () => {
    const letGo = () => holds.delete(letGo);
    if (phone.platform === 'android' && app.isRunning()) holds.add(letGo);
    time.later(2 * MINUTE, letGo);
    return letGo;
  };

  const api = createClient({
    adapter: linkOf(world, phone, app),
    getSession: () => phone.session,
    onUnauthorized: (token) => {
      if (token && token === phone.session?.token) phone.session.token = null;
    },
  });
  const services = {
    ...disksOf(world, phone, app),
    api,
    later,
    keepWorking,
    uploadPhoto: createUploader({ api, later, photoForm: photoFormOf(phone) }),
    device: { platform: phone.platform, model: phone.model },
    readClock: phone.readClock,
    watchFixes: gpsOf(world, phone, app),
    random: random.next,
    sessionToken: () => phone.session?.token,
    onSync: () => {},
    onReceipt: () => {},
  };

  const startRun = (userId) => {
    const run = { userId, captures: [], endedAt: Infinity };
    const ended = new Promise((resolve) => {
      run.end = resolve;
    });
    const onChange = (state) => Object.assign(run, state);
    run.engine = startClocking({ ...services, userId, onChange });
    /** The work's value, or undefined if it failed or the run ended first. */
    run.attempt = (work) => Promise.race([work.catch(() => {}), ended]);
    app.run = run;
    phone.users.add(userId);
  };

  const endRun = () => {
    if (!app.run) return;
    app.run.endedAt = time.now();
    app.run.hasEnded = true;
    app.run.end();
    if (app.alive) app.run.engine.stop();
    app.run = null;
  };

  const refreshRaces = async ({ userId }) => {
    const page = await api.get('/me/races', { asUser: userId }).catch(() => null);
    if (page?.items) phone.cachedRaces = { userId, items: page.items.map(forClocking) };
  };

  const killed = new Promise((resolve) => {
    app.kill = () => {
      app.alive = false;
      endRun();
      resolve();
    };
  });

  Object.assign(app, {
    watchFixes: services.watchFixes,
    thaw: () => frozen.splice(0).forEach((fire) => fire()),
    wake: async () => {
      const { run } = app;
      if (run)
        await run.attempt(Promise.all([run.engine.wake().catch(world.fail), refreshRaces(run)]));
    },
    signIn: async ({ id: userId, login }) => {
      const signingIn = api.post('/sessions', { login, password: PASSWORD }).catch(() => null);
      const reply = await Promise.race([signingIn, killed]);
      if (!reply?.token) return;
      phone.session = { userId, token: reply.token };
      world.ownerOfToken.set(`Bearer ${reply.token}`, userId);
      if (app.run?.userId !== userId) {
        if (app.run) world.count('another user');
        endRun();
        startRun(userId);
      }
      app.wake();
    },
  });

  if (phone.session) startRun(phone.session.userId);
  app.wake();
  return app;
};

export const putToSleep = ({ time }, phone) => {
  if (!phone.awake) return;
  Object.assign(phone, { awake: false, sleptAt: time.now() });
};

/** The fancier picks up the phone and opens the app. */
export const openApp = (world, phone) => {
  const wasAsleep = !phone.awake;
  phone.awake = true;
  if (wasAsleep && phone.platform === 'ios') {
    phone.counterStart += world.time.now() - phone.sleptAt;
    phone.spell += 1;
  }
  if (!phone.app?.alive) return launchApp(world, phone);
  if (wasAsleep) {
    phone.app.thaw();
    phone.app.wake();
  }
  return phone.app;
};
