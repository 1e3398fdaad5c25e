import { randomUUID } from 'node:crypto';
import { DAY } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { hashToken, newToken } from '../../tokens.js';
import { readPhone } from '../accounts/login.js';
import { admitMember } from '../clubs/queries.js';
import { clubSeenBy } from '../clubs/service.js';
import { findMember } from '../members/queries.js';
import { findInvite, insertInvite, markInviteUsed } from './queries.js';

const INVITE_LASTS_MS = 7 * DAY;

export const createInvite = async ({ db, clock, defaultRegion }, clubId, typedPhone) => {
  const phone = readPhone(typedPhone, defaultRegion, 'phone');
  const token = newToken();
  const invite = { id: randomUUID(), phone, expiresAt: clock.now() + INVITE_LASTS_MS };
  await db.write((trx) => insertInvite(trx, { ...invite, clubId, tokenHash: hashToken(token) }));
  return { ...invite, token };
};

const inviteFor = async (db, token) => found(await findInvite(db, hashToken(token)), 'invite');

const spent = (why) => conflict(`This invite ${why}. Ask the club for a new one.`);

/** False for someone who is in already, so that their opening the link does not use it up. */
const wouldAdmit = async (db, invite, userId, now) => {
  const member = await findMember(db, invite.clubId, userId);
  if (member?.status === 'active') return false;
  if (invite.usedBy) throw spent('has been used');
  if (now > invite.expiresAt) throw spent('has expired');
  return true;
};

export const previewInvite = async ({ db, clock }, userId, token) => {
  const invite = await inviteFor(db, token);
  await wouldAdmit(db, invite, userId, clock.now());
  return clubSeenBy(db, userId, invite.clubId);
};

export const acceptInvite = ({ db, clock }, userId, token) =>
  db.write(async (trx) => {
    const { id, clubId } = await inviteFor(trx, token);
    await lockRow(trx, 'clubs', clubId);
    if (await wouldAdmit(trx, await lockRow(trx, 'invites', id), userId, clock.now())) {
      await markInviteUsed(trx, id, userId);
      await admitMember(trx, { clubId, userId, role: 'member' }, clock.now());
    }
    return clubSeenBy(trx, userId, clubId);
  });
