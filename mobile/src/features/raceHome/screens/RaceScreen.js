import { Screen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { RaceClocking } from '../../arrivals/components/RaceClocking';
import { PutRight } from '../../corrections/components/PutRight';
import { MyEntries } from '../../entries/components/MyEntries';
import { myEntries } from '../../entries/entriesSlice';
import { CategoryList } from '../../races/components/CategoryList';
import { CorrectionsCard } from '../../races/components/CorrectionsCard';
import { FlightCard } from '../../races/components/FlightCard';
import { RaceActions } from '../../races/components/RaceActions';
import { RaceAdmin } from '../../races/components/RaceAdmin';
import { RaceSummary } from '../../races/components/RaceSummary';
import { TimesCard } from '../../races/components/TimesCard';
import { isFlying, isPublished } from '../../races/raceStatus';
import { useRace } from '../../races/useRace';

export const RaceScreen = ({ route }) => {
  const { raceId } = route.params;
  const resource = useRace(raceId);
  const entries = useResource(myEntries, raceId);

  return (
    <Screen
      title={resource.data?.name ?? 'Race'}
      subtitle={resource.data?.clubName}
      resource={resource}
    >
      {(race) => (
        <>
          <RaceSummary race={race} />
          <RaceClocking race={race}>
            <RaceActions race={race} clocking={isFlying(race) && entries.data?.total > 0} />
            {race.enrolmentOpen && <MyEntries race={race} entries={entries} />}
          </RaceClocking>
          <TimesCard race={race} />
          <CorrectionsCard race={race} />
          <FlightCard race={race} entry={entries.data?.items[0]} />
          <CategoryList race={race} />
          {!race.enrolmentOpen && <MyEntries race={race} entries={entries} />}
          {race.myRole === 'admin' && <RaceAdmin race={race} />}
          {race.myRole === 'admin' && isPublished(race) && <PutRight race={race} />}
        </>
      )}
    </Screen>
  );
};
