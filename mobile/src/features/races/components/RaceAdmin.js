import { useNavigation } from '@react-navigation/native';
import { Button, ConfirmButton, SectionTitle } from '../../../components';
import { closeEntries, closeRace, deleteDraft } from '../racesSlice';
import { isFlying, isPublished } from '../raceStatus';

export const RaceAdmin = ({ race }) => {
  const navigation = useNavigation();
  const published = isPublished(race);
  const link = (to, title, icon, params = { raceId: race.id }) => (
    <Button
      kind="secondary"
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(to, params)}
    />
  );

  return (
    <>
      <SectionTitle title="For admins" />
      {(!published || race.status === 'open') && link('RaceForm', 'Edit race', 'pencil-outline')}
      {published && link('Basketing', 'Basketing', 'basket-outline')}
      {published && link('RaceLog', 'Race log', 'history')}
      {link('RaceForm', 'Copy race', 'content-copy', { copyId: race.id })}
      {race.enrolmentOpen && (
        <ConfirmButton
          kind="secondary"
          title="Close entries"
          icon="lock-outline"
          command={closeEntries}
          argument={race.id}
          question={{
            title: 'Close entries now?',
            message: 'Nobody can then enter or withdraw a bird, unless you reopen them.',
            confirmTitle: 'Yes, close entries',
            kind: 'primary',
          }}
        />
      )}
      {isFlying(race) && (
        <ConfirmButton
          title="Close race"
          icon="flag-checkered"
          command={closeRace}
          argument={race.id}
          question={{
            title: 'Close this race?',
            message:
              'Flying ends now. Birds that are already clocked can still be sent and reviewed.',
            confirmTitle: 'Yes, close',
          }}
        />
      )}
      {!published && (
        <ConfirmButton
          title="Delete draft"
          icon="delete-outline"
          command={deleteDraft}
          argument={race.id}
          question={{
            title: 'Delete this draft?',
            message: `${race.name} and its categories will be gone.`,
            confirmTitle: 'Yes, delete',
          }}
          onDone={() => navigation.goBack()}
        />
      )}
    </>
  );
};
