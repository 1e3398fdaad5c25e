import { WithRace } from '../../races/components/WithRace';

/** A screen that draws `Body` for an admin, with its `title`, the `race` and the route's params. */
export const adminScreen = (title, Body) =>
  function AdminScreen({ route: { params } }) {
    return (
      <WithRace raceId={params.raceId} title={title} forAdmins>
        {(race) => <Body {...params} title={title} race={race} />}
      </WithRace>
    );
  };
