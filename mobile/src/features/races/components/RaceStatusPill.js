import { StatusPill } from '../../../components';

const PILLS = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'muted' },
  open: { label: 'Open', icon: 'calendar-check', tone: 'info' },
  entriesClosed: { label: 'Entries closed', icon: 'lock-outline', tone: 'info' },
  live: { label: 'Live', icon: 'access-point', tone: 'good' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warning' },
  closed: { label: 'Closed', icon: 'flag-checkered', tone: 'muted' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'bad' },
  final: { label: 'Final', icon: 'seal-variant', tone: 'good' },
  postponed: { label: 'Postponed', icon: 'calendar-arrow-right', tone: 'warning' },
};

export const RaceStatusPill = ({ status }) => <StatusPill {...PILLS[status]} />;
