import { Dialog, FlagList, Row, Text } from '../../../components';
import { countOf } from '../../../utils/words';
import { FlightWorking } from './FlightWorking';
import { Mark } from './Mark';
import { PlaceBadge } from './PlaceBadge';
import { SELF_APPROVED } from './ResultRow';

export const WorkingDialog = ({ row, onClose }) => (
  <Dialog
    title={row.ring}
    message={`${row.ownerName} · ${row.loftName}`}
    closeTitle="Close"
    onClose={onClose}
  >
    <Row>
      <PlaceBadge position={row.position} />
      <Text variant="heading">{countOf(row.points, 'point')}</Text>
    </Row>
    <FlightWorking flight={row.flight} columns={2} />
    <Text variant="small" tone="muted">
      Velocity is the distance divided by the minutes of flight.
    </Text>
    <FlagList flags={row.flags} />
    {row.selfApproved && <Mark {...SELF_APPROVED} />}
  </Dialog>
);
