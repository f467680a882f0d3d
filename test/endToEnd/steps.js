// One user's work from sign-up to a restore, in Italian. Each step continues from the previous one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getAccountPath } from '../../core/account/documentPaths.js';
import {
  EXPECTED_COST_TEXT,
  EXPECTED_WEIGHT_TEXT,
  ROW_COUNT,
  buildHoldingsFile,
} from './holdingsFile.js';

const INVOICE_FILE = {
  name: 'fattura.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n%%EOF\n'),
};
const SOLD_INVOICE_NUMBERS = ['F-030', 'F-031', 'F-032'];

// Three marenghi of 5.8064 g, bought at €310.50 and sold at €700: a gain of €1,168.50, taxed at 26%.
const WEIGHT_AFTER_SALES_TEXT = '2.773,43 g';
const REALIZED_GAIN_TEXT = '+1.168,50 €';
const TAX_TEXT = '303,81';

const createCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct-horse',
});
const credentials = createCredentials();
let backupBytes;

export const STEPS = {
  async 'signs up and sets a PIN'({ device }) {
    await device.pressButton('auth.welcome.start');
    await device.submitCredentials('signUp', credentials);
    await device.waitForText(device.t('dashboard.emptyTitle'));
  },

  async 'starts the trial from a locked feature and lands in it'({ device }) {
    await device.pressButton('common.addActions.importSpreadsheet.title');
    await device.pressButton('paywall.startTrial', { dayCount: 7 });
    await device.waitForText(device.t('spreadsheet.file.choose'));
  },

  async 'imports 140 items, with lire and inherited coins'({ device }) {
    await device.pickFile('spreadsheet.file.choose', buildHoldingsFile());
    await device.pressButton('spreadsheet.mapping.checkRows');
    await device.pressButton('spreadsheet.preview.import', { count: ROW_COUNT });
    await device.pressButton('imports.done.seeItems');
    await device.openTab('dashboard');
    await device.waitForText(EXPECTED_COST_TEXT);
    await device.waitForText(EXPECTED_WEIGHT_TEXT);
  },

  async 'keeps the portfolio across a restart'({ device }) {
    await device.page.reload();
    await device.enterPin();
    await device.waitForText(EXPECTED_WEIGHT_TEXT);
  },

  async 'attaches an invoice'({ device }) {
    await device.openItem('F-001');
    await device.pressButton('documents.add.invoice');
    await device.pickFile('documents.sources.files', INVOICE_FILE);
    await device.waitForText('PDF · 1 KB');
    await device.goBack();
  },

  async 'sells from three items offline'({ device }) {
    await device.setOffline(true);
    for (const invoiceNumber of SOLD_INVOICE_NUMBERS) {
      await device.openItem(invoiceNumber);
      await device.pressButton('sale.title');
      await device.fillField('sale.proceeds', '700');
      await device.pressButton('sale.save');
      await device.waitForText('2 su 3');
      await device.goBack();
    }
    await device.openTab('dashboard');
    await device.waitForText(REALIZED_GAIN_TEXT);
    await device.setOffline(false);
  },

  async 'shows the sales and the invoice on a second device'({ secondDevice }) {
    await secondDevice.pressButton('auth.signIn.submit');
    await secondDevice.submitCredentials('signIn', credentials);
    await secondDevice.waitForText(REALIZED_GAIN_TEXT);
    await secondDevice.waitForText(WEIGHT_AFTER_SALES_TEXT);
    await secondDevice.openTab('tools');
    await secondDevice.waitForText('1 file');
  },

  async 'sets a price alert'({ device, secondDevice }) {
    await device.openTab('tools');
    await device.pressButton('tools.tiles.alerts.title');
    await device.pressButton('alerts.newAlert');
    await device.fillField('alertEditor.threshold', '150');
    await device.pressButton('alertEditor.save');
    await secondDevice.waitForText('1 attivo');
    await device.waitForText(device.t('alertEditor.saved'));
    await device.goBack();
  },

  async 'exports the report'({ device }) {
    await device.pressButton('tools.tiles.report.subtitle');
    await device.pressButton('report.export');
    await device.page
      .frameLocator('iframe')
      .getByText(WEIGHT_AFTER_SALES_TEXT)
      .first()
      .waitFor({ state: 'attached' });
    await device.goBack();
  },

  async 'exports the tax year'({ device }) {
    await device.pressButton('tools.tiles.tax.subtitle');
    await device.pressButton('tax.export.action');
    const csvBytes = await device.receiveSharedFile('tax.export.csv.title');
    assert.match(csvBytes.toString(), new RegExp(TAX_TEXT));
    await device.goBack();
  },

  async 'keeps every item when the trial ends'({ device, auth, firestore }) {
    const { uid } = await auth.getUserByEmail(credentials.email);
    await firestore.doc(getAccountPath(uid)).update({ trialEndsAt: Date.now() + 2000 });
    await device.openTab('dashboard');
    await device.waitForText(device.t('plan.notice.trialEnded'));
    await device.waitForText(WEIGHT_AFTER_SALES_TEXT);
  },

  async 'subscribes and returns to the locked feature'({ device }) {
    await device.openTab('tools');
    await device.pressButton('tools.tiles.tax.subtitle');
    device.page.once('dialog', (dialog) => dialog.accept());
    await device.pressButton('paywall.offers.yearly.subscribe', { price: '29,99 €' });
    await device.pressButton('common.continue');
    await device.waitForText(TAX_TEXT);
    await device.goBack();
  },

  async 'saves a backup'({ device }) {
    await device.openTab('settings');
    await device.pressButton('settings.backup');
    backupBytes = await device.receiveSharedFile('backup.save');
    assert.equal(JSON.parse(backupBytes).items.length, ROW_COUNT);
    await device.goBack();
  },

  async 'deletes the account, which signs out both devices'({ device, secondDevice }) {
    await device.pressButton('settings.deleteAccount');
    await device.fillField('accountDeletion.keywordLabel', 'DELETE', { keyword: 'DELETE' });
    await device.fillField('auth.password', credentials.password);
    await device.pressButton('accountDeletion.submit');
    await device.waitForText(device.t('accountDeletion.deleted.title'));
    await device.pressButton('common.done');
    await secondDevice.waitForText(secondDevice.t('accountDeletion.deleted.title'));
  },

  async 'restores the subscription to a new account'({ device }) {
    await device.pressButton('auth.welcome.start');
    await device.submitCredentials('signUp', createCredentials());
    await device.openTab('settings');
    await device.page
      .getByRole('button', { name: /Premium|gratuito/ })
      .first()
      .click();
    await device.pressButton('plan.restore');
    await device.waitForText(/rinnov/i);
    await device.goBack();
  },

  async 'restores the backup into the new account'({ device }) {
    await device.pressButton('settings.backup');
    await device.pickFile('backup.restore.title', {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: backupBytes,
    });
    await device.pressLabel(device.t('backup.preview.confirm'));
    await device.waitForText(device.t('backup.preview.restored'));
    await device.goBack();
    await device.waitForText(device.t('sync.status.synced'));
    await device.openTab('dashboard');
    await device.waitForText(WEIGHT_AFTER_SALES_TEXT);
    await device.waitForText(REALIZED_GAIN_TEXT);
  },

  async 'raised no uncaught error'({ device, secondDevice }) {
    assert.deepEqual([...device.uncaughtErrors, ...secondDevice.uncaughtErrors], []);
  },
};
