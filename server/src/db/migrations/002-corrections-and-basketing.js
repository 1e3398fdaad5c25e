import { flagFromSentence } from './002-flag-sentences.js';

// "finalRevision" is the race's revision when it was made final. While "rejudgeAfter" is set, the
// arrivals with a higher "receiptNumber" are still to be judged on the race's latest facts.
const RACES = `
  alter table races add column nights text not null default '[]';
  alter table races add column "clockSteps" text not null default '[]';
  alter table races add column "reportWithinMin" integer not null default 120;
  alter table races add column "movedFrom" bigint;
  alter table races add column "cancelledAt" bigint;
  alter table races add column "finalAt" bigint;
  alter table races add column "finalRevision" integer;
  alter table races add column "rejudgeAfter" integer;
  create index "racesToRejudge" on races (id) where "rejudgeAfter" is not null;
  alter table entries add column "enteredAt" bigint;
  alter table entries add column "loftMovedM" integer;
  create index "entriesOfRing" on entries ("raceId", replace(ring, '-', ''), "userId");
  create table basketings (
    "raceId" text not null references races on delete cascade,
    "birdId" text not null,
    seal text,
    "basketedAt" bigint not null,
    "basketedBy" text not null,
    primary key ("raceId", "birdId")
  )`;

// "rulesVersion" keeps later flags off the arrivals that are already stored. "arrivalsOfRace" holds
// all that counting and the review queue need, so that neither reads the wide rows.
const ARRIVALS = `
  alter table arrivals add column "rulesVersion" integer not null default 1;
  alter table arrivals add column witness text;
  alter table arrivals add column "namedBirdId" text;
  alter table arrivals add column "namedRing" text;
  alter table arrivals add column "claimedBirdId" text;
  alter table arrivals add column "claimedRing" text;
  alter table arrivals add column "photoDamaged" integer not null default 0;
  alter table arrivals add column "reversalReason" text;
  update arrivals set "reversalReason" = (
    select reason from log where "arrivalId" = arrivals.id order by log.id desc limit 1
  ) where status in ('uploaded', 'flagged');
  drop index "arrivalsOfRace";
  create index "arrivalsOfRace" on arrivals
    ("raceId", "receiptNumber", "categoryId", status, "needsConfirmation", "velocityMpm", "ntpTime", "entryId");
  drop index "arrivalsOfPhoto";
  create index "arrivalsOfPhoto" on arrivals ("photoSha256", "userId", "raceId");
  create index "creditedArrivals" on arrivals ("namedBirdId") where "namedBirdId" is not null;
  drop index "approvedBySpeed";
  create index "approvedBySpeed" on arrivals ("categoryId", "velocityMpm" desc, "ntpTime", id)
    where status = 'approved'`;

// "ownerId" is the fancier whom a line is about.
const LOG = `
  alter table log add column "ownerId" text;
  drop index "correctionsOfRace";
  create index "correctionsOfRace" on log ("raceId", id) where action in ('corrected', 'rescheduled',
    'liberation moved', 'loft corrected', 'entered by hand', 'credited', 'cancelled', 'reopened',
    'own loft confirmed')`;

// Every other flag can now follow a correction.
const SETTLED_AT_RECEIPT = ['bad signature', 'out of sequence', 'reused photo', 'browser capture'];

const storeFlagsAsValues = async (trx) => {
  const flagged = await trx
    .selectFrom('arrivals')
    .select(['id', 'raceFlags', 'receiptFlags'])
    .where(({ eb, or }) => or([eb('raceFlags', '!=', '[]'), eb('receiptFlags', '!=', '[]')]))
    .execute();
  for (const { id, raceFlags, receiptFlags } of flagged) {
    const flags = [raceFlags, receiptFlags]
      .flatMap((text) => JSON.parse(text))
      .map(flagFromSentence);
    const part = (settled) =>
      JSON.stringify(flags.filter(({ code }) => SETTLED_AT_RECEIPT.includes(code) === settled));
    await trx
      .updateTable('arrivals')
      .set({ receiptFlags: part(true), raceFlags: part(false) })
      .where('id', '=', id)
      .execute();
  }
};

export const correctionsAndBasketing = () => [
  ...[RACES, ARRIVALS, LOG].flatMap((group) => group.split(';')),
  storeFlagsAsValues,
];
