import { useSelector } from 'react-redux';
import { ConfirmButton } from '../../../components';
import { countOf } from '../../../utils/words';
import { selectUnsentCount } from '../../arrivals/outboxSlice';
import { signOut } from '../../accounts/accountsSlice';

const unsentWarning = (count) =>
  `This phone has ${countOf(count, 'arrival')} still to send. Nothing is deleted, but nothing is sent until you sign in here again. `;

export const SignOutButton = () => {
  const unsent = useSelector(selectUnsentCount);
  return (
    <ConfirmButton
      title="Sign out"
      icon="logout"
      command={signOut}
      question={{
        title: 'Sign out?',
        message: `${unsent > 0 ? unsentWarning(unsent) : ''}You will need a connection to sign in again.`,
        confirmTitle: 'Yes, sign out',
      }}
    />
  );
};
