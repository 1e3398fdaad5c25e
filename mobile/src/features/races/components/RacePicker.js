import { Select } from '../../../components';
import { useResource } from '../../../store/useResource';
import { formatDay } from '../../../utils/times';
import { clubRaces } from '../racesSlice';
import { isPublished } from '../raceStatus';

// A Select takes null to mean that nothing is chosen yet.
const NO_RACE = { value: 'none', label: 'No race' };

const optionOf = ({ id, name, startAt }) => ({
  value: id,
  label: `${name} · ${formatDay(startAt)}`,
});

/** Picks the id of one of a club's published races, or null where it is `optional`. */
export const RacePicker = ({ clubId, value, onChange, label = 'Race', optional, ...select }) => {
  const { data } = useResource(clubRaces, clubId);
  const options = (data?.items ?? []).filter(isPublished).map(optionOf);
  return (
    <Select
      label={label}
      icon="flag-checkered"
      options={optional ? [NO_RACE, ...options] : options}
      value={value ?? NO_RACE.value}
      onChange={(picked) => onChange(picked === NO_RACE.value ? null : picked)}
      {...select}
    />
  );
};
