import { act, fireEvent, screen } from '@testing-library/react-native';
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

/** Chooses the option with this text in the SelectInput with this label. */
export const pickOption = async (label, text, index = 0) => {
  const field = screen.getAllByTestId(`select ${label}`)[index];
  if (Platform.OS === 'ios') fireEvent.press(field);
  const picker = Platform.OS === 'ios' ? screen.root : field;
  const [wheel] = picker.findAll((node) => node.props.choose);
  await act(async () => wheel.props.choose(text));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByTestId('done_button'));
};
