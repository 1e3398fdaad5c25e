import { capitalise } from '../../utils/words';

export const describeBird = ({ colour, sex, birthYear }) =>
  [capitalise(colour), sex === 'unknown' ? 'Sex unknown' : capitalise(sex), birthYear].join(' · ');
