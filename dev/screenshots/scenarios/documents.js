import { buildAttachment, buildPhotoAttachment } from '../../../test/support/attachments.js';
import { buildItem, buildSale } from '../../../test/support/builders.js';
import { buildSamplePortfolio } from '../../../test/support/portfolios.js';
import { renderDocumentImages } from '../documentImages.js';

const images = await renderDocumentImages();
const sample = buildSamplePortfolio();

const ITEM_OVERRIDES = {
  sovereign: { documentId: 'invoice-1' },
  krugerrand_1oz: { photoId: 'coin' },
  bar_50g: { documentId: 'invoice' },
  bar_10g: { photoId: 'bar' },
  maple_half: { documentId: 'invoice-2', invoiceNumber: '12/2026' },
  marengo_it: { quantityRemaining: 4 },
};

const PORTFOLIO = {
  plan: 'premium',
  items: [
    ...sample.items.map((item) => ({ ...item, ...ITEM_OVERRIDES[item.id] })),
    buildItem({
      id: 'inherited',
      typeId: 'marengo_it',
      origin: 'inheritance',
      unitPrice: null,
      documentId: 'deed',
      photoId: 'elsewhere',
    }),
  ],
  sales: [...sample.sales, buildSale({ itemId: 'marengo_it', date: '2026-06-03', proceeds: 579 })],
  attachments: [
    buildAttachment(),
    buildAttachment({ id: 'invoice-2' }),
    buildPhotoAttachment({ id: 'invoice', kind: 'invoice' }),
    buildPhotoAttachment({ id: 'deed', kind: 'origin_doc' }),
    buildPhotoAttachment({ id: 'coin' }),
    buildPhotoAttachment({ id: 'bar' }),
  ],
  attachmentFiles: images,
  pickedImage: { name: 'coin.jpg', mimeType: 'image/jpeg', base64: images.coin },
};

const LARGE_SALE = {
  items: [
    buildItem({
      id: 'large',
      name: 'Sterline della nonna Margherita, nuovo conio',
      quantity: 30_000,
      quantityRemaining: 15_000,
    }),
  ],
  sales: [buildSale({ itemId: 'large', quantity: 15_000, proceeds: 19_845_678.9 })],
};

const LIRA_SALE = {
  items: [
    buildItem({
      id: 'lire',
      quantity: 10,
      quantityRemaining: 6,
      purchaseDate: '1998-05-05',
      unitPrice: 135_000,
      totalFees: 20_000,
      currency: 'ITL',
      currencyUnitsPerEur: 1936.27,
      invoiceNumber: '88/1998',
    }),
  ],
  sales: [buildSale({ itemId: 'lire', quantity: 4, proceeds: 3140 })],
};

/** Each of `buttons` is the translation key of a button to press, or a pattern of its label. */
function buildEntry(name, [routeName, params], { buttons = [], height, ...scenario } = {}) {
  return {
    name,
    height,
    scenario: { ...PORTFOLIO, route: { name: routeName, params }, ...scenario },
    async interact({ pressButton, t }) {
      for (const button of buttons) {
        await pressButton(typeof button === 'string' ? t(button) : button);
      }
    },
  };
}

const GALLERY = ['Documents'];
const SELECTION = ['Documents', { isAllSelected: true }];
const IMAGE_VIEWER = ['DocumentViewer', { attachmentId: 'invoice' }];
const ITEM = ['ItemDetail', { itemId: 'sovereign' }];
const TAX = ['TaxSummary'];
const REPORT = ['Report'];
const ADD_PHOTO = ['documents.add.photo', 'documents.sources.camera'];

export const SCREENSHOTS = [
  buildEntry('gallery', GALLERY),
  buildEntry('gallery-empty', GALLERY, { attachments: [] }),
  buildEntry('gallery-loading', GALLERY, { isSyncPending: true }),
  buildEntry('gallery-offline', GALLERY, { isOnline: false }),
  buildEntry('gallery-no-match', GALLERY, {
    attachments: [buildAttachment()],
    buttons: ['documents.kindFilters.photo'],
  }),
  buildEntry('gallery-years', GALLERY, { buttons: ['documents.year'] }),
  buildEntry('gallery-selection', SELECTION),
  buildEntry('gallery-zip', SELECTION, {
    attachmentFiles: { ...images, 'invoice-2': images.invoice, 'invoice-1': null },
    buttons: ['documents.zip.share'],
  }),
  buildEntry('viewer', IMAGE_VIEWER),
  buildEntry('viewer-zoomed', ['DocumentViewer', { attachmentId: 'coin' }], {
    buttons: ['documents.viewer.zoomIn'],
  }),
  buildEntry('viewer-pdf', ['DocumentViewer', { attachmentId: 'invoice-1' }]),
  buildEntry('viewer-offline', IMAGE_VIEWER, { isOnline: false }),
  buildEntry('viewer-loading', IMAGE_VIEWER, { attachmentFiles: { invoice: null } }),
  buildEntry('viewer-menu', IMAGE_VIEWER, { buttons: ['common.moreActions'] }),
  buildEntry('viewer-deleted', IMAGE_VIEWER, { attachments: [] }),
  buildEntry('viewer-rejected', ITEM, {
    uploadErrorCode: 'attachmentContentMismatch',
    buttons: [...ADD_PHOTO, 'documents.uploadStatus.rejected'],
  }),
  buildEntry('viewer-queued', ITEM, {
    isOnline: false,
    buttons: [...ADD_PHOTO, 'documents.uploadStatus.queued'],
  }),
  buildEntry('viewer-delete', IMAGE_VIEWER, {
    buttons: ['common.moreActions', 'documents.deletion.action'],
  }),
  buildEntry('linked-items', ['DocumentItems', { attachmentId: 'invoice' }]),
  buildEntry('item-queued', ITEM, { isOnline: false, height: 1260, buttons: ADD_PHOTO }),
  buildEntry('item-missing-file', ['ItemDetail', { itemId: 'inherited' }], { height: 1200 }),
  buildEntry('item-camera-denied', ITEM, { isCameraDenied: true, buttons: ADD_PHOTO }),
  buildEntry('editor', ['ItemEditor', { itemId: 'krugerrand_1oz' }], { height: 1100 }),
  buildEntry('editor-replace', ['ItemEditor', { itemId: 'krugerrand_1oz' }], { buttons: [/JPG/] }),
  buildEntry('tax', TAX),
  buildEntry('tax-assumptions', TAX, { height: 1850 }),
  buildEntry('tax-calculation', TAX, { buttons: [/^1 × /] }),
  buildEntry('tax-add-document', TAX, { buttons: ['tax.withoutProof.action'] }),
  buildEntry('tax-export', TAX, { buttons: ['tax.export.action'] }),
  buildEntry('tax-no-sales', TAX, { buttons: [/^2025$/] }),
  buildEntry('tax-large', TAX, { ...LARGE_SALE, height: 1000 }),
  buildEntry('tax-loss', TAX, { sales: [buildSale({ itemId: 'bar_50g', proceeds: 2400 })] }),
  buildEntry('tax-lire', TAX, { ...LIRA_SALE, buttons: [/^4 × /] }),
  buildEntry('tax-hidden', TAX, { preferences: { areAmountsHidden: true } }),
  buildEntry('tax-loading', TAX, { isSyncPending: true }),
  {
    ...buildEntry('tax-sale-effect', ['RecordSale', { itemId: 'sovereign' }], { height: 844 }),
    interact: ({ fillField, t }) => fillField(t('sale.proceeds'), '820'),
  },
  buildEntry('report', REPORT),
  buildEntry('report-large', ['Report', { itemIds: ['large', 'sold'] }], LARGE_SALE),
  buildEntry('report-empty', REPORT, { items: [], sales: [] }),
  buildEntry('report-no-price', REPORT, { prices: 'none' }),
];
