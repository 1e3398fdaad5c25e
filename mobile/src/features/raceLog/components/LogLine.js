import { memo } from 'react';
import { ListCard, Text } from '../../../components';
import { describeLine } from '../logText';

const ICONS = {
  published: ['calendar-check', 'info'],
  edited: ['pencil-outline', 'info'],
  'entries closed': ['lock-outline', 'muted'],
  'entries reopened': ['lock-open-variant-outline', 'info'],
  basketed: ['basket-outline', 'good'],
  unbasketed: ['basket-off-outline', 'warning'],
  'own loft confirmed': ['map-marker-check-outline', 'warning'],
  'loft confirmed': ['map-marker-check-outline', 'good'],
  paused: ['pause-circle-outline', 'warning'],
  resumed: ['play-circle-outline', 'good'],
  closed: ['flag-checkered', 'muted'],
  approved: ['check-circle-outline', 'good'],
  confirmed: ['check-all', 'good'],
  rejected: ['close-circle-outline', 'bad'],
  reversed: ['undo', 'warning'],
  'wrong bird reported': ['swap-horizontal', 'warning'],
  corrected: ['clock-edit-outline', 'info'],
  rescheduled: ['calendar-arrow-right', 'info'],
  'liberation moved': ['map-marker-distance', 'info'],
  'loft corrected': ['home-edit-outline', 'info'],
  'entered by hand': ['pencil-plus-outline', 'info'],
  credited: ['swap-horizontal', 'info'],
  cancelled: ['cancel', 'bad'],
  'made final': ['seal-variant', 'good'],
  reopened: ['undo', 'warning'],
};

export const LogLine = memo(({ line }) => {
  const [icon, iconTone] = ICONS[line.action] ?? [];
  const { title, subtitle, changes } = describeLine(line);
  return (
    <ListCard icon={icon} iconTone={iconTone} title={title} subtitle={subtitle}>
      {changes.map((change) => (
        <Text key={change} variant="small">
          {change}
        </Text>
      ))}
      {Boolean(line.reason) && <Text>{line.reason}</Text>}
    </ListCard>
  );
});
