import { act, fireAt, ok, openAppAs, phone, screen, waitFor, within } from './index';

/** Follows a link to one of a race's screens: "review", "results" or "log". */
export const followLink = (race, name) =>
  act(async () => phone.openLink(`pigeonrace://races/${race.id}/${name}`));

export const openRaceScreenAs = async (user, race, name) => {
  const app = await openAppAs(user);
  await followLink(race, name);
  return app;
};

const getCard = ({ ring }) => screen.getByLabelText(`Arrival of ${ring}`);

const getButton = (arrival, name, state) =>
  within(getCard(arrival)).getByRole('button', { name, ...state });

export const findCard = (arrival) => waitFor(() => getCard(arrival));

export const buttonOf = (arrival, name, state) => waitFor(() => getButton(arrival, name, state));

export const pressOn = (arrival, name) =>
  fireAt(() => getButton(arrival, name, { disabled: false }), 'press');

export const ringsShown = () =>
  screen.getAllByLabelText(/^Arrival of/).map(({ props }) => props['aria-label'].split(' ').pop());

export const storedOnPhone = () =>
  Object.values(phone.databases)
    .flatMap((rows) => [...rows.values()])
    .join();

/** Enters a new bird, and has the admin basket it with `seal`. */
export const enterSealed = async (day, seal, owner) => {
  const entry = await day.enter(owner);
  await ok(day.admin.put(`/races/${day.race.id}/basketing/${entry.birdId}`, { seal }));
  return entry;
};

const getRow = ({ ring }) => {
  const rows = screen.getAllByHintText('Shows the working');
  const row = rows.find((it) => within(it).queryByText(ring));
  expect(row).toBeDefined();
  return row;
};

export const findRow = (arrival) => waitFor(() => getRow(arrival));

export const pressRow = (arrival) => fireAt(() => getRow(arrival), 'press');

/** Waits for something done away from this phone, whose app runs on meanwhile. */
export const meanwhile = (doing) => act(() => doing);
