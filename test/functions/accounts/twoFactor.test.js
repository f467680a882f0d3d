import { getAccountPath, getRecordPath } from '../../../core/account/documentPaths.js';
import { MINUTE_MS } from '../../../core/dates/calendarDate.js';
import { NOW_MS } from '../../support/builders.js';
import { buildToken, getRejectionCode, runCallable } from '../../support/callableRunner.js';
import { setUpTestServer } from '../../support/serverHooks.js';

const server = setUpTestServer();
const TWO_FACTOR_ACCOUNT = { twoFactorEnabled: true, twoFactorEmail: 'stored@example.com' };

async function createCaller({ account = TWO_FACTOR_ACCOUNT, claims } = {}) {
  const user = await server.seedUser({ account });
  const token = buildToken(server, user, claims);
  const { mailer, clock } = server.context;
  const callFunction = (name, data) => getRejectionCode(runCallable(server, name, token, data));
  return {
    user,
    mailer,
    clock,
    callFunction,
    sendCode: () => callFunction('sendSignInCode'),
    verifyCode: (code) => callFunction('verifySignInCode', { code }),
    readAccount: () => server.readDocument(getAccountPath(user.userId)),
  };
}

async function submitIncorrectCodes({ mailer, verifyCode }, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyCode(mailer.getIncorrectCode());
  }
}

describe('sign-in codes', () => {
  test('go to the address stored when two-step was enabled', async () => {
    const { mailer, sendCode } = await createCaller();

    await sendCode();

    expect(mailer.sentMails.map((mail) => mail.to)).toEqual(['stored@example.com']);
  });

  test('are mailed in the requested language', async () => {
    const { mailer, callFunction } = await createCaller();

    await callFunction('sendSignInCode', { language: 'it' });

    expect(mailer.sentMails[0].subject).toBe('Il tuo codice Zecchino');
  });

  test('are stored only as a hash', async () => {
    const { user, mailer, sendCode } = await createCaller();

    await sendCode();

    const state = await server.readDocument(getRecordPath(user.userId, 'codes', 'current'));
    expect(state.activeCode.hash).toMatch(/^[0-9a-f]{64}$/);
    expect(JSON.stringify(state)).not.toMatch(new RegExp(`\\b${mailer.getLastCode()}\\b`));
  });

  test('work once', async () => {
    const { mailer, sendCode, verifyCode } = await createCaller();
    await sendCode();

    expect(await verifyCode(mailer.getLastCode())).toBeNull();
    expect(await verifyCode(mailer.getLastCode())).toBe('codeExpired');
  });

  test('expire after 10 minutes', async () => {
    const { mailer, clock, sendCode, verifyCode } = await createCaller();
    await sendCode();

    clock.advanceBy(10 * MINUTE_MS);

    expect(await verifyCode(mailer.getLastCode())).toBe('codeExpired');
  });

  test('are not issued while two-step is off', async () => {
    const { sendCode } = await createCaller({ account: {} });

    expect(await sendCode()).toBe('invalidArgument');
  });
});

describe('attempts', () => {
  test('five incorrect codes block the correct one', async () => {
    const caller = await createCaller();
    await caller.sendCode();

    await submitIncorrectCodes(caller, 5);

    expect(await caller.verifyCode(caller.mailer.getLastCode())).toBe('codeBlocked');
  });

  test('the block lasts an hour', async () => {
    const caller = await createCaller();
    await caller.sendCode();
    await submitIncorrectCodes(caller, 5);

    caller.clock.advanceBy(58 * MINUTE_MS);
    expect(await caller.sendCode()).toBe('codeBlocked');

    caller.clock.advanceBy(2 * MINUTE_MS);
    expect(await caller.sendCode()).toBeNull();
  });

  test('resending does not reset the count', async () => {
    const caller = await createCaller();
    await caller.sendCode();
    await submitIncorrectCodes(caller, 4);

    caller.clock.advanceBy(MINUTE_MS);
    await caller.sendCode();

    expect(caller.mailer.sentMails).toHaveLength(2);
    expect(await caller.verifyCode(caller.mailer.getIncorrectCode())).toBe('codeBlocked');
  });

  test('concurrent attempts are each counted', async () => {
    const caller = await createCaller();
    await caller.sendCode();
    await submitIncorrectCodes(caller, 3);
    const code = caller.mailer.getIncorrectCode();

    const results = await Promise.all([caller.verifyCode(code), caller.verifyCode(code)]);

    expect(results.sort()).toEqual(['codeBlocked', 'codeIncorrect']);
  });
});

describe('resending', () => {
  test('is throttled', async () => {
    const { mailer, sendCode } = await createCaller();
    await sendCode();

    expect(await sendCode()).toBe('codeResendThrottled');
    expect(mailer.sentMails).toHaveLength(1);
  });

  test('is allowed at once after a failed delivery', async () => {
    const { mailer, sendCode } = await createCaller();
    mailer.isFailing = true;
    expect(await sendCode()).toBe('mailFailed');

    mailer.isFailing = false;

    expect(await sendCode()).toBeNull();
  });

  test('stops at 20 codes a day', async () => {
    const { user, clock, sendCode } = await createCaller();
    clock.setTime(NOW_MS);
    await server.context.firestore
      .doc(getRecordPath(user.userId, 'quotas', 'codes'))
      .set({ date: '2027-01-08', useCount: 20 });

    expect(await sendCode()).toBe('quotaExceeded');
  });

  test('is unavailable without an SMTP server', async () => {
    const { sendCode } = await createCaller();
    server.context.mailer = null;

    expect(await sendCode()).toBe('serviceUnavailable');
  });
});

describe('turning two-step on', () => {
  async function requestEnableCode() {
    const caller = await createCaller({ account: {} });
    await caller.callFunction('sendTwoFactorChangeCode', { isEnabled: true });
    return caller;
  }

  test('stores the address that received the code', async () => {
    const { user, mailer, callFunction, readAccount } = await requestEnableCode();

    await callFunction('enableTwoFactor', { code: mailer.getLastCode() });

    expect(await readAccount()).toMatchObject({
      twoFactorEnabled: true,
      twoFactorEmail: user.email,
    });
  });

  test('does nothing with an incorrect code', async () => {
    const { mailer, callFunction, readAccount } = await requestEnableCode();

    await callFunction('enableTwoFactor', { code: mailer.getIncorrectCode() });

    expect((await readAccount()).twoFactorEnabled).toBe(false);
  });

  test('revokes a session that was verified in an earlier period of two-step', async () => {
    const { user, mailer, clock, callFunction } = await requestEnableCode();
    const earlierToken = buildToken(server, user, { secondFactorVerified: true });
    clock.advanceBy(MINUTE_MS);

    await callFunction('enableTwoFactor', { code: mailer.getLastCode() });

    const { sessionStatus } = await runCallable(server, 'ensureAccount', earlierToken);
    expect(sessionStatus).toBe('sessionRevoked');
  });
});

describe('turning two-step off', () => {
  const claims = { secondFactorVerified: true };

  test('succeeds with its own code', async () => {
    const { mailer, callFunction, readAccount } = await createCaller({ claims });
    await callFunction('sendTwoFactorChangeCode', { isEnabled: false });

    await callFunction('disableTwoFactor', { code: mailer.getLastCode() });

    expect((await readAccount()).twoFactorEnabled).toBe(false);
  });

  test('rejects a sign-in code', async () => {
    const { mailer, callFunction, sendCode } = await createCaller({ claims });
    await sendCode();

    const result = await callFunction('disableTwoFactor', { code: mailer.getLastCode() });

    expect(result).toBe('codeExpired');
  });
});
