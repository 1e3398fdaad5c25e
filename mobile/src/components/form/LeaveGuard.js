import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../Dialog';

/** Asks before the screen is left with something typed and not saved. */
export const LeaveGuard = ({ form }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.unsaved, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmDialog
        title="Leave without saving?"
        message="What you typed will be lost."
        confirmTitle="Leave"
        closeTitle="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};
