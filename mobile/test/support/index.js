// Importing this gives a test file the stand-in server, and each of its tests a new phone at 06:00
// on race day. Nothing from src/ may be imported before the server has an address.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { at, PASSWORD } from '../../../server/test/support/api';
import { phone } from '../device';
import { betweenRequests } from '../device/link';
import { server, startServer, stopServer } from './server';

export * from '../../../server/test/support/api';
export * from '../device/pickers';
export { act, screen, waitFor, within } from '@testing-library/react-native';
export { phone, server };

configure({ asyncUtilTimeout: 60_000 });

let running = null;

/** Lets true time pass, for the phone and the server alike. `switches()` set the server's clock. */
export const skipTo = async (time, switches) => {
  const skip = () =>
    betweenRequests(async () => {
      await server.set(switches());
      phone.advance(time - phone.trueTime());
    });
  await (running ? act(skip) : skip());
};

/** Both clocks then run on. */
export const timeIs = (time) =>
  skipTo(time, () => ({
    fixedTime: null,
    clockOffsetMs: phone.skippedMs + time - phone.trueTime(),
  }));

export const closeApp = () => {
  running?.view.unmount();
  running?.app.stop();
  running = null;
  phone.kill();
};

/** A cold start, with whatever the phone has stored. */
export const openApp = async () => {
  closeApp();
  const App = require('../../App').default;
  const app = require('../../src/store/launch').launch();
  running = { app, view: render(<App store={app.store} />) };
  await screen.findAllByRole('heading');
  return app;
};

/**
 * Waits until `get` gives an element, and fires the event in that same turn. An element that was
 * replaced or disabled after it was found would drop the event without a word.
 */
export const fireAt = async (get, event, ...details) => {
  const fire = async (element) => act(async () => fireEvent(element, event, ...details));
  const { handled } = await waitFor(() => ({ handled: fire(get()) }));
  await handled;
};

const pressLast = (role, name) =>
  fireAt(() => screen.getAllByRole(role, { name, disabled: false }).at(-1), 'press');

/** Waits for the button, and presses the last of that name: the one in a dialog, if any. */
export const press = (name) => pressLast('button', name);

export const openTab = (name) => pressLast('tab', name);

export const tick = (name) => pressLast('checkbox', name);

export const choose = (name) =>
  fireAt(() => screen.getByRole('radio', { name, disabled: false }), 'press');

/** Types into each labelled field: `fill({ Colour: 'Blue' })`. */
export const fill = async (fields, index = 0) => {
  for (const [label, text] of Object.entries(fields)) {
    await fireAt(() => screen.getAllByLabelText(label)[index], 'changeText', text);
  }
};

/** Waits until the text is on screen. */
export const see = (text) => waitFor(() => expect(screen.getAllByText(text)[0]).toBeVisible());

export const signInAs = async ({ login }) => {
  await fill({ 'Phone number or e-mail': login, Password: PASSWORD });
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Profile' });
};

/** Opens the app, and signs in through its screens as a user from `signUp`. */
export const openAppAs = async (user) => {
  const app = await openApp();
  await signInAs(user);
  return app;
};

/** Another person picks up their own phone, at the same true time. */
export const switchPhone = () => {
  closeApp();
  const { skippedMs } = phone;
  phone.reset();
  phone.advance(skippedMs);
};

beforeAll(async () => {
  await startServer();
  // With a cold cache this compiles for a minute or more, which must not pass on a test's clock.
  require('../../App');
  require('../../src/navigation/routes').ROUTES.forEach((route) => route.getComponent());
});
afterAll(stopServer);
afterEach(closeApp);
beforeEach(async () => {
  // Replies and timers change the screen at their own pace here, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.reset();
  await server.reset();
  await timeIs(at('06:00'));
});
