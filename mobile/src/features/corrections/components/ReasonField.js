import { TextField } from '../../../components';

export const ReasonField = ({ form }) => (
  <TextField
    form={form}
    name="reason"
    label="Reason"
    icon="comment-text-outline"
    hint="Every member sees this."
    multiline
  />
);
