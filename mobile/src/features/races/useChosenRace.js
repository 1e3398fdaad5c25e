import { useState } from 'react';
import { useResource } from '../../store/useResource';
import { useFromNow } from '../time/useNow';
import { clubRaces } from './racesSlice';
import { isFlying, isPublished, statusAt } from './raceStatus';

/** The list has the latest start first, so the next race is its last open one. */
const mostTopical = (races, now) =>
  races.find((race) => isFlying({ status: statusAt(race, now) })) ??
  races.find(({ status }) => status === 'closed') ??
  races.at(-1);

/** `pickerProps` go to a RacePicker. `raceId` is undefined while the club has no published race. */
export const useChosenRace = (clubId) => {
  const races = useResource(clubRaces, clubId);
  const [pickedId, setPickedId] = useState(null);
  const published = races.data?.items.filter(isPublished) ?? [];
  const picked = published.find(({ id }) => id === pickedId);
  const raceId = useFromNow((now) => (picked ?? mostTopical(published, now))?.id);
  return { races, raceId, pickerProps: { clubId, value: raceId, onChange: setPickedId } };
};
