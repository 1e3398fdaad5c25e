import { formatMetres, formatVelocity } from '@pigeon-race/rules';
import { ListCard, Text } from '../../../components';
import { formatDay } from '../../../utils/times';

const UNPLACED = {
  open: 'Entered, not flown yet',
  live: 'Race under way',
  paused: 'Race under way',
  cancelled: 'Race cancelled',
};

export const HistoryCard = ({
  flight: { raceName, raceStatus, categoryName, startAt, distanceM, position, velocityMpm },
}) => (
  <ListCard
    title={raceName}
    subtitle={`${categoryName} · ${formatDay(startAt)} · ${formatMetres(distanceM)}`}
  >
    <Text variant="strong" tone={position ? 'accent' : 'muted'}>
      {position
        ? `Position ${position} · ${formatVelocity(velocityMpm)} m/min`
        : (UNPLACED[raceStatus] ?? 'No result')}
    </Text>
  </ListCard>
);
