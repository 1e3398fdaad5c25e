import { memo } from 'react';
import { ListScreen } from '../../../components';
import { ArrivalCard } from '../components/ArrivalCard';
import { OutboxSummary } from '../components/OutboxSummary';
import { useMyArrivals } from '../useArrivals';

const NONE_YET = {
  icon: 'timer-outline',
  title: 'No arrivals yet',
  message: 'On race day, tap Clock Arrival on Home. Each bird that you clock shows here.',
};

const Arrival = memo(
  ArrivalCard,
  ({ row: a }, { row: b }) => a.arrival === b.arrival && a.capture === b.capture,
);

export const ArrivalsScreen = () => {
  const { resource, rows } = useMyArrivals();
  // What is on this phone shows at once, with no wait for the server's list.
  const shown = rows.length > 0 ? { ...resource, status: 'ready' } : resource;
  return (
    <ListScreen
      title="Arrivals"
      back={false}
      resource={shown}
      items={rows}
      top={<OutboxSummary onTab />}
      renderItem={(row) => <Arrival row={row} />}
      empty={NONE_YET}
    />
  );
};
