import { memo } from 'react';
import { ListCard, Stack, Text } from '../../../components';
import { changesOf, formatLogTime } from '../logText';

const ACTIONS = {
  published: { icon: 'calendar-check', iconTone: 'info' },
  paused: { icon: 'pause-circle-outline', iconTone: 'warning' },
  resumed: { icon: 'play-circle-outline', iconTone: 'good' },
  closed: { icon: 'flag-checkered', iconTone: 'muted' },
  corrected: { icon: 'clock-edit-outline', iconTone: 'info', subject: 'Times' },
  approved: { icon: 'check-circle-outline', iconTone: 'good' },
  confirmed: { icon: 'check-all', iconTone: 'good' },
  rejected: { icon: 'close-circle-outline', iconTone: 'bad' },
  reversed: { icon: 'undo', iconTone: 'warning' },
};

const Change = ({ name, was, now }) => (
  <Stack gap="none">
    <Text variant="label">
      {name}: {now}
    </Text>
    <Text variant="small" tone="muted">
      Was {was}
    </Text>
  </Stack>
);

export const LogLine = memo(({ line: { at, byName, action, ring, reason, detail } }) => {
  const { subject = ring ?? 'Race', ...look } = ACTIONS[action] ?? {};
  return (
    <ListCard
      {...look}
      title={`${subject} ${action}`}
      subtitle={`${byName} · ${formatLogTime(at)}`}
    >
      {Boolean(reason) && <Text>{reason}</Text>}
      {action === 'corrected' &&
        changesOf(detail).map((change) => <Change key={change.name} {...change} />)}
    </ListCard>
  );
});
