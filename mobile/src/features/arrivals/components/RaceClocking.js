import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, SectionTitle } from '../../../components';
import { keepAwake } from '../../../services/keepAwake';
import { useClockable, useRaceClocking } from '../useArrivals';
import { ArrivalCard } from './ArrivalCard';
import { ClockArrivalButton } from './ClockArrivalCards';
import { Readiness } from './Readiness';

const ARRIVALS_SHOWN = 5;

/** A fancier's own part of the race screen. `children` go under Clock Arrival. */
export const RaceClocking = ({ race: { id, status }, children }) => {
  const navigation = useNavigation();
  const { race, rows } = useRaceClocking(id, { poll: status !== 'open' });
  const [clockable] = useClockable(race ? [race] : []);
  const offer = clockable && (status === 'closed' ? 'late' : clockable.offer);
  // An iPhone that locks loses the proof of its clock, and any phone loses GPS.
  useFocusEffect(useCallback(() => (offer === 'live' ? keepAwake() : undefined), [offer]));
  const showAll = () => navigation.popTo('Main', { screen: 'Arrivals' });

  return (
    <>
      {offer && <ClockArrivalButton raceId={id} offer={offer} />}
      {children}
      {race && status !== 'closed' && <Readiness race={race} />}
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
