import { useMemo } from 'react';
import { Enrolment } from '../components/Enrolment';
import { WhileEnrolling } from '../components/WhileEnrolling';

/** `suggested` is bird ids joined by commas, since a route's params are also its link. */
export const EnrolScreen = ({ route }) => {
  const { raceId, suggested } = route.params;
  const suggestedIds = useMemo(() => suggested?.split(','), [suggested]);
  return (
    <WhileEnrolling raceId={raceId} title="Enrol birds">
      {(race) => <Enrolment race={race} suggestedIds={suggestedIds} />}
    </WhileEnrolling>
  );
};
