import moment from 'moment';
import { UnseenControl } from './UnseenControl.web';

export const DateTimeInput = ({ value, onChange, label, children }) => (
  <UnseenControl
    as="input"
    type="datetime-local"
    field={children}
    aria-label={label}
    value={value ? moment(value).format(moment.HTML5_FMT.DATETIME_LOCAL) : ''}
    onChange={({ target }) => target.value && onChange(new Date(target.value).getTime())}
    onClick={({ target }) => target.showPicker()}
  />
);
