import { useState } from 'react';
import { useResource } from '../../store/useResource';
import { useFromNow } from '../time/useNow';
import { clubRaces } from './racesSlice';
import { isFlying, isPublished, statusAt } from './raceStatus';

/** The list has the latest start first, so the next race is its last open one. */
const mostTopical = (races, now) =>
  races.find((race) => isFlying({ status: statusAt(race, now) })) ??
  races.find(({ status }) => status === 'closed') ??
  races.findLast(({ status }) => status === 'open') ??
  races[0];

/**
 * `preferredId` if it is given, or else the race of the moment, which is then held so that it never
 * changes under its reader. `pickerProps` go to a RacePicker. `raceId` is undefined while the club
 * has no published race.
 */
export const useChosenRace = (clubId, preferredId) => {
  const races = useResource(clubRaces, clubId);
  const [heldId, setHeldId] = useState();
  const published = races.data?.items.filter(isPublished) ?? [];
  const withId = (raceId) => published.find(({ id }) => id === raceId);
  const chosen = withId(preferredId) ?? withId(heldId);
  const raceId = useFromNow((now) => (chosen ?? mostTopical(published, now))?.id);
  if (raceId && !chosen) setHeldId(raceId);
  return { races, raceId, pickerProps: { clubId, value: raceId, onChange: setHeldId } };
};
