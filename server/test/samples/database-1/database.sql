-- Sample data: a small race as format 1 stores it. Later releases must still read this.
pragma foreign_keys = off;
CREATE TABLE migrations (version integer primary key);
insert into "migrations" values (1);
CREATE TABLE users (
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
insert into "users" values ('c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', NULL, 'd9b5c7a8-e43f-4e32-bddd-cd005aa8b796@example.org', 'scrypt$16$1$1$5ad123f3beef6cd4eac28acb77bdeb4d$46efb175edbef97cc7f8f4b06b4d9ae893c791c8c5a49965eda5c7bfdb469f12', 'Sample Admin', 'Sample Loft', 13.0827, 80.2707, 1804399200000);
insert into "users" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', NULL, 'abf6f1fd-837e-4a9e-9aa2-555cdb9a3942@example.org', 'scrypt$16$1$1$b2b4316111b0105892aeb9060689975e$e97e2ff9431453f31a1caecc6163075be19caa754e41ad3154fda43edbef305b', 'Sample Fancier', 'Sample Loft', 13.0827, 80.2707, 1804399200000);
CREATE TABLE sessions (
    id text primary key,
    "tokenHash" text not null unique,
    "userId" text not null references users,
    "createdAt" bigint not null
  );
insert into "sessions" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 'fc4332fbcaeaf34d3abc70754b63e58a2b154aa577fe2fbe0a99b5ea4ed61534', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 1804399200000);
insert into "sessions" values ('5e45d68d-1fd4-4b39-bbff-2513ee8e0abf', 'ad89be719f7d6c35c5220a530657bf41bb1ce785be52485520ee8bc4e302729b', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 1804399200000);
CREATE TABLE "signInAttempts" (
    login text primary key,
    failures integer not null,
    "lastAt" bigint not null
  );
CREATE TABLE decisions (
    "userId" text not null references users,
    number integer not null,
    id text not null,
    kind text not null,
    title text not null,
    body text not null,
    at bigint not null,
    primary key ("userId", number)
  );
insert into "decisions" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', 1, 'e7d48b46-7c24-4881-bbb9-817af24d7bd3', 'join', 'Request approved', 'You are now a member of Sample Club.', 1804399200000);
insert into "decisions" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', 2, '50775842-f532-4777-ace7-a6ae883a9f31', 'arrival', 'TN-24-00001 approved', '1250.000 m/min', 1804407600000);
insert into "decisions" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', 3, '1885a978-acbe-4883-a9d8-acf1cf63257a', 'arrival', 'TN-24-00002 approved', '1000.000 m/min', 1804409400000);
insert into "decisions" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', 4, '851d9535-cae2-41c8-8c83-5ffcf46cbda7', 'arrival', 'TN-24-00003 rejected', 'The ring cannot be read', 1804409700000);
CREATE TABLE keys (
    id text primary key,
    "userId" text not null references users,
    "publicKey" text not null,
    "createdAt" bigint not null
  );
insert into "keys" values ('4743b3fa-4598-44b1-93af-2c0a3d041cae', '79f38e4b-5035-47e9-ba95-1bc5939c356f', '0466d66f7453b41802b4c4a0dc6987415aaa5d7eb076bb65f006adf53047b7f64b2abeece7b9ac59c3ba7e33fac0803d6f3d0e1cf2be66f1777749b2d0ccb66290', 1804399200000);
CREATE TABLE "keySessions" (
    "keyId" text not null references keys,
    "sessionId" text not null,
    primary key ("keyId", "sessionId")
  );
insert into "keySessions" values ('4743b3fa-4598-44b1-93af-2c0a3d041cae', '5e45d68d-1fd4-4b39-bbff-2513ee8e0abf');
CREATE TABLE contacts (
    "sessionId" text not null,
    at bigint not null,
    primary key ("sessionId", at)
  );
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804399200000);
insert into "contacts" values ('5e45d68d-1fd4-4b39-bbff-2513ee8e0abf', 1804399200000);
insert into "contacts" values ('5e45d68d-1fd4-4b39-bbff-2513ee8e0abf', 1804407600000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804407600000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804408200000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804408800000);
insert into "contacts" values ('5e45d68d-1fd4-4b39-bbff-2513ee8e0abf', 1804409400000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804409400000);
insert into "contacts" values ('5e45d68d-1fd4-4b39-bbff-2513ee8e0abf', 1804409700000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804409700000);
insert into "contacts" values ('d2f8bc68-2c99-4434-860f-d94d782d5e9c', 1804420800000);
CREATE TABLE clubs (
    id text primary key,
    name text not null,
    "searchName" text not null,
    region text not null,
    "createdBy" text not null references users,
    "createdAt" bigint not null
  );
insert into "clubs" values ('32757b6c-1a2b-494b-a2a6-45fc12634466', 'Sample Club', 'sample club', 'Chennai', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 1804399200000);
CREATE TABLE memberships (
    "clubId" text not null references clubs,
    "userId" text not null references users,
    role text not null,
    status text not null,
    "requestedAt" bigint not null,
    "decidedAt" bigint,
    primary key ("clubId", "userId")
  );
insert into "memberships" values ('32757b6c-1a2b-494b-a2a6-45fc12634466', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'admin', 'active', 1804399200000, 1804399200000);
insert into "memberships" values ('32757b6c-1a2b-494b-a2a6-45fc12634466', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'member', 'active', 1804399200000, 1804399200000);
CREATE TABLE invites (
    id text primary key,
    "clubId" text not null references clubs,
    "tokenHash" text not null unique,
    phone text not null,
    "expiresAt" bigint not null,
    "usedBy" text references users
  );
CREATE TABLE birds (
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
insert into "birds" values ('66d91a88-463b-4fd2-89a5-05cc321465d1', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00001', 'Blue bar', 'hen', 2024, NULL, NULL, NULL);
insert into "birds" values ('50a2ca5f-6439-4a99-8118-2112d8fd9d7a', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00002', 'Blue bar', 'hen', 2024, NULL, NULL, NULL);
insert into "birds" values ('2dda10fd-83c7-4208-a91d-d10f78a5802b', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00003', 'Blue bar', 'hen', 2024, NULL, NULL, NULL);
CREATE TABLE races (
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
insert into "races" values ('baa623d1-d0de-4b06-a3ee-3c8607151387', '32757b6c-1a2b-494b-a2a6-45fc12634466', 'Sample Race', 12.183378, 80.2707, 1804402800000, 1804442400000, 1804399200000, 1804420800000, NULL, '[{"from":1804408200000,"to":1804408800000}]', 16);
CREATE TABLE categories (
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
insert into "categories" values ('eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 0, 'Old birds', '#FFCC00', 0, '[10,5,2]', 5000, 100000);
CREATE TABLE entries (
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
insert into "entries" values ('7344f256-5d77-44c2-8b7a-7c52229dbb1a', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', '66d91a88-463b-4fd2-89a5-05cc321465d1', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00001', 'Blue bar', 13.0827, 80.2707, 100000);
insert into "entries" values ('343eed7a-bc85-452c-8edc-79ae525539f7', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', '50a2ca5f-6439-4a99-8118-2112d8fd9d7a', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00002', 'Blue bar', 13.0827, 80.2707, 100000);
insert into "entries" values ('e8bf9946-bec4-4e73-9567-da46350b51cf', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', '2dda10fd-83c7-4208-a91d-d10f78a5802b', '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'TN-24-00003', 'Blue bar', 13.0827, 80.2707, 100000);
CREATE TABLE arrivals (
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
insert into "arrivals" values ('49332b31-9202-4d72-8df6-1330234a7c0b', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', '7344f256-5d77-44c2-8b7a-7c52229dbb1a', '79f38e4b-5035-47e9-ba95-1bc5939c356f', '4743b3fa-4598-44b1-93af-2c0a3d041cae', 1804407600000, 1, '42ca4f7705aec004a3602ab5df5125b4e30bdde22d83754a4f6439e1e6a14b0b', 1804407600000, 5, NULL, 1804407600000, 'approved', '[]', '[]', 0, 1250.0, 0, 1804407600000, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', NULL, 7, 'a85077b7d24968b2d65249232e0986f8e78cd5137fd7c472e102b8e86f1fad7a4a2e10483d611674a7cc1fad9ff93fc11f72b113ebea6c2caf423a59631e188c', '{"version":1,"arrivalId":"49332b31-9202-4d72-8df6-1330234a7c0b","userId":"79f38e4b-5035-47e9-ba95-1bc5939c356f","raceId":"baa623d1-d0de-4b06-a3ee-3c8607151387","entryId":"7344f256-5d77-44c2-8b7a-7c52229dbb1a","keyId":"4743b3fa-4598-44b1-93af-2c0a3d041cae","photoSha256":"42ca4f7705aec004a3602ab5df5125b4e30bdde22d83754a4f6439e1e6a14b0b","fix":{"lat":13.0827,"lng":80.2707,"accuracyM":8,"ageMs":500,"mocked":false},"ntpTime":1804407600000,"offsetMs":0,"reading":{"wallTime":1804407600000,"counterMs":120000,"counterId":"sample boot"},"sync":{"serverTime":1804407540000,"roundTripMs":40,"wallTime":1804407540000,"counterMs":60000,"counterId":"sample boot"},"seq":1,"platform":"android","deviceModel":"Sample phone"}');
insert into "arrivals" values ('c75e301b-0c91-4095-bcb2-66ece814eb09', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', '343eed7a-bc85-452c-8edc-79ae525539f7', '79f38e4b-5035-47e9-ba95-1bc5939c356f', '4743b3fa-4598-44b1-93af-2c0a3d041cae', 1804409400000, 2, '4065a6c3bbc1ba14c9ff884be8ddb510647f2d121baf8675b3e87fab45c4bf54', 1804409400000, 10, NULL, 1804409400000, 'approved', '[{"name":"far from loft","detail":"1,000 m from the loft; limit 200 m"}]', '[]', 0, 1000.0, 0, 1804409400000, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', NULL, 12, '29ed53d25362fdfe122559cb7204d32d2adfc041d5b5f52d29a6c9a1ee906a3f7e5ccac30cb90ca3765e0dfa2b3793a1017aee15458a3b37f86ad7cacf01afd7', '{"version":1,"arrivalId":"c75e301b-0c91-4095-bcb2-66ece814eb09","userId":"79f38e4b-5035-47e9-ba95-1bc5939c356f","raceId":"baa623d1-d0de-4b06-a3ee-3c8607151387","entryId":"343eed7a-bc85-452c-8edc-79ae525539f7","keyId":"4743b3fa-4598-44b1-93af-2c0a3d041cae","photoSha256":"4065a6c3bbc1ba14c9ff884be8ddb510647f2d121baf8675b3e87fab45c4bf54","fix":{"lat":13.091693216059188,"lng":80.2707,"accuracyM":8,"ageMs":500,"mocked":false},"ntpTime":1804409400000,"offsetMs":0,"reading":{"wallTime":1804409400000,"counterMs":120000,"counterId":"sample boot"},"sync":{"serverTime":1804409340000,"roundTripMs":40,"wallTime":1804409340000,"counterMs":60000,"counterId":"sample boot"},"seq":2,"platform":"android","deviceModel":"Sample phone"}');
insert into "arrivals" values ('d39cc595-3f4e-4119-9b9b-b2cf1c4915d7', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'eed4aff6-aed6-4d24-8c27-c124e6bf7e0d', 'e8bf9946-bec4-4e73-9567-da46350b51cf', '79f38e4b-5035-47e9-ba95-1bc5939c356f', '4743b3fa-4598-44b1-93af-2c0a3d041cae', 1804409700000, 3, '9936878b975eb12fbb77e8541d393b988640e3c39cb64667e2d3b5805023f311', 1804409700000, 13, NULL, 1804409700000, 'rejected', '[]', '[]', 0, 952.381, 0, 1804409700000, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'The ring cannot be read', 15, '2799611991438135275ab2396545b4793c9e2e64e406353bd847784b6892c8c8322ad2e19795de81a09cfb0a23ee6e60b3916b96ea2a5f63ff79d008b18005e8', '{"version":1,"arrivalId":"d39cc595-3f4e-4119-9b9b-b2cf1c4915d7","userId":"79f38e4b-5035-47e9-ba95-1bc5939c356f","raceId":"baa623d1-d0de-4b06-a3ee-3c8607151387","entryId":"e8bf9946-bec4-4e73-9567-da46350b51cf","keyId":"4743b3fa-4598-44b1-93af-2c0a3d041cae","photoSha256":"9936878b975eb12fbb77e8541d393b988640e3c39cb64667e2d3b5805023f311","fix":{"lat":13.0827,"lng":80.2707,"accuracyM":8,"ageMs":500,"mocked":false},"ntpTime":1804409700000,"offsetMs":0,"reading":{"wallTime":1804409700000,"counterMs":120000,"counterId":"sample boot"},"sync":{"serverTime":1804409640000,"roundTripMs":40,"wallTime":1804409640000,"counterMs":60000,"counterId":"sample boot"},"seq":3,"platform":"android","deviceModel":"Sample phone"}');
CREATE TABLE photos (
    "userId" text not null,
    sha256 text not null,
    "receivedAt" bigint not null,
    primary key ("userId", sha256)
  );
insert into "photos" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', '42ca4f7705aec004a3602ab5df5125b4e30bdde22d83754a4f6439e1e6a14b0b', 1804407600000);
insert into "photos" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', '4065a6c3bbc1ba14c9ff884be8ddb510647f2d121baf8675b3e87fab45c4bf54', 1804409400000);
insert into "photos" values ('79f38e4b-5035-47e9-ba95-1bc5939c356f', '9936878b975eb12fbb77e8541d393b988640e3c39cb64667e2d3b5805023f311', 1804409700000);
CREATE TABLE log (
    id integer primary key autoincrement,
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
insert into "log" values (1, 'baa623d1-d0de-4b06-a3ee-3c8607151387', NULL, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'published', 1804399200000, NULL, NULL, NULL, '{"liberation":{"lat":12.183378,"lng":80.2707},"startAt":1804402800000,"endAt":1804442400000,"closedAt":null,"pauses":[],"categories":[{"id":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","startOffsetMin":0,"pointsLadder":[10,5,2]}]}');
insert into "log" values (2, 'baa623d1-d0de-4b06-a3ee-3c8607151387', '49332b31-9202-4d72-8df6-1330234a7c0b', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'approved', 1804407600000, 'TN-24-00001', NULL, NULL, '{"signedSha256":"737bd24061804209e525b6ea4cd72bad4f3bba8cff0fead77c7214fd1a8d88ce","categoryId":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","distanceM":100000,"receivedAt":1804407600000,"firstContactAt":null,"flags":[],"photoHeld":true}');
insert into "log" values (3, 'baa623d1-d0de-4b06-a3ee-3c8607151387', NULL, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'paused', 1804408200000, NULL, NULL, NULL, '{"liberation":{"lat":12.183378,"lng":80.2707},"startAt":1804402800000,"endAt":1804442400000,"closedAt":null,"pauses":[{"from":1804408200000,"to":null}],"categories":[{"id":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","startOffsetMin":0,"pointsLadder":[10,5,2]}]}');
insert into "log" values (4, 'baa623d1-d0de-4b06-a3ee-3c8607151387', NULL, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'resumed', 1804408800000, NULL, NULL, NULL, '{"liberation":{"lat":12.183378,"lng":80.2707},"startAt":1804402800000,"endAt":1804442400000,"closedAt":null,"pauses":[{"from":1804408200000,"to":1804408800000}],"categories":[{"id":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","startOffsetMin":0,"pointsLadder":[10,5,2]}]}');
insert into "log" values (5, 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'c75e301b-0c91-4095-bcb2-66ece814eb09', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'approved', 1804409400000, 'TN-24-00002', NULL, NULL, '{"signedSha256":"70f0c91b54c819f2bb7e80876dc79a2833cb63c1caeb51eec90a41c4ec5e42dc","categoryId":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","distanceM":100000,"receivedAt":1804409400000,"firstContactAt":null,"flags":[{"name":"far from loft"}],"photoHeld":true}');
insert into "log" values (6, 'baa623d1-d0de-4b06-a3ee-3c8607151387', 'd39cc595-3f4e-4119-9b9b-b2cf1c4915d7', 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'rejected', 1804409700000, 'TN-24-00003', 'The ring cannot be read', NULL, '{"signedSha256":"6ed6fc0b47c458eb68696c76286290cdd7f1fa7b9cd570359bd54a9fa752144d","categoryId":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","distanceM":100000,"receivedAt":1804409700000,"firstContactAt":null,"flags":[],"photoHeld":true}');
insert into "log" values (7, 'baa623d1-d0de-4b06-a3ee-3c8607151387', NULL, 'c4fa089d-d5ad-4da3-ad85-dd5aefd75c39', 'closed', 1804420800000, NULL, NULL, NULL, '{"liberation":{"lat":12.183378,"lng":80.2707},"startAt":1804402800000,"endAt":1804442400000,"closedAt":1804420800000,"pauses":[{"from":1804408200000,"to":1804408800000}],"categories":[{"id":"eed4aff6-aed6-4d24-8c27-c124e6bf7e0d","startOffsetMin":0,"pointsLadder":[10,5,2]}]}');
CREATE TABLE "championPhotos" (
    "clubId" text not null references clubs,
    "photoKey" text not null,
    primary key ("clubId", "photoKey")
  );
CREATE TABLE champions (
    id text primary key,
    "clubId" text not null references clubs,
    "fancierName" text not null,
    achievement text not null,
    "raceId" text references races on delete set null,
    "photoKey" text not null,
    "createdAt" bigint not null
  );
CREATE TABLE messages (
    id text primary key,
    "raceId" text not null references races on delete cascade,
    number integer not null,
    "userId" text not null references users,
    text text not null,
    "sentAt" bigint not null,
    unique ("raceId", number)
  );
insert into "messages" values ('f025b58e-a0c2-4663-b7aa-bc5c6d5005dd', 'baa623d1-d0de-4b06-a3ee-3c8607151387', 1, '79f38e4b-5035-47e9-ba95-1bc5939c356f', 'Sample message', 1804409700000);
CREATE INDEX "sessionsOfUser" on sessions ("userId");
CREATE INDEX "membershipsOfUser" on memberships ("userId");
CREATE UNIQUE INDEX "ringsOfOwner" on birds ("ownerId", ring) where "deletedAt" is null;
CREATE INDEX "racesOfClub" on races ("clubId", "startAt");
CREATE INDEX "categoriesOfRace" on categories ("raceId", place);
CREATE INDEX "entriesOfUser" on entries ("userId", "raceId");
CREATE INDEX "entriesOfBird" on entries ("birdId");
CREATE INDEX "arrivalsOfRace" on arrivals ("raceId", revision);
CREATE INDEX "arrivalsOfEntry" on arrivals ("entryId");
CREATE INDEX "arrivalsOfUser" on arrivals ("userId", "raceId", "keyId", "ntpTime", seq);
CREATE INDEX "arrivalsOfPhoto" on arrivals ("photoSha256");
CREATE UNIQUE INDEX "oneApprovalPerEntry" on arrivals ("entryId") where status = 'approved';
CREATE INDEX "approvedBySpeed" on arrivals ("categoryId", "velocityMpm", "ntpTime")
    where status = 'approved';
CREATE INDEX "logOfRace" on log ("raceId", id);
CREATE INDEX "logOfArrival" on log ("arrivalId");
CREATE INDEX "correctionsOfRace" on log ("raceId", id) where action = 'corrected';
CREATE INDEX "championsOfClub" on champions ("clubId", "createdAt");
CREATE TRIGGER "log_no_update" before update on log
        begin select raise(abort, 'The log is only added to'); end;
CREATE TRIGGER "log_no_delete" before delete on log
        begin select raise(abort, 'The log is only added to'); end;
