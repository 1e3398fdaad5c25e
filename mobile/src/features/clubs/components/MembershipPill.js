import { StatusPill } from '../../../components';

const PILLS = {
  admin: { label: 'Admin', icon: 'shield-account', tone: 'accent' },
  member: { label: 'Member', icon: 'check', tone: 'good' },
  pending: { label: 'Request pending', icon: 'clock-outline', tone: 'warning' },
  rejected: { label: 'Request rejected', icon: 'close', tone: 'bad' },
  removed: { label: 'Removed', icon: 'account-remove', tone: 'bad' },
};

export const MembershipPill = ({ membership }) =>
  membership && (
    <StatusPill {...PILLS[membership.status === 'active' ? membership.role : membership.status]} />
  );
