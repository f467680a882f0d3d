import fc from 'fast-check';
import { createFormatters } from '../../../core/format/formatters.js';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings.js';
import { calculatePortfolioValue } from '../../../core/valuation/portfolioValue.js';
import { buildWidgetDisplay } from '../../../core/widget/widgetDisplay.js';
import { fillTemplate, formatMagnitude } from '../../../core/widget/widgetFormat.js';
import { buildWidgetValue, summarizeHoldings } from '../../../core/widget/widgetValue.js';
import { generatePortfolio } from '../../support/portfolios.js';
import { readDisplayCases } from '../../support/widgetCases.js';

function flattenDisplay({ portfolio, quote, chart, ...display }) {
  return {
    ...display,
    valueText: portfolio?.valueText ?? null,
    captionText: portfolio?.captionText ?? null,
    tone: portfolio?.tone ?? null,
    priceText: quote?.priceText ?? null,
    footerText: quote?.footerText ?? null,
    chartTitle: chart?.titleText ?? null,
    chartHeights: chart?.heights ?? null,
  };
}

// jest.config.js sets the process to the cases' time zone.
test.each(readDisplayCases())('$name', ({ input, expected }) => {
  expect(flattenDisplay(buildWidgetDisplay(input))).toMatchObject(expected);
});

test('the published number format gives the same text as the app', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('en', 'it'),
      fc.constantFrom('EUR', 'USD'),
      fc.nat(),
      (language, currency, cents) => {
        const { numberFormat } = buildWidgetValue({ state: 'empty', language, currency });

        const digits = formatMagnitude(cents / 100, 2, numberFormat);

        expect(fillTemplate(numberFormat.amountTemplate, digits)).toBe(
          createFormatters({ language }).formatPrice(cents / 100, currency),
        );
      },
    ),
  );
});

test('the holdings times any price give the Dashboard totals, within half a cent an item', () => {
  const settings = { ...DEFAULT_SETTINGS, sellSpreadPctByGroup: { bar: 0, sovereign: 7.5 } };
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.double({ min: 10, max: 500, noNaN: true }),
      (seed, eurPerGram) => {
        const { items } = generatePortfolio({ itemCount: 20, seed });
        const totals = calculatePortfolioValue(items, { eurPerGram, settings });

        const holdings = summarizeHoldings(items, settings);

        const centsPerGram = eurPerGram * 100;
        const knownCostSaleCents = totals.saleValueCents - totals.unknownCostGainCents;
        const differencesCents = [
          holdings.fineGoldGrams * centsPerGram - totals.marketValueCents,
          holdings.spreadAdjustedGrams * centsPerGram - holdings.costCents - totals.gainCents,
          holdings.knownCostAdjustedGrams * centsPerGram - knownCostSaleCents,
        ];
        expect(Math.max(...differencesCents.map(Math.abs))).toBeLessThanOrEqual(items.length / 2);
      },
    ),
  );
});
