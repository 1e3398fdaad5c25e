import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSchemaForm } from '../../components';
import { previewCorrection } from './correctionsSlice';

const NOT_YET = { error: {} };

/**
 * A form whose values become `requestsOf(values)`, and are saved by `command`. If leading places
 * would change, it gives them as `changes` instead. Submitting while they are shown saves.
 */
export const useCorrectionForm = ({ schema, defaultValues, requestsOf, command }) => {
  const navigation = useNavigation();
  const [shown, setShown] = useState(null);

  const save = (values) => async (dispatch) => {
    const requests = requestsOf(values);
    const key = JSON.stringify(requests);
    setShown(null);
    if (key === shown?.key) return dispatch(command(requests));

    const { payload: changes, error } = await dispatch(previewCorrection(requests));
    if (error) return { error };
    if (changes.length === 0) return dispatch(command(requests));
    setShown({ key, changes });
    return NOT_YET;
  };

  const form = useSchemaForm({
    schema,
    defaultValues: { ...defaultValues, reason: '' },
    save,
    onSaved: () => navigation.goBack(),
  });

  return { ...form, changes: shown?.changes, dismissChanges: () => setShown(null) };
};
