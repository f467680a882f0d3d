import { getAccountPath } from '../../../core/account/documentPaths.js';
import { buildToken, getRejectionCode, runCallable } from '../../support/callableRunner.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();

const SESSION_CODES = ['signedOut', 'secondFactorRequired', 'sessionRevoked', 'accountDeleted'];
const FUTURE_MS = Date.parse('2100-01-01');

// Each case runs against every callable that createFunctions exports, so a new one needs no entry.
const CASES = [
  { caller: 'the owner', expectedResult: 'accepted' },
  {
    caller: 'the owner after the second step',
    account: { twoFactorEnabled: true },
    claims: { secondFactorVerified: true },
    expectedResult: 'accepted',
  },
  { caller: 'a signed-out client', isSignedOut: true, expectedResult: 'signedOut' },
  {
    caller: 'a password-only session with two-step on',
    account: { twoFactorEnabled: true },
    expectedResult: 'secondFactorRequired',
    exceptions: { sendSignInCode: 'accepted', verifySignInCode: 'accepted' },
  },
  {
    caller: 'a revoked session',
    account: { twoFactorEnabled: true, sessionsValidAfter: FUTURE_MS },
    claims: { secondFactorVerified: true },
    expectedResult: 'sessionRevoked',
  },
  {
    caller: 'an account whose deletion has begun',
    account: { deletionRequestedAt: 1 },
    expectedResult: 'accountDeleted',
  },
  { caller: 'a deleted account', isPurged: true, expectedResult: 'accountDeleted' },
];

function listCallableNames() {
  return Object.keys(server.functions).filter(
    (name) => server.functions[name].__endpoint.callableTrigger,
  );
}

async function createCallerToken({ isSignedOut, isPurged, account, claims }) {
  if (isSignedOut) {
    return null;
  }
  const user = await server.seedUser({ plan: 'premium', account });
  if (isPurged) {
    await server.context.auth.deleteUser(user.userId);
    await server.context.firestore.doc(getAccountPath(user.userId)).delete();
  }
  return buildToken(server, user, claims);
}

/** A call has no arguments, so an error that is not about the session means that the guard passed. */
async function getGuardResult(name, token) {
  const call = runCallable(server, name, token);
  const code = (await getRejectionCode(call)) ?? (await call)?.sessionStatus;
  return SESSION_CODES.includes(code) ? code : 'accepted';
}

test('the enumeration finds the callables of other subjects too', () => {
  expect(listCallableNames()).toEqual(expect.arrayContaining(['deleteAccount', 'getItem']));
});

test.each(CASES)('every callable gives $caller the result $expectedResult', async (testCase) => {
  const names = listCallableNames();

  const results = await Promise.all(
    names.map(async (name) => [
      name,
      await getGuardResult(name, await createCallerToken(testCase)),
    ]),
  );

  expect(Object.fromEntries(results)).toEqual({
    ...Object.fromEntries(names.map((name) => [name, testCase.expectedResult])),
    ...testCase.exceptions,
  });
});
