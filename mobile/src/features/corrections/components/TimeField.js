import { MINUTE } from '@pigeon-race/rules';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../../../components';
import { formatClockTime } from '../../../utils/times';

/** A picker shows whole minutes, but a pause is kept to the instant at which it was pressed. */
export const TimeField = ({ emptyHint, ...field }) => {
  const time = useWatch({ control: field.form.control, name: field.name });
  const exactHint = time % MINUTE > 0 && `Recorded at ${formatClockTime(time)}.`;
  return <DateTimeField {...field} hint={time ? exactHint : emptyHint} />;
};
