import { Notice } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useSteady } from '../../../utils/useSteady';
import { closeEntries, reopenEntries } from '../../races/racesSlice';

const OPEN = {
  command: closeEntries,
  icon: 'lock-open-variant-outline',
  message: 'Entries are open.',
  title: 'Close entries',
};

const CLOSED = {
  command: reopenEntries,
  icon: 'lock-outline',
  message: 'Entries are closed.',
  title: 'Reopen entries',
};

export const EntriesClosure = ({ race }) => {
  const { command, title, ...notice } = race.enrolmentOpen ? OPEN : CLOSED;
  const { run, busy, error } = useCommand(command);
  // The second tap of a double tap would undo the first.
  const disabled = !useSteady(title);
  return (
    <>
      <Notice
        tone="info"
        {...notice}
        action={{ title, busy, disabled, onPress: () => run(race.id) }}
      />
      <Notice message={error?.message} />
    </>
  );
};
