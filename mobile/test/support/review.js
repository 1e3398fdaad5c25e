import { act, openAppAs, phone, screen, waitFor, within } from './index';

/** Follows a link to one of a race's screens: "review", "results" or "log". */
export const followLink = (race, name) =>
  act(async () => phone.openLink(`pigeonrace://races/${race.id}/${name}`));

export const openRaceScreenAs = async (user, race, name) => {
  const app = await openAppAs(user);
  await followLink(race, name);
  return app;
};

export const findCard = ({ ring }) => screen.findByLabelText(`Arrival of ${ring}`);

export const findRow = ({ ring }) =>
  waitFor(() => {
    const rows = screen.getAllByHintText('Shows the working');
    const row = rows.find((it) => within(it).queryByText(ring));
    expect(row).toBeDefined();
    return row;
  });

/** Waits for something done away from this phone, whose app runs on meanwhile. */
export const meanwhile = (doing) => act(() => doing);
