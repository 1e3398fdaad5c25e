import { countOf } from '../../utils/words';

export const isMemberOf = ({ membership }) => membership?.status === 'active';

export const isAdminOf = (club) => isMemberOf(club) && club.membership.role === 'admin';

export const isWaitingFor = ({ membership }) => membership?.status === 'pending';

export const describeClub = ({ region, memberCount }) =>
  `${region} · ${countOf(memberCount, 'member')}`;
