import { DAY, formatCount } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found, notFound } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { hashToken, newToken } from '../../tokens.js';
import { readPhone } from '../accounts/login.js';
import { changeClubAsAdmin } from '../clubs/lock.js';
import { admitMember, findMembership } from '../clubs/queries.js';
import { clubSeenBy } from '../clubs/service.js';
import { createOnce } from '../edits.js';
import * as invites from './queries.js';

const INVITE_LASTS_MS = 7 * DAY;
export const INVITES_A_WEEK = 1000;

const spent = (why) => conflict(`This invite ${why}. Ask the club for a new one.`);

const checkWorks = (invite, now) => {
  if (invite.usedBy) throw spent('has been used');
  if (invite.cancelled) throw spent('has been cancelled');
  if (now > invite.expiresAt) throw spent('has expired');
};

/** Only a token's hash is kept, so the same id again gives that invite a new token. */
export const createInvite = ({ db, clock, defaultRegion }, caller, body) => {
  const phone = readPhone(body.phone, defaultRegion, 'phone');
  return changeClubAsAdmin(db, caller, async (trx, { id: clubId }) => {
    const [now, token] = [clock.now(), newToken()];
    const tokenHash = hashToken(token);
    const owner = { clubId, createdBy: caller.userId };
    const inviteId = await createOnce(trx, { table: 'invites', owner, body }, async (id) => {
      if ((await countOf(invites.recentInvitesOf(trx, clubId, now))) >= INVITES_A_WEEK) {
        throw conflict(`A club can make ${formatCount(INVITES_A_WEEK)} invites in a week.`);
      }
      const expiresAt = now + INVITE_LASTS_MS;
      await invites.insertInvite(trx, { ...owner, id, phone, tokenHash, expiresAt });
    });
    const invite = await lockRow(trx, 'invites', inviteId);
    checkWorks(invite, now);
    await invites.updateInvite(trx, inviteId, { phone, tokenHash });
    return { id: inviteId, phone, expiresAt: invite.expiresAt, token };
  });
};

export const listInvites = ({ db, clock }, clubId, query) =>
  pageOf(invites.workingInvitesOf(db, clubId, clock.now()), query);

export const cancelInvite = ({ db }, caller, inviteId) =>
  changeClubAsAdmin(db, caller, async (trx, club) => {
    const invite = await lockRow(trx, 'invites', inviteId);
    if (invite?.clubId !== club.id) throw notFound('invite');
    if (invite.usedBy) throw conflict('This invite has been used. Look among the members.');
    await invites.updateInvite(trx, inviteId, { cancelled: 1 });
  });

const inviteFor = async (db, token) =>
  found(await invites.findInvite(db, hashToken(token)), 'invite');

/** False for someone who is in already, so that their opening the link does not use it up. */
const wouldAdmit = async (db, invite, userId, now) => {
  const member = await findMembership(db, invite.clubId, userId);
  if (member?.status === 'active') return false;
  checkWorks(invite, now);
  if (await invites.findBar(db, invite.id, userId)) {
    throw spent('was made before you were removed');
  }
  return true;
};

/** For someone who has yet to sign up, and so is told nothing of the club. */
export const checkInvite = async ({ db, clock }, token) => {
  const invite = await inviteFor(db, token);
  checkWorks(invite, clock.now());
  return { expiresAt: invite.expiresAt };
};

export const previewInvite = async ({ db, clock }, userId, token) => {
  const invite = await inviteFor(db, token);
  await wouldAdmit(db, invite, userId, clock.now());
  return clubSeenBy(db, userId, invite.clubId);
};

export const acceptInvite = ({ db, clock }, userId, token) =>
  db.write(async (trx) => {
    const { clubId } = await inviteFor(trx, token);
    await lockRow(trx, 'clubs', clubId);
    // Read again, since it may have been used or cancelled while this waited for the lock.
    const invite = await inviteFor(trx, token);
    if (await wouldAdmit(trx, invite, userId, clock.now())) {
      await invites.updateInvite(trx, invite.id, { usedBy: userId });
      await admitMember(trx, { clubId, userId, role: 'member' }, clock.now());
    }
    return clubSeenBy(trx, userId, clubId);
  });
