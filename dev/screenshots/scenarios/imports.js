import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { buildInvoice, buildInvoiceLine } from '../../../test/fakes/sampleInvoice.js';
import { NOW_MS, USER, buildItem } from '../../../test/support/builders.js';
import { buildWorkbook, encodeLines } from '../../../test/support/spreadsheets.js';

const HEADER = ['Moneta', 'Q.tà', 'Data acquisto', 'Prezzo cad.', 'Venditore', 'Valore attuale'];
const ROWS = [
  ['Sterlina Elisabetta II', 12, '14/03/2020', '392,50', 'Banco Esempio', 9880],
  ['Krugerrand', 1, '03/05/2021', '1.610,00', 'Privato', 3500],
  ['Sterlina v.c.', 2, '31/02/2019', '290,00', 'Banco Esempio', 1640],
  ['Lingotto 50 g', 1, '30/09/2022', '2.790,00', 'Banco Esempio', 5620],
  ['Vreneli', 5, '05/05/2024', '405,00', 'Privato', 3260],
  ['100 lire', 1, '13/01/2010', '900,00', 'Privato', 3200],
];

function buildSheetScenario(name, bytes) {
  return {
    plan: 'premium',
    route: { name: 'SpreadsheetImport' },
    items: [buildItem({ typeId: 'krugerrand_1oz', purchaseDate: '2021-05-03', unitPrice: 1610 })],
    pickedFile: { name, base64: Buffer.from(bytes).toString('base64') },
  };
}

function buildScanScenario(readInvoice) {
  return {
    plan: 'premium',
    route: { name: 'InvoiceScan' },
    preferences: { invoiceConsentUserId: USER.userId },
    functions: { readInvoice },
  };
}

function buildBatch(ageDays, source, fileName, rowCount, undone = false) {
  return {
    id: `batch-${ageDays}`,
    source,
    fileName,
    rowCount,
    undone,
    createdAt: NOW_MS - ageDays * DAY_MS,
  };
}

/** Presses the buttons of `buttonKeys` in order, then waits for the text of `resultKey`. */
function createInteraction(buttonKeys, resultKey) {
  return async ({ pressButton, waitForText, t }) => {
    for (const key of buttonKeys) {
      await pressButton(t(key, { count: 3 }));
    }
    await waitForText(t(resultKey));
  };
}

const WORKBOOK = buildSheetScenario(
  'oro.xlsx',
  buildWorkbook({
    Acquisti: [['Il mio oro'], HEADER, ...ROWS, ['Totale', 22]],
    Note: [['Cassetta 12']],
  }),
);
const AMBIGUOUS_CSV = buildSheetScenario(
  'gold.csv',
  encodeLines(['Item,Date,Weight,Price', 'Maple Leaf,03/04/2024,0.5,1.050']),
);
const LARGE_CSV = buildSheetScenario(
  'oro.csv',
  encodeLines(['Moneta;Data;Prezzo', ...Array(300_000).fill('Sterlina;14/03/2020;392')]),
);
const IMPLAUSIBLE_CSV = buildSheetScenario(
  'oro.csv',
  encodeLines(['Moneta;Data;Prezzo', 'Sterlina;14/03/1996;150.000', 'Britannia;15/01/2021;28']),
);
const HISTORY = {
  route: { name: 'ImportHistory' },
  importBatches: [
    buildBatch(0, 'invoice_ai', 'Banco Esempio S.r.l.', 2),
    buildBatch(9, 'spreadsheet', 'oro.xlsx', 138),
    buildBatch(10, 'spreadsheet', 'prova.csv', 3, true),
  ],
};
const SILVER_LINE = buildInvoiceLine({
  description: 'Maple Leaf argento 1 oz',
  isGold: false,
  unitPrice: 48,
  totalPrice: 96,
});

const TO_MAPPING = ['spreadsheet.file.choose'];
const TO_PREVIEW = [...TO_MAPPING, 'spreadsheet.mapping.checkRows'];
const TAKE_PHOTO = ['invoiceScan.capture.takePhoto'];

function createTabInteraction(status, rowCount) {
  return async (driver) => {
    await createInteraction(TO_PREVIEW, 'imports.totals.paid')(driver);
    await driver.pressByRole('radio', driver.t(`spreadsheet.preview.tabs.${status}`, { rowCount }));
  };
}

export const SCREENSHOTS = [
  { name: 'file', scenario: WORKBOOK },
  {
    name: 'file-error',
    scenario: buildSheetScenario('oro.xlsx', [0x50, 0x4b, 3, 4]),
    interact: createInteraction(TO_MAPPING, 'spreadsheet.file.failed'),
  },
  {
    name: 'progress',
    scenario: LARGE_CSV,
    interact: createInteraction(TO_PREVIEW, 'spreadsheet.progress.checking'),
  },
  {
    name: 'mapping',
    scenario: WORKBOOK,
    height: 1150,
    interact: createInteraction(TO_MAPPING, 'spreadsheet.mapping.title'),
  },
  {
    name: 'mapping-assumed',
    scenario: AMBIGUOUS_CSV,
    interact: createInteraction(TO_MAPPING, 'spreadsheet.mapping.title'),
  },
  {
    name: 'mapping-format',
    scenario: AMBIGUOUS_CSV,
    interact: createInteraction(
      [...TO_MAPPING, 'spreadsheet.formats.change'],
      'spreadsheet.formats.titles.decimalSeparator',
    ),
  },
  { name: 'preview-invalid', scenario: WORKBOOK, interact: createTabInteraction('invalid', 2) },
  {
    name: 'preview-implausible',
    scenario: IMPLAUSIBLE_CSV,
    interact: createTabInteraction('invalid', 2),
  },
  { name: 'preview-empty', scenario: IMPLAUSIBLE_CSV, interact: createTabInteraction('valid', 0) },
  { name: 'preview-valid', scenario: WORKBOOK, interact: createTabInteraction('valid', 4) },
  { name: 'preview-skipped', scenario: WORKBOOK, interact: createTabInteraction('skipped', 2) },
  {
    name: 'row-editor',
    scenario: WORKBOOK,
    interact: createInteraction([...TO_PREVIEW, 'imports.fixes.purchaseDate'], 'common.save'),
  },
  {
    name: 'done',
    scenario: { ...WORKBOOK, isOnline: false },
    interact: createInteraction(
      [...TO_PREVIEW, 'spreadsheet.preview.import'],
      'imports.done.seeItems',
    ),
  },
  { name: 'history', scenario: HISTORY },
  {
    name: 'history-undo',
    scenario: HISTORY,
    interact: createInteraction(['importHistory.undo'], 'importHistory.confirmTitle'),
  },
  { name: 'history-empty', scenario: { route: HISTORY.route } },
  { name: 'history-loading', scenario: { route: HISTORY.route, isSyncPending: true } },
  { name: 'scan-consent', scenario: { ...buildScanScenario(), preferences: {} } },
  { name: 'scan-camera', scenario: buildScanScenario() },
  { name: 'scan-offline', scenario: { ...buildScanScenario(), isOnline: false } },
  { name: 'scan-denied', scenario: { ...buildScanScenario(), isCameraDenied: true } },
  {
    name: 'scan-progress',
    scenario: buildScanScenario({ isPending: true }),
    interact: createInteraction(TAKE_PHOTO, 'invoiceScan.progress.title'),
  },
  {
    name: 'scan-failure',
    scenario: buildScanScenario({ errorCode: 'invoiceUnreadable' }),
    interact: createInteraction(TAKE_PHOTO, 'invoiceScan.failure.title'),
  },
  {
    name: 'scan-review',
    scenario: buildScanScenario({ result: buildInvoice() }),
    interact: createInteraction(TAKE_PHOTO, 'invoiceScan.review.addAll'),
  },
  {
    name: 'scan-mismatch',
    scenario: buildScanScenario({
      result: buildInvoice({ lines: [buildInvoiceLine(), SILVER_LINE] }),
    }),
    interact: createInteraction(TAKE_PHOTO, 'invoiceScan.review.addAll'),
  },
];
