import { ArrivalChooser, Credit } from '../components/Credit';
import { HandTime } from '../components/HandTime';
import { LiberationForm } from '../components/LiberationForm';
import { LoftPin } from '../components/LoftPin';
import { PostponeForm, TimesForm } from '../components/TimesForm';
import { adminScreen } from './adminScreen';

export const correctionRoutes = [
  ['RaceTimes', 'times', 'Correct times', TimesForm],
  ['Postpone', 'postpone', 'Postpone', PostponeForm],
  ['Liberation', 'liberation', 'Move the liberation point', LiberationForm],
  ['LoftPin', 'loft-pin', "Correct a loft's pin", LoftPin],
  ['HandTime', 'hand-time', 'Enter a time by hand', HandTime],
  ['ChooseCredit', 'credit', 'Wrong bird named', ArrivalChooser],
  ['Credit', 'credit/:arrivalId', 'Credit another bird', Credit],
].map(([name, path, title, Body]) => ({
  name,
  path: `races/:raceId/${path}`,
  component: adminScreen(title, Body),
}));
