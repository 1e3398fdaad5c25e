import { distanceM, formatCount } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, LoadState, Notice, SectionTitle, Text } from '../../../components';
import { me } from '../../accounts/accountsSlice';
import { isPublished } from '../../races/raceStatus';
import { EntryCard } from './EntryCard';

const SHOWN = 5;

const LOFT_MOVED = 'Your loft has moved since you enrolled, and entries keep the old position.';

const Entries = ({ race, items }) => {
  const navigation = useNavigation();
  const home = useSelector((state) => me.select(state)?.loft);
  if (items.length === 0) return <Text tone="muted">You have no birds in this race.</Text>;

  const elsewhere = home ? items.filter(({ loft }) => distanceM(loft, home) > 0) : [];
  const withdrawable = race.enrolmentOpen && !elsewhere.some(({ basketed }) => basketed);
  const remedy = withdrawable
    ? 'withdraw the birds and enrol them again'
    : 'ask an admin to correct it';
  const moved = race.status === 'open' && elsewhere.length > 0;
  return (
    <>
      <Notice tone="warning" message={moved && `${LOFT_MOVED} To use the new one, ${remedy}.`} />
      {items.slice(0, SHOWN).map((entry) => (
        <EntryCard key={entry.id} entry={entry} race={race} />
      ))}
      {items.length > SHOWN && (
        <Button
          kind="secondary"
          title={`See all ${formatCount(items.length)} entries`}
          onPress={() => navigation.navigate('Entries', { raceId: race.id })}
        />
      )}
    </>
  );
};

/** The first few of the `entries` resource. The rest have a list of their own. */
export const MyEntries = ({ race, entries }) =>
  isPublished(race) && (
    <>
      <SectionTitle title="My entries" />
      {entries.data ? (
        <Entries race={race} items={entries.data.items} />
      ) : (
        <LoadState resource={entries} />
      )}
    </>
  );
