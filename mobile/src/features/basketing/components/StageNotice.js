import { Notice } from '../../../components';
import { settledAs } from '../../races/settled';

/** What the race's stage means for basketing, once that is no longer the usual. */
export const StageNotice = ({ race }) => {
  const settled = settledAs(race);
  if (settled) {
    return <Notice tone="info" message={`This race is ${settled}, so its basketing is fixed.`} />;
  }
  if (race.status === 'open' || race.status === 'draft') return null;
  return (
    <Notice
      tone="warning"
      message='The race has started. A bird basketed or sealed now is flagged "basketed late".'
    />
  );
};
