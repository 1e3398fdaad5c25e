// Times are epoch milliseconds, yes and no are 1 and 0, and lists are JSON text.

const ACCOUNTS = `
  create table users (
    id text primary key,
    phone text unique,
    email text unique,
    "passwordHash" text not null,
    "displayName" text,
    "loftName" text,
    "loftLat" double precision,
    "loftLng" double precision,
    "createdAt" bigint not null
  );
  create table sessions (
    id text primary key,
    "tokenHash" text not null unique,
    "userId" text not null references users,
    "createdAt" bigint not null
  );
  create index "sessionsOfUser" on sessions ("userId");
  create table "signInAttempts" (
    login text primary key,
    failures integer not null,
    "lastAt" bigint not null
  );
  create table decisions (
    "userId" text not null references users,
    number integer not null,
    id text not null,
    kind text not null,
    title text not null,
    body text not null,
    at bigint not null,
    primary key ("userId", number)
  )`;

// Key sessions and contacts outlive their session: signing out must not erase them.
const DEVICES = `
  create table keys (
    id text primary key,
    "userId" text not null references users,
    "publicKey" text not null,
    "createdAt" bigint not null
  );
  create table "keySessions" (
    "keyId" text not null references keys,
    "sessionId" text not null,
    primary key ("keyId", "sessionId")
  );
  create table contacts (
    "sessionId" text not null,
    at bigint not null,
    primary key ("sessionId", at)
  )`;

const CLUBS = `
  create table clubs (
    id text primary key,
    name text not null,
    "searchName" text not null,
    region text not null,
    "createdBy" text not null references users,
    "createdAt" bigint not null
  );
  create table memberships (
    "clubId" text not null references clubs,
    "userId" text not null references users,
    role text not null,
    status text not null,
    "requestedAt" bigint not null,
    "decidedAt" bigint,
    primary key ("clubId", "userId")
  );
  create index "membershipsOfUser" on memberships ("userId");
  create table invites (
    id text primary key,
    "clubId" text not null references clubs,
    "tokenHash" text not null unique,
    phone text not null,
    "expiresAt" bigint not null,
    "usedBy" text references users
  )`;

const RACES = `
  create table birds (
    id text primary key,
    "ownerId" text not null references users,
    ring text not null,
    colour text not null,
    sex text not null,
    "birthYear" integer not null,
    "sireRing" text,
    "damRing" text,
    "deletedAt" bigint
  );
  create unique index "ringsOfOwner" on birds ("ownerId", ring) where "deletedAt" is null;
  create table races (
    id text primary key,
    "clubId" text not null references clubs,
    name text not null,
    "libLat" double precision not null,
    "libLng" double precision not null,
    "startAt" bigint not null,
    "endAt" bigint not null,
    "publishedAt" bigint,
    "closedAt" bigint,
    "enrolmentClosedAt" bigint,
    pauses text not null default '[]',
    revision integer not null default 0
  );
  create index "racesOfClub" on races ("clubId", "startAt");
  create table categories (
    id text primary key,
    "raceId" text not null references races on delete cascade,
    place integer not null,
    name text not null,
    colour text not null,
    "startOffsetMin" integer not null,
    "pointsLadder" text not null,
    "maxPerMember" integer not null,
    "maxTotal" integer not null
  );
  create index "categoriesOfRace" on categories ("raceId", place);
  create table entries (
    id text primary key,
    "raceId" text not null references races,
    "categoryId" text not null references categories,
    "birdId" text not null references birds,
    "userId" text not null references users,
    ring text not null,
    colour text not null,
    "loftLat" double precision not null,
    "loftLng" double precision not null,
    "distanceM" integer not null,
    unique ("categoryId", "birdId")
  );
  create index "entriesOfUser" on entries ("userId", "raceId");
  create index "entriesOfBird" on entries ("birdId")`;

// "receiptNumber" is the race's revision when the arrival came, and "revision" when it last changed.
const ARRIVALS = `
  create table arrivals (
    id text primary key,
    "raceId" text not null references races,
    "categoryId" text not null,
    "entryId" text not null references entries,
    "userId" text not null,
    "keyId" text not null,
    "ntpTime" bigint not null,
    seq integer not null,
    "photoSha256" text not null,
    "receivedAt" bigint not null,
    "receiptNumber" integer not null,
    "firstContactAt" bigint,
    "photoAt" bigint,
    status text not null,
    "receiptFlags" text not null,
    "raceFlags" text not null,
    "photoMissing" integer not null default 0,
    "velocityMpm" double precision,
    "needsConfirmation" integer not null default 0,
    "decidedAt" bigint,
    "decidedBy" text,
    "rejectReason" text,
    revision integer not null,
    signature text not null,
    record text not null
  );
  create index "arrivalsOfRace" on arrivals ("raceId", revision);
  create index "arrivalsOfEntry" on arrivals ("entryId");
  create index "arrivalsOfUser" on arrivals ("userId", "raceId", "keyId", "ntpTime", seq);
  create index "arrivalsOfPhoto" on arrivals ("photoSha256");
  create unique index "oneApprovalPerEntry" on arrivals ("entryId") where status = 'approved';
  create index "approvedBySpeed" on arrivals ("categoryId", "velocityMpm", "ntpTime")
    where status = 'approved';
  create table photos (
    "userId" text not null,
    sha256 text not null,
    "receivedAt" bigint not null,
    primary key ("userId", sha256)
  )`;

// "arrivalId" has no foreign key, so that the log still names an arrival that someone deleted.
const log = (serialKey) => `
  create table log (
    id ${serialKey},
    "raceId" text not null references races,
    "arrivalId" text,
    "userId" text not null references users,
    action text not null,
    at bigint not null,
    ring text,
    reason text,
    detail text,
    facts text not null
  );
  create index "logOfRace" on log ("raceId", id);
  create index "logOfArrival" on log ("arrivalId");
  create index "correctionsOfRace" on log ("raceId", id) where action = 'corrected'`;

const SOCIAL = `
  create table "championPhotos" (
    "clubId" text not null references clubs,
    "photoKey" text not null,
    primary key ("clubId", "photoKey")
  );
  create table champions (
    id text primary key,
    "clubId" text not null references clubs,
    "fancierName" text not null,
    achievement text not null,
    "raceId" text references races on delete set null,
    "photoKey" text not null,
    "createdAt" bigint not null
  );
  create index "championsOfClub" on champions ("clubId", "createdAt");
  create table messages (
    id text primary key,
    "raceId" text not null references races on delete cascade,
    number integer not null,
    "userId" text not null references users,
    text text not null,
    "sentAt" bigint not null,
    unique ("raceId", number)
  )`;

const ONLY_ADDED_TO = `'The log is only added to'`;

const ENGINES = {
  sqlite: {
    serialKey: 'integer primary key autoincrement',
    logGuards: ['update', 'delete'].map(
      (change) => `create trigger "log_no_${change}" before ${change} on log
        begin select raise(abort, ${ONLY_ADDED_TO}); end`,
    ),
  },
  postgres: {
    serialKey: 'bigint generated by default as identity primary key',
    logGuards: [
      `create function refuse_log_change() returns trigger language plpgsql
        as $$ begin raise exception ${ONLY_ADDED_TO}; end $$`,
      `create trigger log_no_change before update or delete or truncate on log
        execute function refuse_log_change()`,
    ],
  },
};

export const firstRelease = (engine) => {
  const { serialKey, logGuards } = ENGINES[engine];
  const tables = [ACCOUNTS, DEVICES, CLUBS, RACES, ARRIVALS, log(serialKey), SOCIAL];
  return [...tables.flatMap((group) => group.split(';')), ...logGuards];
};
