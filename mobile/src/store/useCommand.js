import { useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * A command behind a button. `run` resolves to { value } or { error } and never rejects.
 * Forms dispatch their own, through useSchemaForm.
 */
export const useCommand = (command) => {
  const dispatch = useDispatch();
  const [state, setState] = useState({ busy: false, error: null });

  const run = async (argument) => {
    setState({ busy: true, error: null });
    const { payload, error = null } = await dispatch(command(argument));
    setState({ busy: false, error });
    return error ? { error } : { value: payload };
  };

  return { ...state, run };
};
