import { buildItem, buildSale } from '../../support/builders.js';
import { renderReportHtml, renderTaxHtml } from '../../support/printing.js';

const PRICE_POINTS = [
  { date: '2024-03-14', eurPerGram: 60 },
  { date: '2027-01-08', eurPerGram: 100 },
];

function extractText(html) {
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function listPages(html) {
  return html.split('<div class="page">').slice(1);
}

function buildNumberedItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => buildItem({ name: `Coin #${index}` }));
}

function buildSoldPortfolio(itemOverrides) {
  const item = buildItem({ quantity: 2, quantityRemaining: 1, ...itemOverrides });
  return { items: [item], sales: [buildSale({ itemId: item.id, proceeds: 700 })] };
}

describe('the report', () => {
  test('lists an item with its weight, fineness, cost, values and gain', () => {
    const text = extractText(renderReportHtml({ items: [buildItem()] }));

    expect(text).toContain(
      'Sovereign 14 Mar 2024 1 7.32 916.7‰ €500.00 €710.04 €732.00 +€210.04 +42.0%',
    );
  });

  test('states the gold price and the time of its quote', () => {
    const text = extractText(renderReportHtml({ items: [buildItem()] }));

    expect(text).toContain('Gold price €100.00/g · $3,887.94/oz 8 January 2027, 09:41');
  });

  test('uses Italian words and number formats in Italian', () => {
    const text = extractText(renderReportHtml({ items: [buildItem()], language: 'it' }));

    expect(text).toContain('Valore di mercato 732,00 €');
  });

  test('draws the trend as a vector path across the chart', () => {
    const html = renderReportHtml({ items: [buildItem()], pricePoints: PRICE_POINTS });

    expect(html).toMatch(/<path d="M0\.0 [\d.]+L380\.0 [\d.]+"/);
  });

  test('has no trend without price history', () => {
    expect(renderReportHtml({ items: [buildItem()] })).not.toContain('over time');
  });

  test('says when the price history starts after the first purchase', () => {
    const items = [buildItem({ purchaseDate: '2005-01-01' })];

    expect(renderReportHtml({ items, pricePoints: PRICE_POINTS })).toContain(
      'The chart starts on 14 March 2024',
    );
  });

  test('says how much of the gain has no known cost', () => {
    const items = [buildItem({ origin: 'inheritance', unitPrice: null })];

    expect(renderReportHtml({ items })).toContain('Its whole sale value, €710.04, counts as gain');
  });

  test('lists each of 140 items once', () => {
    const items = buildNumberedItems(140);

    expect(renderReportHtml({ items }).match(/Coin #\d+/g)).toEqual(items.map(({ name }) => name));
  });

  test('repeats the table header on each page of items', () => {
    const pages = listPages(renderReportHtml({ items: buildNumberedItems(140) }));
    const itemPages = pages.filter((page) => page.includes('Coin #'));

    expect(itemPages.length).toBeGreaterThan(5);
    expect(itemPages.filter((page) => !page.includes('<thead>'))).toEqual([]);
  });

  test('ends the table with the sum of its rows', () => {
    const text = extractText(renderReportHtml({ items: buildNumberedItems(140) }));

    expect(text).toContain('Total 140 1,024.80 €70,000.00 €99,405.60 €102,480.00 +€29,405.60');
  });

  test('omits every cost and gain on request', () => {
    const html = renderReportHtml({
      items: [buildItem()],
      pricePoints: PRICE_POINTS,
      showsCosts: false,
    });

    expect(extractText(html)).not.toMatch(/€500|€210|Cost|Gain/);
  });
});

describe('the tax summary', () => {
  test('shows the calculation of each sale', () => {
    const text = extractText(renderTaxHtml(buildSoldPortfolio({ totalFees: 10 })));

    expect(text).toContain('€700.00 €505.00 1 × €505.00 +€195.00');
  });

  test('shows a unit cost with enough decimals to multiply out', () => {
    const item = buildItem({ quantity: 3, totalFees: 10, purchaseDate: '2026-01-05' });

    const text = extractText(renderTaxHtml({ items: [item], sales: [] }));

    expect(text).toContain('€1,510.00 3 × €503.3333');
  });

  test('shows the conversion of a cost paid in dollars', () => {
    const dollars = { currency: 'USD', currencyUnitsPerEur: 1.25 };

    const text = extractText(renderTaxHtml(buildSoldPortfolio(dollars)));

    expect(text).toContain('€400.00 $500.00 ÷ 1.25');
  });

  test('shows the estimate without proof of cost', () => {
    expect(renderTaxHtml(buildSoldPortfolio())).toContain('the estimate is €182.00');
  });

  test('states its assumptions for a year without sales too', () => {
    expect(renderTaxHtml({ items: [], sales: [] })).toContain('carries forward for four years');
  });
});

describe.each([
  ['the report', renderReportHtml],
  ['the tax summary', renderTaxHtml],
])('%s', (description, renderHtml) => {
  test("keeps the user's markup as text", () => {
    const text = '<b>=1+1</b> & "../x"';

    const html = renderHtml(buildSoldPortfolio({ name: text, seller: text, invoiceNumber: text }));

    expect(html).toContain('&lt;b&gt;=1+1&lt;/b&gt; &amp; &quot;../x&quot;');
    expect(html).not.toContain('<b>=1+1');
  });
});
