const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

// A stored invite has no maker. One that is older than a removal may be the removed fancier's own.
const INVITES = `
  alter table invites add column "createdBy" text references users;
  alter table invites add column cancelled integer not null default 0;
  create index "invitesOfClub" on invites ("clubId", "expiresAt");
  create table "inviteBars" (
    "inviteId" text not null references invites on delete cascade,
    "userId" text not null references users,
    primary key ("inviteId", "userId")
  );
  update invites set cancelled = 1 where exists (
    select 1 from memberships
    where "clubId" = invites."clubId" and status = 'removed'
      and "decidedAt" >= invites."expiresAt" - ${WEEK_MS})`;

const CHAT = `
  alter table messages add column "writtenAt" bigint;
  create index "messagesOfUser" on messages ("userId", "sentAt")`;

// Without the last, deleting a race reads the champions of every club.
const CLUBS = `
  alter table clubs add column erasing integer not null default 0;
  create index "clubsOfFounder" on clubs ("createdBy");
  create index "championsOfRace" on champions ("raceId")`;

const ONLY_ADDED_TO = `'The log is only added to'`;

// A club is marked and deleted in one transaction, so no other write ever sees the mark.
const CLUB_STAYS = `not exists (
  select 1 from races join clubs on clubs.id = races."clubId"
  where races.id = old."raceId" and clubs.erasing = 1)`;

const LOG_GUARDS = {
  sqlite: [
    'drop trigger log_no_delete',
    `create trigger log_no_delete before delete on log when ${CLUB_STAYS}
      begin select raise(abort, ${ONLY_ADDED_TO}); end`,
  ],
  postgres: [
    'drop trigger log_no_change on log',
    `create trigger log_no_change before update or truncate on log
      execute function refuse_log_change()`,
    `create function guard_log_line() returns trigger language plpgsql as $$ begin
      if ${CLUB_STAYS} then raise exception ${ONLY_ADDED_TO}; end if;
      return old;
    end $$`,
    `create trigger log_no_delete before delete on log for each row
      execute function guard_log_line()`,
  ],
};

export const clubUpkeep = (engine) => [
  ...[INVITES, CHAT, CLUBS].flatMap((group) => group.split(';')),
  ...LOG_GUARDS[engine],
];
