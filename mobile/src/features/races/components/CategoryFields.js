import { LIMITS } from '@pigeon-race/rules';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Button, Notice, SectionTitle, Text, TextField } from '../../../components';
import { newCategory } from '../raceSetup';
import { ColourField } from './ColourField';
import { RemovableCard } from './RemovableCard';

const Category = ({ form, path }) => {
  const field = (name) => ({ form, name: `${path}.${name}` });
  return (
    <>
      <TextField {...field('name')} label="Category name" icon="tag-outline" />
      <ColourField {...field('colour')} />
      <TextField
        {...field('startOffsetMin')}
        label="Start offset (minutes)"
        icon="timer-outline"
        hint="How long after the race's start these birds are let go."
        inputMode="numeric"
      />
      <TextField
        {...field('pointsLadder')}
        label="Points ladder"
        icon="podium"
        hint="Points for first, second and so on, like 10, 5, 2."
        autoCorrect={false}
      />
      <TextField
        {...field('maxPerMember')}
        label="Limit per member"
        icon="account-outline"
        inputMode="numeric"
      />
      <TextField
        {...field('maxTotal')}
        label="Total limit"
        icon="account-group-outline"
        inputMode="numeric"
      />
    </>
  );
};

/** `enteredIds` are the categories that hold entries, and so have to stay. */
export const CategoryFields = ({ form, enteredIds }) => {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'categories', keyName: 'key' });
  const errors = useFormState({ control, name: 'categories' }).errors.categories;

  return (
    <>
      <SectionTitle title="Categories" />
      {fields.map(({ key, id }, index) => (
        <RemovableCard
          key={key}
          title={`Category ${index + 1}`}
          onRemove={fields.length > 1 && !enteredIds.includes(id) && (() => remove(index))}
        >
          {enteredIds.includes(id) && (
            <Text variant="small" tone="muted">
              Birds are entered in it, so it cannot be removed.
            </Text>
          )}
          <Notice message={errors?.[index]?.id?.message} />
          <Category form={form} path={`categories.${index}`} />
        </RemovableCard>
      ))}
      <Notice message={errors?.message} />
      {fields.length < LIMITS.categories && (
        <Button
          kind="secondary"
          icon="plus"
          title="Add a category"
          onPress={() => append(newCategory(form.getValues('categories')))}
        />
      )}
    </>
  );
};
