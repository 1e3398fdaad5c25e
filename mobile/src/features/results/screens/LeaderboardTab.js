import { useState } from 'react';
import { EmptyState, Screen, SegmentTabs } from '../../../components';
import { RacePicker } from '../../races/components/RacePicker';
import { useChosenRace } from '../../races/useChosenRace';
import { Standings } from '../../standings/components/Standings';
import { RaceResults } from '../components/RaceResults';

const VIEWS = [
  { value: 'race', label: 'By race' },
  { value: 'year', label: 'Points for the year' },
];

export const LeaderboardTab = ({ club }) => {
  const [view, setView] = useState('race');
  const { races, raceId, pickerProps } = useChosenRace(club.id);
  const toolbar = <SegmentTabs tabs={VIEWS} value={view} onChange={setView} />;

  if (view === 'year') return <Standings clubId={club.id} toolbar={toolbar} />;
  if (raceId) {
    return (
      <RaceResults raceId={raceId} toolbar={toolbar} picker={<RacePicker {...pickerProps} />} />
    );
  }
  return (
    <Screen resource={races} toolbar={toolbar}>
      {() => (
        <EmptyState
          icon="podium"
          title="No results yet"
          message="Positions appear here once the club has flown a race."
        />
      )}
    </Screen>
  );
};
