import { api } from '../../api';
import { uploadPhoto } from '../../api/upload';
import { readClock } from '../../services/clock';
import { device } from '../../services/device';
import * as files from '../../services/files';
import * as keychain from '../../services/keychain';
import { watchFixes } from '../../services/location';
import { keepWorking } from '../../services/pocket';
import { holdReserve } from '../../services/reserve';
import { storage } from '../../services/storage';
import { createCommand, createRequest } from '../../store/createCommand';
import { later } from '../../utils/later';
import { heldSession } from '../accounts/session';
import { clockSynced, serverTried } from '../time/timeSlice';
import { enteredRaces, receiptCame } from './arrivalsSlice';
import { startClocking } from './engine';
import { outboxChanged, outboxClosed } from './outboxSlice';

const PHONE = { storage, keychain, files, device, readClock, watchFixes, keepWorking, later };

let engine = null;

/** Runs the engine on this phone's services, and mirrors its state into the store. */
export const clockingWorker = (store, userId) => {
  const tell = (action) => (payload) => engine === started && store.dispatch(action(payload));
  const started = startClocking({
    ...PHONE,
    userId,
    api,
    uploadPhoto,
    random: Math.random,
    sessionToken: () => heldSession()?.token,
    onSync: tell(clockSynced),
    onTouch: tell(serverTried),
    onReceipt: tell(receiptCame),
    onChange: tell(outboxChanged),
  });
  engine = started;

  const stop = () => {
    started.stop();
    engine = null;
    store.dispatch(outboxClosed());
  };
  return { wake: started.wake, stop };
};

/**
 * Keeps the entered races fresh after every write, such as enrolling, whatever is on screen. While
 * there is one, room for its arrivals is held in reserve.
 */
export const enteredRacesWorker = (store) => {
  const generationNow = () => store.getState().requests.generation;
  let generation = generationNow();
  let loading = null;

  const load = () => {
    generation = generationNow();
    const started = store.dispatch(enteredRaces.load()).then(() => {
      if (loading === started) loading = null;
      if (enteredRaces.select(store.getState())?.items.length > 0) holdReserve();
    });
    loading = started;
    return started;
  };

  return {
    wake: () => loading ?? load(),
    stop: store.subscribe(() => generation !== generationNow() && load()),
  };
};

export const syncClock = () => engine?.syncClock();

export const warmUpSigner = () => engine?.warmUp();

export const sendNow = () => engine?.wake();

export const shoot = (press) => engine.shoot(press);

export const nameCapture = createRequest('arrivals/name', ({ id, bird }) => engine.name(id, bird));

/** `insteadOf` are other shots of the same bird. They go only once this one is safely queued. */
export const submitCapture = createRequest('arrivals/submit', async ({ id, insteadOf }) => {
  await engine.submit(id);
  for (const other of insteadOf) await engine.discard(other.id);
});

export const discardCapture = createRequest('arrivals/discard', (id) => engine.discard(id));

export const retryCapture = createRequest('arrivals/retry', (id) => engine.retry(id));

/** While the phone has the shot, the outbox takes the change, which then needs no signal. */
export const changeBird = createCommand(
  'arrivals/changeBird',
  async ({ arrivalId, bird }, thunk) => {
    const capture = engine.captureOf(arrivalId);
    if (capture) return engine.name(capture.id, bird);
    const arrival = await api.post(`/arrivals/${arrivalId}/wrong-bird`, { birdId: bird.id });
    return thunk.dispatch(receiptCame(arrival));
  },
);
