import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from './phone';

/** Sets the DateTimeInput with this label through the platform's own dialogs. */
export const pickDateTime = async (label, ms, index = 0) => {
  fireEvent.press(screen.getAllByRole('button', { name: label })[index]);
  if (Platform.OS === 'android') {
    await act(async () => phone.dialog.confirm(ms));
    await act(async () => phone.dialog?.confirm(ms));
  } else {
    fireEvent(screen.getByTestId('date wheel'), 'valueChange', {}, new Date(ms));
    await act(async () => fireEvent.press(screen.getByText('Done')));
  }
};

/** Chooses the option with this text in the SelectInput with this label, once it has loaded. */
export const pickOption = async (label, text, index = 0) => {
  const field = (await screen.findAllByTestId(`select ${label}`))[index];
  if (Platform.OS === 'ios') fireEvent.press(field);
  const choices = () =>
    (Platform.OS === 'ios' ? screen.root : field).findAll(({ props }) => props.choices)[0].props
      .choices;
  await waitFor(() => expect(Object.keys(choices())).toContain(text));
  await act(async () => choices()[text]());
  if (Platform.OS === 'ios') fireEvent.press(screen.getByTestId('done_button'));
};
