import fc from 'fast-check';
import { HOUR_MS } from '../../core/dates/calendarDate.js';
import { findQuietWindowEnd } from '../../core/notifications/quietWindow.js';

const NIGHT_WINDOW = { quietStart: '22:00', quietEnd: '07:00', timezone: 'Europe/Rome' };

function findEnd(isoTime, overrides) {
  return findQuietWindowEnd({ ...NIGHT_WINDOW, ...overrides }, Date.parse(isoTime));
}

test.each(['2027-01-12T22:00:00+01:00', '2027-01-13T00:00:00+01:00', '2027-01-13T06:59:59+01:00'])(
  'a window across midnight contains %s',
  (isoTime) => {
    expect(findEnd(isoTime)).toBe(Date.parse('2027-01-13T07:00+01:00'));
  },
);

test.each(['2027-01-12T21:59:59+01:00', '2027-01-13T07:00:00+01:00'])(
  'a window across midnight excludes %s',
  (isoTime) => {
    expect(findEnd(isoTime)).toBeNull();
  },
);

test('a window within one day ends on that day', () => {
  const end = findEnd('2027-01-12T14:00+01:00', { quietStart: '13:00', quietEnd: '15:30' });

  expect(end).toBe(Date.parse('2027-01-12T15:30+01:00'));
});

test('a window that starts when it ends is empty', () => {
  expect(findEnd('2027-01-12T22:00+01:00', { quietEnd: '22:00' })).toBeNull();
});

test("the window is in the account's time zone", () => {
  const end = findEnd('2027-01-12T23:00+05:30', { timezone: 'Asia/Kolkata' });

  expect(end).toBe(Date.parse('2027-01-13T07:00+05:30'));
});

describe("across Rome's clock changes", () => {
  test('the short night in March ends at 07:00 summer time', () => {
    expect(findEnd('2027-03-27T23:00+01:00')).toBe(Date.parse('2027-03-28T07:00+02:00'));
  });

  test('the long night in October ends at 07:00 standard time', () => {
    expect(findEnd('2027-10-30T23:00+02:00')).toBe(Date.parse('2027-10-31T07:00+01:00'));
  });

  test('an end time that March skips ends the window at the change', () => {
    const end = findEnd('2027-03-27T23:00+01:00', { quietEnd: '02:30' });

    expect(end).toBe(Date.parse('2027-03-28T03:00+02:00'));
  });

  test('an end time that October repeats ends the window the first time', () => {
    const end = findEnd('2027-10-30T23:00+02:00', { quietEnd: '02:30' });

    expect(end).toBe(Date.parse('2027-10-31T02:30+02:00'));
  });
});

test('a window always ends within 25 hours, at a time outside the window', () => {
  const timeOfDay = fc
    .integer({ min: 0, max: 24 * HOUR_MS - 1 })
    .map((timeMs) => new Date(timeMs).toISOString().slice(11, 16));
  const instant = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });

  fc.assert(
    fc.property(timeOfDay, timeOfDay, instant, (quietStart, quietEnd, nowMs) => {
      const settings = { ...NIGHT_WINDOW, quietStart, quietEnd };
      const deliveryMs = findQuietWindowEnd(settings, nowMs) ?? nowMs;
      expect(deliveryMs - nowMs).toBeLessThanOrEqual(25 * HOUR_MS);
      expect(findQuietWindowEnd(settings, deliveryMs)).toBeNull();
    }),
  );
});
