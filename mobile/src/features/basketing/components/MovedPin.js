import { formatMetres } from '@pigeon-race/rules';
import { Notice } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { confirmPin } from '../basketingSlice';

export const MovedPin = ({ raceId, loft: { userId, ownerName, movedM }, locked }) => {
  const { run, busy, error } = useCommand(confirmPin);
  const confirm = {
    title: 'Confirm',
    label: `Confirm the pin of ${ownerName}`,
    busy,
    onPress: () => run({ raceId, userId }),
  };
  return (
    <>
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        message={`The pin has moved ${formatMetres(movedM)} since their last race.`}
        action={!locked && confirm}
      />
      <Notice message={error?.message} />
    </>
  );
};
