import { MINUTE } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Stack, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { countOf } from '../../../utils/words';
import { enteredRaces } from '../arrivalsSlice';
import { useClockable } from '../useArrivals';
import { useWarmGps } from '../usePhoneState';
import { WaitingShots } from './WaitingShots';

const BUTTONS = {
  live: { title: 'Clock Arrival', large: true },
  doubt: { title: 'Clock Arrival', kind: 'secondary' },
  late: { title: 'Clock a late bird', kind: 'plain' },
};

const REMARKS = {
  live: ({ clubName, birds }) => `${clubName} · ${countOf(birds.length, 'bird')} entered`,
  doubt: () => 'With no signal, this phone cannot be sure whether the race is on.',
  late: ({ clubName }) => `${clubName} · closed`,
};

/** `offer` is as `useClockable` gives it. */
export const ClockArrivalButton = ({ raceId, offer }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Capture', { raceId });
  return <Button icon="camera" onPress={open} {...BUTTONS[offer]} />;
};

const RaceCard = ({ race, offer }) => (
  <Card highlighted={offer === 'live'}>
    <Stack gap="xs">
      <Text variant={offer === 'live' ? 'title' : 'strong'} numberOfLines={2}>
        {race.name}
      </Text>
      <Text tone="muted">{REMARKS[offer](race)}</Text>
    </Stack>
    <ClockArrivalButton raceId={race.id} offer={offer} />
  </Card>
);

export const ClockArrivalCards = () => {
  const { data } = useResource(enteredRaces, undefined, { pollMs: MINUTE });
  const clockable = useClockable(data?.items ?? []);
  useWarmGps(clockable.some(({ offer }) => offer === 'live'));
  const cards = (wanted) =>
    clockable
      .filter(({ offer }) => offer === wanted)
      .map((it) => <RaceCard key={it.race.id} {...it} />);

  return (
    <>
      {cards('live')}
      <WaitingShots />
      {cards('doubt')}
      {cards('late')}
    </>
  );
};
