import { useNavigation } from '@react-navigation/native';
import { Button, SectionTitle } from '../../../components';
import { useClockable, useRaceClocking } from '../useArrivals';
import { ArrivalCard } from './ArrivalCard';
import { ClockArrivalButton } from './ClockArrivalCards';
import { Readiness } from './Readiness';

const ARRIVALS_SHOWN = 5;

/** A fancier's own part of the race screen. `children` go under Clock Arrival. */
export const RaceClocking = ({ race: { id, status }, children }) => {
  const navigation = useNavigation();
  const { race, rows } = useRaceClocking(id, { poll: status !== 'open' });
  const [started] = useClockable(race ? [race] : []);
  const showAll = () => navigation.popTo('Main', { screen: 'Arrivals' });

  return (
    <>
      {started && <ClockArrivalButton raceId={id} />}
      {children}
      {race && <Readiness loft={race.birds[0].loft} />}
      {rows.length > 0 && <SectionTitle title="My arrivals" />}
      {rows.slice(0, ARRIVALS_SHOWN).map((row) => (
        <ArrivalCard key={row.id} row={row} inRace />
      ))}
      {rows.length > ARRIVALS_SHOWN && (
        <Button kind="secondary" title="See all my arrivals" onPress={showAll} />
      )}
    </>
  );
};
