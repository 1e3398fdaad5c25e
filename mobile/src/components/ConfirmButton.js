import { useState } from 'react';
import { useCommand } from '../store/useCommand';
import { Button } from './Button';
import { ConfirmDialog } from './Dialog';

/** A button that asks `question` ({ title, message, confirmTitle }) before it runs a command. */
export const ConfirmButton = ({ command, argument, question, onDone, ...button }) => {
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useCommand(command);

  const confirm = async () => {
    const outcome = await run(argument);
    if (outcome.error) return;
    setAsking(false);
    onDone?.(outcome.value);
  };

  return (
    <>
      <Button kind="danger" onPress={() => setAsking(true)} {...button} />
      {asking && (
        <ConfirmDialog
          {...question}
          busy={busy}
          error={error}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
