import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import {
  Button,
  Keyboard,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

const askTime = (value, onPicked) =>
  DateTimePickerAndroid.open({
    mode: 'time',
    is24Hour: true,
    value,
    onValueChange: (_event, time) => onPicked(time),
  });

/** Android has no picker for both at once. */
const askDateThenTime = (value, onPicked) =>
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    onValueChange: (_event, date) => askTime(date, onPicked),
  });

const MODES = {
  datetime: { ask: askDateThenTime, spoken: 'LLL' },
  time: { ask: askTime, spoken: 'LT' },
};

const WheelSheet = ({ mode, initial, onPicked, onClose }) => {
  const [draft, setDraft] = useState(initial);
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <View style={[styles.sheet, { backgroundColor: PlatformColor('systemGray6') }]}>
          <View style={styles.actions}>
            <Button title="Cancel" onPress={onClose} />
            <Button title="Done" onPress={() => onPicked(draft)} />
          </View>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            style={styles.wheel}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </View>
      </View>
    </Modal>
  );
};

/** With `mode` "time" it asks for the time of day alone, and keeps the date of `value`. */
export const DateTimeInput = ({ mode = 'datetime', value, onChange, label, children }) => {
  const [wheelStart, setWheelStart] = useState(null);
  const onPicked = (date) => {
    setWheelStart(null);
    // Pickers keep the seconds that they opened with, which would shift every velocity unseen.
    onChange(moment(date).startOf('minute').valueOf());
  };
  const open = () => {
    Keyboard.dismiss();
    const start = new Date(value ?? Date.now());
    if (Platform.OS === 'android') MODES[mode].ask(start, onPicked);
    else setWheelStart(start);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? moment(value).format(MODES[mode].spoken) : 'Not set'}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {wheelStart && (
        <WheelSheet
          mode={mode}
          initial={wheelStart}
          onPicked={onPicked}
          onClose={() => setWheelStart(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: { paddingBottom: 36 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
  wheel: { alignSelf: 'center' },
});
