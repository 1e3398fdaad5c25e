import { EmptyState, Screen } from '../../../components';
import { useRace } from '../useRace';

/** Calls `children` with the race once it is here, and until then draws a screen under `title`. */
export const WithRace = ({ raceId, title, forAdmins, children }) => {
  const resource = useRace(raceId);
  const race = resource.data;
  if (race && (!forAdmins || race.myRole === 'admin')) return children(race);
  return (
    <Screen title={title} resource={resource}>
      {() => <EmptyState icon="lock-outline" title="Only the club's admins can do this" />}
    </Screen>
  );
};
