import { Button } from '../Button';
import { Notice } from '../Notice';

export const SubmitButton = ({ form, ...button }) => (
  <>
    <Notice tone="warning" message={form.news} />
    <Notice message={form.problem} />
    <Button busy={form.saving} onPress={form.submit} {...button} />
  </>
);
