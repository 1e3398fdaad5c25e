import PickerSelect from 'react-native-picker-select';

const NOTHING_CHOSEN = { label: 'Choose…', value: null };

export const SelectInput = ({ value, onChange, options, label, children }) => {
  const chosen = options.find((option) => option.value === value);
  return (
    <PickerSelect
      darkTheme
      fixAndroidTouchableBug
      items={options.map((option) => ({ ...option, key: String(option.value) }))}
      value={chosen ? value : null}
      placeholder={chosen ? {} : NOTHING_CHOSEN}
      // The library also calls this when its props change, which is no choice of the user's.
      onValueChange={(picked) => picked !== null && picked !== value && onChange(picked)}
      pickerProps={{ accessibilityLabel: label, prompt: label }}
      touchableWrapperProps={{
        testID: `select ${label}`,
        accessibilityRole: 'combobox',
        accessibilityLabel: label,
        accessibilityValue: { text: (chosen ?? NOTHING_CHOSEN).label },
      }}
    >
      {children}
    </PickerSelect>
  );
};
