import { buildToken, runCallable } from '../../support/callableRunner.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();

async function getSessionStatus(token) {
  return (await runCallable(server, 'ensureAccount', token)).sessionStatus;
}

test('revokeSessions revokes a session that started in the same second', async () => {
  const token = buildToken(server, await server.seedUser());
  server.context.clock.advanceBy(1);

  await runCallable(server, 'revokeSessions', token);

  expect(await getSessionStatus(token)).toBe('sessionRevoked');
});

test('a sign-in after revokeSessions is valid', async () => {
  const user = await server.seedUser();
  await runCallable(server, 'revokeSessions', buildToken(server, user));

  server.context.clock.advanceBy(1000);

  expect(await getSessionStatus(buildToken(server, user))).toBe('valid');
});

test('a sign-in after a password change makes the guard reject older ID tokens', async () => {
  const user = await server.seedUser();
  const olderToken = buildToken(server, user, { auth_time: 1 });
  await server.context.auth.updateUser(user.userId, { password: 'another-password' });

  await runCallable(server, 'ensureAccount', buildToken(server, user));

  await expect(runCallable(server, 'getItem', olderToken)).rejects.toMatchObject({
    details: { code: 'sessionRevoked' },
  });
});
