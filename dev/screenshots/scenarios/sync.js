import { buildBackupText, buildPickedBackup } from '../../../test/support/backupFiles.js';
import { TODAY, buildItemFields } from '../../../test/support/builders.js';
import { buildSamplePortfolio, generatePortfolio } from '../../../test/support/portfolios.js';

const PORTFOLIO = buildSamplePortfolio();
const STATUS_SCENARIO = { ...PORTFOLIO, route: { name: 'SyncStatus' } };
const BACKUP_ROUTE = { name: 'Backup' };

const SALE_EDIT = {
  type: 'createSale',
  rejectionCode: 'exceedsRemaining',
  payload: {
    saleId: 'new-sale',
    itemId: 'marengo_it',
    fields: { quantity: 3, date: TODAY, proceeds: 1950, buyer: 'Numismatica Città Alta' },
  },
};
const EDITS = [
  SALE_EDIT,
  {
    type: 'updateItem',
    rejectionCode: 'superseded',
    payload: { itemId: 'bar_50g', fields: { unitPrice: 2815.5, storageLocation: 'Cassetta 114' } },
  },
  {
    type: 'createItem',
    rejectionCode: 'itemLimitReached',
    payload: { itemId: 'new-item', fields: buildItemFields({ seller: 'Banco Aureo' }) },
  },
];

/** Queues `edits` one by one. While online, the server rejects each with its `rejectionCode`. */
async function enqueueEdits({ page }, edits) {
  for (const edit of edits) {
    await page.evaluate(({ type, payload, rejectionCode }) => {
      window.services.backend.records.rejectionCode = rejectionCode;
      return window.services.mutationQueue.enqueueMutation(type, payload);
    }, edit);
  }
}

function failConnection({ page }) {
  return page.evaluate(() => {
    const { backend, network } = window.services;
    backend.functions.ensureAccount = { errorCode: 'networkUnavailable' };
    network.setOnline(false);
    network.setOnline(true);
  });
}

function loadUnreadableEntry({ page }) {
  return page.evaluate(async () => {
    const { keyValueStorage, mutationQueue, store } = window.services;
    const { userId } = store.getState().session;
    await keyValueStorage.setItem(`mutation/${userId}/damaged`, 'AAAA');
    await mutationQueue.loadMutations(userId);
  });
}

function buildRestoreEntry(name, backupText, scenario = {}) {
  return {
    name,
    scenario: { ...scenario, route: BACKUP_ROUTE, pickedFile: buildPickedBackup(backupText) },
    interact: ({ pressButton, t }) => pressButton(t('backup.restore.title')),
  };
}

const FULL_BACKUP_TEXT = buildBackupText({
  ...PORTFOLIO,
  items: PORTFOLIO.items.map((item) => ({ ...item, documentId: item.invoiceNumber && item.id })),
  settings: { defaultSellSpreadPct: 2 },
});

export const SCREENSHOTS = [
  { name: 'synced', scenario: STATUS_SCENARIO },
  { name: 'first-sync', scenario: { ...STATUS_SCENARIO, isSyncPending: true } },
  {
    name: 'offline',
    scenario: { ...STATUS_SCENARIO, isOnline: false },
    interact: (driver) => enqueueEdits(driver, EDITS),
  },
  { name: 'failed', scenario: STATUS_SCENARIO, interact: failConnection },
  {
    name: 'rejected',
    scenario: STATUS_SCENARIO,
    height: 1450,
    interact: (driver) => enqueueEdits(driver, EDITS),
  },
  { name: 'unreadable', scenario: STATUS_SCENARIO, interact: loadUnreadableEntry },
  {
    name: 'discard',
    scenario: STATUS_SCENARIO,
    async interact(driver) {
      await enqueueEdits(driver, [SALE_EDIT]);
      await driver.pressButton(driver.t('sync.discard.confirm'));
    },
  },
  {
    name: 'notice-rejected',
    scenario: PORTFOLIO,
    interact: (driver) => enqueueEdits(driver, EDITS),
  },
  { name: 'notice-first-sync', scenario: { isSyncPending: true, isOnline: false } },
  { name: 'backup', scenario: { ...PORTFOLIO, route: BACKUP_ROUTE } },
  {
    name: 'backup-loading',
    scenario: { isSyncPending: true, route: BACKUP_ROUTE },
    interact: failConnection,
  },
  buildRestoreEntry('restore-preview', FULL_BACKUP_TEXT),
  buildRestoreEntry('restore-over-limit', buildBackupText(generatePortfolio({ itemCount: 140 }))),
  buildRestoreEntry('restore-nothing', buildBackupText(PORTFOLIO), PORTFOLIO),
  buildRestoreEntry('restore-damaged', FULL_BACKUP_TEXT.slice(0, 900), PORTFOLIO),
];
