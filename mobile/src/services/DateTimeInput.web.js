import moment from 'moment';
import { UnseenControl } from './UnseenControl.web';

const { DATE, DATETIME_LOCAL, TIME } = moment.HTML5_FMT;

const MODES = {
  datetime: { type: 'datetime-local', format: DATETIME_LOCAL, dated: (text) => text },
  time: {
    type: 'time',
    format: TIME,
    dated: (text, value) => `${moment(value).format(DATE)}T${text}`,
  },
};

export const DateTimeInput = ({ mode = 'datetime', value, onChange, label, children }) => {
  const { type, format, dated } = MODES[mode];
  return (
    <UnseenControl
      as="input"
      type={type}
      field={children}
      aria-label={label}
      value={value ? moment(value).format(format) : ''}
      onChange={({ target }) =>
        target.value && onChange(new Date(dated(target.value, value)).getTime())
      }
      onClick={({ target }) => target.showPicker()}
    />
  );
};
