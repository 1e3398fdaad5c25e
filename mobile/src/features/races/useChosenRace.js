import { useState } from 'react';
import { useResource } from '../../store/useResource';
import { clubRaces } from './racesSlice';
import { isFlying, isPublished } from './raceStatus';

/** The list has the latest start first, so the next race is its last open one. */
const mostTopical = (races) =>
  races.find(isFlying) ?? races.find(({ status }) => status === 'closed') ?? races.at(-1);

/** `pickerProps` go to a RacePicker. `raceId` is undefined while the club has no published race. */
export const useChosenRace = (clubId) => {
  const races = useResource(clubRaces, clubId);
  const [pickedId, setPickedId] = useState(null);
  const published = races.data?.items.filter(isPublished) ?? [];
  const raceId = (published.find(({ id }) => id === pickedId) ?? mostTopical(published))?.id;
  return { races, raceId, pickerProps: { clubId, value: raceId, onChange: setPickedId } };
};
