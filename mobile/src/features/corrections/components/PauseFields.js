import { LIMITS } from '@pigeon-race/rules';
import { useFieldArray } from 'react-hook-form';
import { Button, SectionTitle } from '../../../components';
import { RemovableCard } from '../../races/components/RemovableCard';
import { TimeField } from './TimeField';

export const PauseFields = ({ form }) => {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'pauses' });
  return (
    <>
      <SectionTitle title="Pauses" />
      {fields.map(({ id }, index) => (
        <RemovableCard key={id} title={`Pause ${index + 1}`} onRemove={() => remove(index)}>
          <TimeField form={form} name={`pauses.${index}.from`} label="Paused at" />
          <TimeField
            form={form}
            name={`pauses.${index}.to`}
            label="Resumed at"
            emptyHint="While this is empty, the race counts as still paused."
          />
        </RemovableCard>
      ))}
      {fields.length < LIMITS.pauses && (
        <Button
          kind="secondary"
          icon="plus"
          title="Add a pause"
          onPress={() => append({ from: null, to: null })}
        />
      )}
    </>
  );
};
