import { fireEvent } from '@testing-library/react-native';
import { act, ok, openAppAs, phone, screen, waitFor, within } from './index';

/** Follows a link to one of a race's screens: "review", "results" or "log". */
export const followLink = (race, name) =>
  act(async () => phone.openLink(`pigeonrace://races/${race.id}/${name}`));

export const openRaceScreenAs = async (user, race, name) => {
  const app = await openAppAs(user);
  await followLink(race, name);
  return app;
};

export const findCard = ({ ring }) => screen.findByLabelText(`Arrival of ${ring}`);

export const buttonOf = async (arrival, name, state) =>
  within(await findCard(arrival)).findByRole('button', { name, ...state });

export const pressOn = async (arrival, name) => {
  const button = await buttonOf(arrival, name, { disabled: false });
  await act(async () => fireEvent.press(button));
};

export const choose = async (name) => {
  const choice = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(choice));
};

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

export const findRow = ({ ring }) =>
  waitFor(() => {
    const rows = screen.getAllByHintText('Shows the working');
    const row = rows.find((it) => within(it).queryByText(ring));
    expect(row).toBeDefined();
    return row;
  });

/** Waits for something done away from this phone, whose app runs on meanwhile. */
export const meanwhile = (doing) => act(() => doing);
