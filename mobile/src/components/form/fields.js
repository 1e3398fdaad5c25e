import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateTimeInput } from '../../services/DateTimeInput';
import { SelectInput } from '../../services/SelectInput';
import { space } from '../../theme/theme';
import { formatDayAndTime } from '../../utils/times';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldBox, FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useTidying } from './useTidying';

export const useField = (form, name) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error?.message };
};

/** `tidy` changes the text as it is typed. */
export const TextField = ({ form, name, tidy = String, ...props }) => {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  const text = useTidying(tidy, String(value ?? ''), onChange);
  return <Input ref={ref} {...text} onBlur={onBlur} error={error} {...props} />;
};

const Chosen = ({ icon, text, error }) => (
  <FieldBox icon={icon} error={error}>
    <Text tone={text ? 'text' : 'muted'} numberOfLines={2} style={styles.chosen}>
      {text || 'Choose'}
    </Text>
    <Icon name="chevron-down" />
  </FieldBox>
);

/** A picker that is not part of a form. Each option is { value, label }. */
export const Select = ({ label, icon, hint, error, options, value, onChange }) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <SelectInput label={label} options={options} value={value} onChange={onChange}>
      <Chosen
        icon={icon}
        error={error}
        text={options.find((option) => option.value === value)?.label}
      />
    </SelectInput>
  </FieldFrame>
);

export const SelectField = ({ form, name, ...props }) => {
  const { value, onChange, error } = useField(form, name);
  return <Select value={value} onChange={onChange} error={error} {...props} />;
};

export const DateTimeField = ({ form, name, label, hint, icon = 'calendar-clock' }) => {
  const { value = null, onChange, error } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput label={label} value={value} onChange={onChange}>
        <Chosen icon={icon} error={error} text={value && formatDayAndTime(value)} />
      </DateTimeInput>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({ chosen: { flex: 1, marginVertical: space.xs } });
