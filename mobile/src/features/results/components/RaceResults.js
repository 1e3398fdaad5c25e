import { SECOND } from '@pigeon-race/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentTabs, Stack } from '../../../components';
import { useResource } from '../../../store/useResource';
import { space } from '../../../theme/theme';
import { race as raceResource } from '../../races/racesSlice';
import { usePrefetchedCategories } from '../useCategoryResults';
import { CategoryResults } from './CategoryResults';

const RACE_POLL_MS = 15 * SECOND;

const tabOf = ({ id, name, colour }) => ({ value: id, label: name, colour });

/** With a `picker` for the race, the categories scroll away under it; else they stay in view. */
export const RaceResults = ({ raceId, picker, ...frame }) => {
  const resource = useResource(raceResource, raceId, { pollMs: RACE_POLL_MS });
  const [chosenId, setChosenId] = useState(null);
  const race = resource.data;
  const categories = race?.categories ?? [];
  const category = categories.find(({ id }) => id === chosenId) ?? categories[0];
  usePrefetchedCategories(race, category);
  const tabs = race && (
    <SegmentTabs tabs={categories.map(tabOf)} value={category.id} onChange={setChosenId} />
  );
  return (
    <CategoryResults
      raceResource={resource}
      category={category}
      subtitle={race?.name}
      toolbar={tabs}
      {...frame}
      top={
        <Stack gap="xs" style={picker && styles.picker}>
          {picker}
          {picker && tabs}
        </Stack>
      }
    />
  );
};

const styles = StyleSheet.create({ picker: { paddingTop: space.md } });
