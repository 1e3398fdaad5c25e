// "passwordIssued" is 1 while the password is one that the operator's reset made up.
export const signIns = () => [
  `create table "knownAddresses" (
    "userId" text not null references users on delete cascade,
    "addressHash" text not null,
    "seenAt" bigint not null,
    primary key ("userId", "addressHash")
  )`,
  `alter table users add column "passwordIssued" integer not null default 0`,
  `create index "signInAttemptsByAge" on "signInAttempts" ("lastAt")`,
];
