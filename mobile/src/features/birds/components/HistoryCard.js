import { formatMetres, formatVelocity } from '@pigeon-race/rules';
import { ListCard, Text } from '../../../components';
import { formatDay } from '../../../utils/times';

export const HistoryCard = ({
  flight: { raceName, categoryName, startAt, distanceM, position, velocityMpm },
}) => (
  <ListCard
    title={raceName}
    subtitle={`${categoryName} · ${formatDay(startAt)} · ${formatMetres(distanceM)}`}
  >
    <Text variant="strong" tone={position ? 'accent' : 'muted'}>
      {position ? `Position ${position} · ${formatVelocity(velocityMpm)} m/min` : 'No result'}
    </Text>
  </ListCard>
);
