import { ListScreen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { race } from '../../races/racesSlice';
import { LogLine } from '../components/LogLine';
import { raceLog } from '../raceLogSlice';

const EMPTY = {
  icon: 'history',
  title: 'Nothing logged yet',
  message: 'Every decision, pause and correction is kept here, with who made it.',
};

/** With an `arrivalId` and its `ring`, only that arrival's lines. */
export const RaceLogScreen = ({ route }) => {
  const { raceId, arrivalId, ring } = route.params;
  const log = useResource(raceLog, { raceId, arrivalId });
  const raceName = useResource(race, raceId).data?.name;

  return (
    <ListScreen
      title={ring ? `Log of ${ring}` : 'Race log'}
      subtitle={raceName}
      resource={log}
      renderItem={(line) => <LogLine line={line} />}
      empty={EMPTY}
    />
  );
};
