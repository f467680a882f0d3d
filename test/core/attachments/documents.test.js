import fc from 'fast-check';
import { buildFileNames } from '../../../core/attachments/documentNames.js';
import {
  buildDocument,
  filterDocuments,
  sortLinkableItems,
} from '../../../core/attachments/documents.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { buildAttachment } from '../../support/attachments.js';
import { buildItem } from '../../support/builders.js';

const { t } = createI18n();

function buildInvoice(...itemOverrides) {
  return buildDocument(
    buildAttachment(),
    itemOverrides.map((overrides) => buildItem(overrides)),
  );
}

test('a document is filed under the purchase date of its item', () => {
  expect(buildInvoice({ purchaseDate: '1998-05-05' }).date).toBe('1998-05-05');
});

test('a document without an item is filed under the day when it was added', () => {
  expect(buildInvoice().date).toBe('2027-01-08');
});

test("a document's kind follows the origin of its item", () => {
  expect(buildInvoice({ origin: 'gift' }).kind).toBe('origin_doc');
});

test.each(['marengo', 'CITTA alta', '871/20'])(
  'the query %s matches any item of an invoice',
  (query) => {
    const invoice = buildInvoice(
      {},
      { name: 'Marengo', seller: 'Città Alta', invoiceNumber: '871/2022' },
    );

    expect(filterDocuments([buildInvoice({}), invoice], { query })).toEqual([invoice]);
  },
);

test('items to link start with the linked ones, then the closest in date', () => {
  const invoice = buildInvoice({ purchaseDate: '2024-03-14' });
  const [distantItem, sameDayItem] = ['2020-01-01', '2024-03-14'].map((purchaseDate) =>
    buildItem({ purchaseDate }),
  );

  const items = sortLinkableItems([distantItem, sameDayItem, ...invoice.items], invoice);

  expect(items).toEqual([...invoice.items, sameDayItem, distantItem]);
});

test('a file name has the date, the invoice number, the item and the seller', () => {
  const invoice = buildInvoice({ invoiceNumber: '214/2024', seller: 'Città Alta' });

  expect(buildFileNames([invoice], t)).toEqual([
    '2024-03-14 Invoice 214_2024 - Sovereign - Città Alta.pdf',
  ]);
});

test('file names that differ only in case are numbered', () => {
  const invoices = ['Bar', 'BAR', 'Bar'].map((name) => buildInvoice({ name }));

  expect(buildFileNames(invoices, t)).toEqual([
    '2024-03-14 Invoice - Bar.pdf',
    '2024-03-14 Invoice - BAR (2).pdf',
    '2024-03-14 Invoice - Bar (3).pdf',
  ]);
});

test('any item name gives one path segment that every file system accepts', () => {
  const itemName = fc.oneof(fc.string(), fc.string({ unit: 'binary', minLength: 100 }));

  fc.assert(
    fc.property(itemName, (name) => {
      const [fileName] = buildFileNames([buildInvoice({ name })], t);

      expect(fileName).toMatch(/^2024[^<>:"/\\|?*\p{C}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
