import { UnseenControl } from './UnseenControl.web';

export const SelectInput = ({ value, onChange, options, label, children }) => {
  const optionFor = (text) => options.find((option) => String(option.value) === text);
  const isChosen = Boolean(optionFor(String(value)));
  return (
    <UnseenControl
      as="select"
      field={children}
      aria-label={label}
      value={isChosen ? String(value) : ''}
      onChange={({ target }) => onChange(optionFor(target.value).value)}
    >
      {!isChosen && (
        <option value="" disabled>
          Choose…
        </option>
      )}
      {options.map((option) => (
        <option key={option.value} value={String(option.value)}>
          {option.label}
        </option>
      ))}
    </UnseenControl>
  );
};
