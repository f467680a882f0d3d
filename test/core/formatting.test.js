import { execFileSync } from 'node:child_process';
import { buildCsv } from '../../core/csv/buildCsv.js';
import { createFormatters } from '../../core/format/formatters.js';

const english = createFormatters({ language: 'en' });

test.each([
  ['en', '€1,234.56'],
  ['it', '1.234,56\u00a0€'],
])('formats money in %s as %s', (language, expectedText) => {
  expect(createFormatters({ language }).formatMoney(123_456)).toBe(expectedText);
});

test('converts money to the display currency at the live rate', () => {
  expect(
    createFormatters({ language: 'en', currency: 'USD', eurUsd: 1.25 }).formatMoney(10_000),
  ).toBe('$125.00');
});

test('keeps EUR while there is no rate for USD', () => {
  expect(createFormatters({ language: 'en', currency: 'USD' }).formatMoney(10_000)).toBe('€100.00');
});

test.each([
  [{ gainCents: 21_004, gainPct: 42.008 }, '+€210.04 · +42.0%'],
  [{ gainCents: -500 }, '−€5.00'],
  [{ gainPct: -0.01 }, '0.0%'],
])('formats the gain %j as %s', (gain, expectedText) => {
  expect(english.formatGain(gain)).toBe(expectedText);
});

test.each(['Pacific/Kiritimati', 'Europe/Rome', 'Pacific/Pago_Pago'])(
  'a calendar date stays the same in %s',
  (timeZone) => {
    const script = `
    import { getLocalDate } from './core/dates/calendarDate.js';
    import { createFormatters } from './core/format/formatters.js';
    const pickedDate = getLocalDate(new Date(2026, 0, 1).getTime());
    process.stdout.write(createFormatters({ language: 'en' }).formatDate(pickedDate));`;

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { TZ: timeZone },
    });

    expect(output.toString()).toBe('1 Jan 2026');
  },
);

describe('buildCsv', () => {
  test('uses the separators of Italian Excel', () => {
    expect(buildCsv([['Sterlina', 1234.5, -2.5]], 'it')).toBe('\ufeffSterlina;1234,5;-2,5');
  });

  test.each(['=1+1', '@SUM(A1)', '-1+1', '+1'])('keeps %s as text', (text) => {
    expect(buildCsv([[text]], 'en')).toBe(`\ufeff"'${text}"`);
  });
});
