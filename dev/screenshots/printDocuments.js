/*
 * Prints sample reports and tax summaries to screenshots/pdf/ with Chromium. It fails if a PDF has
 * more pages than its HTML, which means that a page overflowed.
 *
 *   node dev/screenshots/printDocuments.js
 */
import path from 'node:path';
import { launchChromium } from '../../scripts/launchChromium.js';
import { buildItem, buildSale } from '../../test/support/builders.js';
import { buildSamplePortfolio, generatePortfolio } from '../../test/support/portfolios.js';
import {
  listSimulatedGoldPrices,
  renderReportHtml,
  renderTaxHtml,
} from '../../test/support/printing.js';
import { PROJECT_DIRECTORY } from '../scripts/directories.js';
import { runScript } from '../scripts/processes.js';

const LONG_TEXT = 'STERLINA ELISABETTA II NUOVO CONIO DELLA NONNA MARGHERITA, '.repeat(4);

function buildLongTextItems() {
  return Array.from({ length: 60 }, (_, index) => {
    const text = LONG_TEXT.slice(0, 200 - 3 * index);
    const texts = { name: text, seller: text, storageLocation: text.toLowerCase() };
    return buildItem({ ...texts, invoiceNumber: '<b>=1+1', quantity: 250 });
  });
}

function buildUndocumentedSales() {
  const { items, sales } = buildSamplePortfolio();
  const inheritedItem = buildItem({ origin: 'inheritance', unitPrice: null });
  const liraItem = buildItem({
    quantity: 10,
    purchaseDate: '1998-05-05',
    unitPrice: 135_000,
    totalFees: 20_000,
    currency: 'ITL',
    currencyUnitsPerEur: 1936.27,
    seller: 'Cambio San Marco',
    invoiceNumber: '88/1998',
  });
  const dollars = { currency: 'USD', currencyUnitsPerEur: 1.17 };
  return {
    items: [...items, inheritedItem, liraItem],
    sales: [
      ...sales,
      buildSale({ itemId: 'marengo_it', date: '2026-06-03', buyer: 'Oro & Zecca', ...dollars }),
      buildSale({ itemId: inheritedItem.id, date: '2026-01-01' }),
      buildSale({ itemId: liraItem.id, quantity: 4, proceeds: 3140 }),
    ],
  };
}

function buildSamples() {
  const pricePoints = listSimulatedGoldPrices();
  const italianPortfolio = generatePortfolio({ itemCount: 140, language: 'it' });
  const singleYearPortfolio = generatePortfolio({
    itemCount: 45,
    startDate: '2026-01-01',
    language: 'it',
  });
  return {
    'report-1': renderReportHtml({ items: [buildItem({ seller: 'Banco Aureo' })], pricePoints }),
    'report-140-it': renderReportHtml({ ...italianPortfolio, pricePoints, language: 'it' }),
    'report-1000': renderReportHtml({ ...generatePortfolio({ itemCount: 1000 }), pricePoints }),
    'report-without-costs': renderReportHtml({
      ...buildSamplePortfolio(),
      pricePoints,
      showsCosts: false,
    }),
    'report-long-texts': renderReportHtml({
      items: buildLongTextItems(),
      showsLocations: true,
      language: 'it',
    }),
    tax: renderTaxHtml(buildUndocumentedSales()),
    'tax-it': renderTaxHtml({ ...buildUndocumentedSales(), language: 'it' }),
    'tax-45-it': renderTaxHtml({ ...singleYearPortfolio, language: 'it' }),
  };
}

await runScript(async () => {
  const browser = await launchChromium();
  const page = await browser.newPage();
  let failureCount = 0;
  for (const [name, html] of Object.entries(buildSamples())) {
    await page.setContent(html);
    const pdfPath = path.join(PROJECT_DIRECTORY, 'screenshots', 'pdf', `${name}.pdf`);
    const pdf = await page.pdf({ path: pdfPath, preferCSSPageSize: true });
    const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
    const expectedPageCount = html.match(/class="page"/g).length;
    const isExpected = pageCount === expectedPageCount;
    failureCount += isExpected ? 0 : 1;
    console.log(
      `${isExpected ? 'ok' : 'FAILED'} ${name}: ${pageCount} of ${expectedPageCount} pages`,
    );
  }
  await browser.close();
  return failureCount > 0 ? 1 : 0;
});
