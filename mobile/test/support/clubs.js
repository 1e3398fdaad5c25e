import { act, openAppAs, openTab, phone, press, screen, waitFor, within } from './index';

export const openClubAs = async (user, tab) => {
  await openAppAs(user);
  await press(/Sample Club/);
  if (tab) await openTab(tab);
};

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

export const returnToApp = async () => {
  await act(async () => phone.background());
  await act(async () => phone.foreground());
};

/** Waits until the card of that name shows the text. */
export const seeOnCard = (name, text) =>
  waitFor(() => expect(within(screen.getByRole('button', { name })).getByText(text)).toBeVisible());
