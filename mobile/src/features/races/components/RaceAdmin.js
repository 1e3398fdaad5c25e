import { useNavigation } from '@react-navigation/native';
import { Button, ConfirmButton, SectionTitle } from '../../../components';
import { closeRace, deleteDraft } from '../racesSlice';
import { isFlying, isPublished } from '../raceStatus';

export const RaceAdmin = ({ race }) => {
  const navigation = useNavigation();
  const published = isPublished(race);
  const link = (to, title, icon) => (
    <Button
      kind="secondary"
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(to, { raceId: race.id })}
    />
  );

  return (
    <>
      <SectionTitle title="For admins" />
      {(!published || race.enrolmentOpen) && link('RaceForm', 'Edit race', 'pencil-outline')}
      {published && link('RaceTimes', 'Correct times', 'clock-edit-outline')}
      {published && link('RaceLog', 'Race log', 'history')}
      {isFlying(race) && (
        <ConfirmButton
          title="Close race"
          icon="flag-checkered"
          command={closeRace}
          argument={race.id}
          question={{
            title: 'Close this race?',
            message:
              'Flying ends now, and it cannot be reopened. Birds that are already clocked can still be sent and reviewed.',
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
