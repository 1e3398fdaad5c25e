import { ConfirmDialog } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { unbasketBird } from '../basketingSlice';

export const UntickDialog = ({
  raceId,
  bird: { userId, birdId, ring, sealed },
  onDone,
  onClose,
}) => {
  const { run, busy, error } = useCommand(unbasketBird);
  const confirm = async () => {
    const outcome = await run({ raceId, userId, birdId });
    if (!outcome.error) onDone();
  };
  return (
    <ConfirmDialog
      title={`Take ${ring} out of the basket?`}
      message={sealed && 'Its seal is forgotten too.'}
      confirmTitle="Take it out"
      busy={busy}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
};
