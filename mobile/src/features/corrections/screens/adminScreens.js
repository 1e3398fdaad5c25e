import { WithRace } from '../../races/components/WithRace';
import { ArrivalChooser, Credit } from '../components/Credit';
import { HandTime } from '../components/HandTime';
import { LiberationForm } from '../components/LiberationForm';
import { LoftPin } from '../components/LoftPin';
import { PostponeForm, TimesForm } from '../components/TimesForm';

/** A screen that draws `Body` for an admin, with its `title`, the `race` and the route's params. */
const adminScreen = (title, Body) =>
  function AdminScreen({ route: { params } }) {
    return (
      <WithRace raceId={params.raceId} title={title} forAdmins>
        {(race) => <Body {...params} title={title} race={race} />}
      </WithRace>
    );
  };

export const ADMIN_SCREENS = {
  RaceTimes: adminScreen('Correct times', TimesForm),
  Postpone: adminScreen('Postpone', PostponeForm),
  Liberation: adminScreen('Move the liberation point', LiberationForm),
  LoftPin: adminScreen("Correct a loft's pin", LoftPin),
  HandTime: adminScreen('Enter a time by hand', HandTime),
  ChooseCredit: adminScreen('Wrong bird named', ArrivalChooser),
  Credit: adminScreen('Credit another bird', Credit),
};
