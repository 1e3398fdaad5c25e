import { View } from 'react-native';
import { phone } from '../phone';

// Each Android dialog changes its own half of the value that it opened with.
const MERGES = {
  date: (date, picked) =>
    date.setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate()),
  time: (date, picked) => date.setHours(picked.getHours(), picked.getMinutes()),
};

export const DateTimePickerAndroid = {
  open: ({ mode, value, onValueChange }) => {
    const confirm = (ms) => {
      phone.dialog = null;
      const timestamp = MERGES[mode](new Date(value), new Date(ms));
      onValueChange({ nativeEvent: { timestamp } }, new Date(timestamp));
    };
    phone.dialog = { confirm };
  },
};

const DateTimePicker = (props) => <View testID="date wheel" {...props} />;

export default DateTimePicker;
