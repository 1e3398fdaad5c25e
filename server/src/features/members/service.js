import { lockRow } from '../../db/index.js';
import { conflict, forbidden, notFound } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { saveMembership } from '../clubs/queries.js';
import { clubSeenBy } from '../clubs/service.js';
import { sendNotice } from '../notices/service.js';
import { withdrawFromClub } from '../entries/service.js';
import * as members from './queries.js';

const isAdmin = (member) => member?.status === 'active' && member.role === 'admin';
const isListed = (member) => member?.status === 'active' || member?.status === 'pending';

/** One change to a club's members at a time. `change` gets the caller's own membership. */
const changeMembers = (db, { clubId, userId }, change) =>
  db.write(async (trx) => {
    const club = await lockRow(trx, 'clubs', clubId);
    return change(trx, await members.findMember(trx, clubId, userId), club);
  });

const checkAdminRemains = async (trx, clubId, member) => {
  if (isAdmin(member) && !(await members.findOtherAdmin(trx, clubId, member.userId))) {
    throw conflict('A club needs at least one admin. Make another member an admin first.', 'role');
  }
};

/** Saves the changes that `decide(member, club, trx)` gives. */
const changeAsAdmin = ({ db }, caller, userId, decide) =>
  changeMembers(db, caller, async (trx, self, club) => {
    // Another admin may have demoted the caller while this waited for the lock.
    if (!isAdmin(self)) throw forbidden('You are no longer an admin of this club.');
    const member = await members.findMember(trx, club.id, userId);
    if (!member) throw notFound('member');
    const changed = { ...member, ...(await decide(member, club, trx)) };
    if (!isAdmin(changed)) await checkAdminRemains(trx, club.id, member);
    await saveMembership(trx, { ...changed, clubId: club.id });
    return changed;
  });

export const listMembers = ({ db }, clubId, query) => pageOf(members.membersOf(db, clubId), query);

export const askToJoin = ({ db, clock }, { clubId, userId }) =>
  changeMembers(db, { clubId, userId }, async (trx, self) => {
    const request = { role: 'member', status: 'pending', requestedAt: clock.now() };
    if (!isListed(self)) {
      await saveMembership(trx, { ...request, clubId, userId, decidedAt: null });
    }
    return clubSeenBy(trx, userId, clubId);
  });

export const leaveClub = ({ db, clock }, { clubId, userId }) =>
  changeMembers(db, { clubId, userId }, async (trx, self) => {
    await checkAdminRemains(trx, clubId, self);
    await withdrawFromClub(trx, { clubId, userId }, clock.now());
    if (isListed(self)) await members.deleteMembership(trx, clubId, userId);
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
    return { role: 'member', status: 'removed', decidedAt: now };
  });
