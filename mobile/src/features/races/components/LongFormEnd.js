import { useFormState } from 'react-hook-form';
import { LeaveGuard, Notice, SubmitButton } from '../../../components';

/** A wrong date cannot take the focus, and may be several screens above the button. */
export const LongFormEnd = ({ form, ...button }) => {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <Notice
        message={
          Object.keys(errors).length > 0 && 'Not saved. See the messages under the fields above.'
        }
      />
      <SubmitButton form={form} {...button} />
      <LeaveGuard form={form} />
    </>
  );
};
