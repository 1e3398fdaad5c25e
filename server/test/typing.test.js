import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, createClub, ok, PASSWORD, refused, signUp } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const enter = (path, login) => clientOf(server).post(path, { login, password: PASSWORD });

test('a number is one account in any script', async () => {
  const { id, phone } = await signUp(server, { login: '௯௮௪௦௦ ௧௨௩௪௫' });
  assert.equal(phone, '+919840012345');
  for (const login of [
    '98400 12345',
    '098400-12345',
    '+91 9840012345',
    '९८४०० १२३४५',
    '+೯೧ ೯೮೪೦೦೧೨೩೪೫',
  ]) {
    assert.equal((await ok(enter('/sessions', login))).user.id, id);
    await refused(enter('/accounts', login), 409);
  }
});

test('a new account or invite needs a valid number, and a stored account does not', async () => {
  const admin = await signUp(server);
  const invite = async (phone) =>
    admin.post(`/clubs/${(await createClub(admin)).id}/invites`, { phone });
  assert.ok((await refused(enter('/accounts', '98400 5555'), 400)).fields.login);
  assert.ok((await refused(invite('98400 5555'), 400)).fields.phone);
  assert.equal((await ok(invite('९८४०० ५५५५५'))).phone, '+919840055555');

  await server.context.db.write((trx) =>
    trx
      .updateTable('users')
      .set({ email: null, phone: '+91984005555' })
      .where('id', '=', admin.id)
      .execute(),
  );
  assert.equal((await ok(enter('/sessions', '98400 5555'))).user.id, admin.id);
});
