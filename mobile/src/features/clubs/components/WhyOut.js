import { Notice } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { leaveClub } from '../clubsSlice';
import { whyOutOf } from '../membership';

/** Says that the club rejected or removed me, until I take it off my list. Else draws nothing. */
export const WhyOut = ({ club }) => {
  const { run, busy, error } = useCommand(leaveClub);
  const why = whyOutOf(club);
  if (!why) return null;

  const hide = { title: 'Hide', label: `Hide ${club.name}`, busy, onPress: () => run(club) };
  return (
    <>
      <Notice tone="info" message={why} action={hide} />
      <Notice message={error?.message} />
    </>
  );
};
