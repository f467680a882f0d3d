import { pbkdf2Sync } from 'node:crypto';
import { isLockDue } from '../../core/lock/lockPolicy.js';
import { createPinHash, matchesPinHash } from '../../core/lock/pinHash.js';

test.each([
  ['just under two minutes', 119_999, 119_999, false],
  ['two minutes', 120_000, 120_000, true],
  ['two minutes of device sleep', 120_000, 50, true],
  ['a wall clock set to before the app left', -1, 5000, true],
  ['a wall clock set back to just after the app left', 1000, 600_000, true],
])('isLockDue after %s', (description, wallElapsedMs, monotonicElapsedMs, expectedResult) => {
  expect(isLockDue({ wallElapsedMs, monotonicElapsedMs })).toBe(expectedResult);
});

test("the PIN hash equals Node's PBKDF2-SHA256", () => {
  const { digest } = createPinHash('2580', { salt: 'salt' });

  expect(digest).toBe(pbkdf2Sync('2580', 'salt', 2000, 32, 'sha256').toString('hex'));
});

test.each([
  ['0580', true],
  ['580', false],
  ['05800', false],
])('matchesPinHash of %s against the PIN 0580 is %s', (pin, expectedResult) => {
  expect(matchesPinHash(pin, createPinHash('0580', { salt: 'salt' }))).toBe(expectedResult);
});
