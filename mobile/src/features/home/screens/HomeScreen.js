import { Button, EmptyState, LoadState, Screen, SectionTitle } from '../../../components';
import { useResource } from '../../../store/useResource';
import { me } from '../../accounts/accountsSlice';
import { ClockArrivalCards } from '../../arrivals/components/ClockArrivalCards';
import { OutboxSummary } from '../../arrivals/components/OutboxSummary';
import { myBirds } from '../../birds/birdsSlice';
import { LoftHealthCard } from '../../birds/components/LoftHealthCard';
import { ClubCard } from '../../clubs/components/ClubCard';
import { WhyOut } from '../../clubs/components/WhyOut';
import { useResumeInvite } from '../../clubs/heldInvite';
import { isMemberOf } from '../../clubs/membership';
import { useMyClubs } from '../../clubs/useClub';
import { useNotificationOffer } from '../../notices/useNotificationOffer';
import { isFlying } from '../../races/raceStatus';
import { NextRace } from '../components/NextRace';
import { usePrefetch } from '../usePrefetch';

export const HomeScreen = ({ navigation }) => {
  const clubs = useMyClubs();
  const user = useResource(me).data;
  const birdCount = useResource(myBirds).data?.total;
  useResumeInvite(Boolean(user?.loft));
  const raceDay = clubs.data?.items.some(({ nextRace }) => nextRace && isFlying(nextRace));
  // While birds are in the air, nothing may come between the fancier and the camera.
  useNotificationOffer(clubs.data?.total > 0 && !raceDay);
  usePrefetch(clubs.data?.items, raceDay);

  const addBird = birdCount === 0 && (
    <Button
      title="Add your first bird"
      icon="bird"
      onPress={() => navigation.navigate('BirdForm')}
    />
  );
  const findClub = (
    <Button
      kind="secondary"
      title="Find a club"
      icon="magnify"
      onPress={() => navigation.navigate('FindClub')}
    />
  );

  return (
    // The load state is drawn by hand, so that nothing ever pushes Clock Arrival down.
    <Screen
      title="Home"
      subtitle={user?.loftName}
      back={false}
      resource={{ refresh: clubs.refresh }}
    >
      <ClockArrivalCards />
      <OutboxSummary />
      <LoadState resource={clubs} />
      {clubs.data?.total === 0 && (
        <EmptyState
          icon="home-roof"
          title={birdCount === 0 ? 'Welcome to your loft' : 'You are not in a club yet'}
          message="Join a club to enrol your birds in its races, or create your own."
        >
          {addBird}
          {findClub}
        </EmptyState>
      )}
      {clubs.data?.total > 0 && (
        <>
          {addBird}
          <SectionTitle title="My clubs" />
          {clubs.data.items.map((club) => (
            <ClubCard key={club.id} club={club}>
              {isMemberOf(club) && <NextRace race={club.nextRace} />}
              <WhyOut club={club} />
            </ClubCard>
          ))}
          {findClub}
        </>
      )}
      {birdCount > 0 && <LoftHealthCard />}
    </Screen>
  );
};
