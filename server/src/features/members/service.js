import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { changeClub, changeClubAsAdmin, isAdmin } from '../clubs/lock.js';
import { saveMembership } from '../clubs/queries.js';
import { clubSeenBy } from '../clubs/service.js';
import { sendNotice } from '../notices/service.js';
import { withdrawFromClub } from '../entries/service.js';
import * as members from './queries.js';

export const WAITING_REQUESTS = 20;

const isListed = (member) => member?.status === 'active' || member?.status === 'pending';

/** For a member who is about to leave, or to be an ordinary member. */
const endAnyOffice = async (trx, clubId, member) => {
  if (!isAdmin(member)) return;
  if (!(await members.findOtherAdmin(trx, clubId, member.userId))) {
    throw conflict('A club needs at least one admin. Make another member an admin first.', 'role');
  }
  await members.cancelInvitesBy(trx, clubId, member.userId);
};

/** Saves the changes that `decide(member, club, trx)` gives. */
const changeAsAdmin = ({ db }, caller, userId, decide) =>
  changeClubAsAdmin(db, caller, async (trx, club) => {
    const member = found(await members.findMember(trx, club.id, userId), 'member');
    const changed = { ...member, ...(await decide(member, club, trx)) };
    if (!isAdmin(changed)) await endAnyOffice(trx, club.id, member);
    await saveMembership(trx, { ...changed, clubId: club.id });
    return changed;
  });

export const listMembers = ({ db }, clubId, query) => pageOf(members.membersOf(db, clubId), query);

const checkMayAsk = async (trx, userId) => {
  await lockRow(trx, 'users', userId);
  if ((await countOf(members.requestsOf(trx, userId))) >= WAITING_REQUESTS) {
    throw conflict(`You have ${WAITING_REQUESTS} requests waiting. Withdraw one of them first.`);
  }
};

export const askToJoin = ({ db, clock }, { clubId, userId }) =>
  changeClub(db, { clubId, userId }, async (trx, _club, self) => {
    const request = { role: 'member', status: 'pending', requestedAt: clock.now() };
    if (!isListed(self)) {
      await checkMayAsk(trx, userId);
      await saveMembership(trx, { ...request, clubId, userId, decidedAt: null });
    }
    return clubSeenBy(trx, userId, clubId);
  });

/**
 * Also withdraws a request, and clears away a rejection or a removal. `seenStatus` keeps an old
 * screen that means one of those from ending a membership that has begun since.
 */
export const leaveClub = ({ db, clock }, { clubId, userId }, seenStatus) =>
  changeClub(db, { clubId, userId }, async (trx, _club, self) => {
    if (self && seenStatus && self.status !== seenStatus) {
      throw conflict('Your membership has changed meanwhile, so nothing was done.');
    }
    await endAnyOffice(trx, clubId, self);
    await withdrawFromClub(trx, { clubId, userId }, clock.now());
    await members.deleteMembership(trx, clubId, userId);
  });

const decideRequest = (status, title, bodyFor) => (context, caller, userId) =>
  changeAsAdmin(context, caller, userId, async (member, club, trx) => {
    if (member.status !== 'pending') throw conflict('This request has already been decided.');
    const at = context.clock.now();
    await sendNotice(trx, { userId, kind: 'join', title, body: bodyFor(club), at });
    return { status, decidedAt: at };
  });

export const approveRequest = decideRequest(
  'active',
  'Request approved',
  (club) => `You are now a member of ${club.name}.`,
);

export const rejectRequest = decideRequest(
  'rejected',
  'Request rejected',
  (club) => `${club.name} did not accept your request to join.`,
);

const checkActive = (member) => {
  if (member.status !== 'active') throw conflict('This fancier is not a member of the club.');
};

export const setRole = (context, caller, userId, role) =>
  changeAsAdmin(context, caller, userId, (member) => {
    checkActive(member);
    return { role };
  });

export const removeMember = (context, caller, userId) =>
  changeAsAdmin(context, caller, userId, async (member, club, trx) => {
    checkActive(member);
    const now = context.clock.now();
    await withdrawFromClub(trx, { clubId: club.id, userId }, now);
    await members.barFromInvites(trx, { clubId: club.id, userId }, now);
    const body = `An admin removed you from ${club.name}. Your past results stay.`;
    await sendNotice(trx, { userId, kind: 'join', title: 'Removed from a club', body, at: now });
    return { role: 'member', status: 'removed', decidedAt: now };
  });
