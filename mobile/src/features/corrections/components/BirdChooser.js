import { basketingList } from '../../basketing/basketingSlice';
import { Chooser } from './Chooser';

export const birdCard = ({ ring, colour, ownerName }) => ({
  title: ring,
  subtitle: [colour, ownerName].filter(Boolean).join(' · '),
});

/** Among the birds entered in the race, or those of the one fancier `userId`. */
export const BirdChooser = ({ race, userId, ...chooser }) => (
  <Chooser
    subtitle={race.name}
    list={basketingList}
    argument={{ raceId: race.id, userId }}
    searchLabel="Search by ring"
    keyOf={({ birdId }) => birdId}
    cardOf={birdCard}
    {...chooser}
  />
);
