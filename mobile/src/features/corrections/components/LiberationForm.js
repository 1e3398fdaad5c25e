import { liberationSchema } from '@pigeon-race/rules';
import { FormScreen, PositionField, Text } from '../../../components';
import { correctRace } from '../correctionsSlice';
import { useCorrectionForm } from '../useCorrectionForm';
import { CorrectionEnd } from './CorrectionEnd';

export const LiberationForm = ({ title, race }) => {
  const form = useCorrectionForm({
    schema: liberationSchema,
    defaultValues: { liberation: race.liberation },
    requestsOf: (data) => [{ method: 'put', url: `/races/${race.id}/liberation`, data }],
    command: correctRace,
  });
  return (
    <FormScreen title={title} subtitle={race.name}>
      <Text tone="muted">Every loft&apos;s distance is measured again from the new point.</Text>
      <PositionField
        form={form}
        name="liberation"
        label="Where the birds went up"
        pinLabel="Liberation"
        reference={{ position: race.liberation, name: 'the present point' }}
      />
      <CorrectionEnd form={form} title="Save liberation point" />
    </FormScreen>
  );
};
