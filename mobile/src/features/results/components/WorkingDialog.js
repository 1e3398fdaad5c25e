import { Dialog, FlagList, FlightWorking, Mark, PlaceBadge, Row, Text } from '../../../components';
import { countOf } from '../../../utils/words';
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
