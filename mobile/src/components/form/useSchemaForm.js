import { checkInput } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

// The server's own check, so that both sides give one message for one mistake.
const resolverOf = (schema) => (input) => {
  const { value = {}, fields = {} } = checkInput(schema, input);
  const errors = {};
  Object.entries(fields).forEach(([path, message]) =>
    set(errors, path, { type: 'schema', message }),
  );
  return { values: value, errors };
};

/**
 * A form that is checked by `schema` and saved by the thunk that `save(values)` gives. A refusal
 * shows beside its field, or else in `problem`, and what was typed stays. `onSaved` gets the reply.
 * `onRefused` sees a refusal first, and gives true if it has dealt with it.
 */
export const useSchemaForm = ({ schema, defaultValues, save, onSaved, onRefused }) => {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues, resolver: resolverOf(schema) });
  const [{ problem, saved }, setOutcome] = useState({});
  const { isDirty, isSubmitting } = form.formState;

  const refuse = ({ message, fields = {} }) => {
    const placed = Object.entries(fields).filter(
      ([path]) => path && get(form.getValues(), path) !== undefined,
    );
    placed.forEach(([path, text]) => form.setError(path, { message: text }, { shouldFocus: true }));
    setOutcome({ problem: placed.length > 0 ? null : message });
  };

  const submit = form.handleSubmit(
    async (values) => {
      setOutcome({});
      const { payload, error } = await dispatch(save(values));
      if (!error) setOutcome({ saved: { reply: payload } });
      else if (!onRefused?.(error)) refuse(error);
    },
    () => setOutcome({}),
  );

  // After the render that lifts the question about leaving, since onSaved often leaves.
  const finish = useLatestCallback((reply) => onSaved?.(reply));
  useEffect(() => {
    if (saved) finish(saved.reply);
  }, [saved, finish]);

  return { ...form, submit, problem, saving: isSubmitting, unsaved: isDirty && !saved };
};
