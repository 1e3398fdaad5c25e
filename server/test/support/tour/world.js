import { randomUUID } from 'node:crypto';
import * as api from '../api.js';
import { newPhone, newPhoto, reviewer } from '../arrivals.js';

const { at, ok } = api;

export const ACTORS = [
  'admin',
  'member',
  'rival',
  'pending',
  'rejected',
  'removed',
  'outsider',
  'otherAdmin',
];

export const SEAL = 'SEAL-Q7X4';

let signedUp = 0;

/** Each has a loft and a login that are theirs alone, so that a leak of either can be found. */
const signUpActors = async (server) => {
  const actors = {};
  for (const [index, name] of ACTORS.entries()) {
    const loft = { lat: Number(`13.0${index}27913`), lng: Number(`80.3${index}17531`) };
    const number = 9840000000 + (signedUp += 1);
    const login = index % 2 ? `+91${number}` : `${name}${number}@example.org`.toLowerCase();
    actors[name] = await api.signUp(server, { login, loft });
  }
  return actors;
};

const foundClub = async ({ admin, member, rival, pending, rejected, removed }) => {
  const club = await api.createClub(admin);
  for (const user of [member, rival, removed]) await api.joinClub(admin, club, user);
  for (const user of [pending, rejected]) await ok(user.post(`/clubs/${club.id}/membership`));
  await ok(admin.post(`/clubs/${club.id}/members/${rejected.id}/rejection`));
  await ok(admin.delete(`/clubs/${club.id}/members/${removed.id}`));
  return club;
};

/** A club in mid-race with one of everything. `member` owns the birds, entries and arrivals. */
export const buildWorld = async (server) => {
  server.set({ fixedTime: at('06:00') });
  const actors = await signUpActors(server);
  const { admin, member } = actors;
  const club = await foundClub(actors);
  const race = (changes) => api.openRace(admin, club, { name: 'Members Only Race', ...changes });
  const [live, paused, open] = [await race(), await race(), await race({ startAt: at('12:00') })];
  const [closed, shut] = [await race(), await race({ startAt: at('12:00') })];
  await ok(admin.post(`/races/${shut.id}/entries-closure`));
  const draft = await ok(admin.post(`/clubs/${club.id}/races`, api.raceBody()));
  const entries = [await api.enterBird(member, live), await api.enterBird(member, live)];
  const openEntry = await api.enterBird(member, open);
  for (const { birdId } of entries)
    await ok(admin.put(`/races/${live.id}/basketing/${birdId}`, { seal: SEAL }));

  server.set({ fixedTime: at('08:20') });
  await ok(admin.post(`/races/${paused.id}/pause`));
  await ok(admin.post(`/races/${closed.id}/close`));
  const phone = await newPhone(member);
  const captures = entries.map((entry) => phone.clock(entry, at('08:20')));
  for (const capture of captures) await phone.send(capture);
  const review = reviewer(admin, live);
  const approved = await ok(review.approve(captures[0]));
  const waiting = await review.card(captures[1]);

  const { photoKey } = await ok(admin.post(`/clubs/${club.id}/champion-photos`, newPhoto()));
  const honour = { fancierName: 'Sample', achievement: 'First', raceId: live.id, photoKey };
  await ok(member.post(`/races/${live.id}/messages`, { id: randomUUID(), text: 'Home' }));
  return {
    ...{ actors, club, live, paused, open, closed, shut, draft, entries, openEntry, honour },
    ...{ phone, captures, approved, waiting },
    otherClub: await api.createClub(actors.otherAdmin),
    spareBird: await api.addBird(member),
    champion: await ok(admin.post(`/clubs/${club.id}/champions`, honour)),
    invite: await ok(admin.post(`/clubs/${club.id}/invites`, { phone: '98400 12345' })),
  };
};
