import { countOf } from '../../utils/words';

export const isMemberOf = ({ membership }) => membership?.status === 'active';

export const isAdminOf = (club) => isMemberOf(club) && club.membership.role === 'admin';

export const isWaitingFor = ({ membership }) => membership?.status === 'pending';

const WHY_OUT = {
  rejected: 'The club did not accept your request. You can ask again.',
  removed: 'An admin removed you from this club. Your past results stay.',
};

/** In words, if the club rejected or removed me. */
export const whyOutOf = ({ membership }) => WHY_OUT[membership?.status];

export const describeClub = ({ region, memberCount }) =>
  `${region} · ${countOf(memberCount, 'member')}`;
