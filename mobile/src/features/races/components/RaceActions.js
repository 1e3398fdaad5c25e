import { formatCount } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useResource } from '../../../store/useResource';
import { actionsFor } from '../raceActions';
import { pauseRace, publishRace, reopenEntries, resumeRace, waitingCount } from '../racesSlice';
import { isPublished } from '../raceStatus';
import { RACE_POLL_MS } from '../useRace';

const ACTIONS = {
  publish: { title: 'Publish', icon: 'bullhorn-outline', command: publishRace },
  pause: { title: 'Pause', icon: 'pause', command: pauseRace },
  resume: { title: 'Resume', icon: 'play', command: resumeRace },
  reopenEntries: {
    title: 'Reopen entries',
    icon: 'lock-open-variant-outline',
    kind: 'secondary',
    command: reopenEntries,
  },
  sayWhenResumed: { title: 'When did flying resume?', icon: 'clock-edit-outline', to: 'RaceTimes' },
  enrol: { title: 'Enrol birds', icon: 'bird', to: 'Enrol' },
  suggest: { title: 'Suggest birds', icon: 'lightbulb-outline', to: 'Suggestions' },
  review: { title: 'Review arrivals', icon: 'clipboard-check-outline', to: 'Review' },
  results: { title: 'Results', icon: 'podium', to: 'Results' },
};

const CommandButton = ({ raceId, command, ...button }) => {
  const { run, busy, error } = useCommand(command);
  return (
    <>
      <Button busy={busy} onPress={() => run(raceId)} {...button} />
      <Notice message={error?.message} />
    </>
  );
};

/** The first is the screen's main button, unless Clock Arrival stands above it (`clocking`). */
export const RaceActions = ({ race, clocking }) => {
  const navigation = useNavigation();
  const { data } = useResource(waitingCount, race.id, {
    enabled: race.myRole === 'admin' && isPublished(race) && !race.enrolmentOpen,
    pollMs: RACE_POLL_MS,
  });
  const waiting = data?.waiting ?? 0;

  return actionsFor(race, waiting).map((name, index) => {
    const { to, ...action } = ACTIONS[name];
    const button = { kind: index === 0 && !clocking ? 'primary' : 'secondary', ...action };
    if (name === 'review' && waiting > 0) button.title += ` (${formatCount(waiting)})`;
    return to ? (
      <Button key={name} {...button} onPress={() => navigation.navigate(to, { raceId: race.id })} />
    ) : (
      <CommandButton key={name} raceId={race.id} {...button} />
    );
  });
};
