import { readFile } from 'node:fs/promises';
import { createDriver, openPhonePage } from '../../dev/screenshots/phonePage.js';

const PIN = '258046';

/** Opens the preview in Italian, in a browser context of its own, as one phone. */
export async function openDevice(browser) {
  const { page } = await openPhonePage(browser, '/', { locale: 'it-IT' });
  const { t, pressByRole, fillField } = createDriver(page, 'it');
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.message));

  const pressButton = (key, options) => pressByRole('button', t(key, options));
  const pressLabel = (label) =>
    page.getByRole('button', { name: label, exact: true }).last().click();
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).last().waitFor();

  async function enterPin() {
    for (const digit of PIN) {
      await pressLabel(digit);
    }
  }

  /** `formName` is 'signUp' or 'signIn'. Ends on the Dashboard, with the PIN set. */
  async function submitCredentials(formName, { email, password }) {
    await fillField(t('auth.email'), email);
    await fillField(t('auth.password'), password);
    await pressLabel(t(`auth.${formName}.submit`));
    await waitForText(t('lock.chooseTitle'));
    await enterPin();
    await waitForText(t('lock.confirmTitle'));
    await enterPin();
  }

  async function pickFile(buttonKey, file) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(buttonKey),
    ]);
    await fileChooser.setFiles(file);
  }

  async function receiveSharedFile(buttonKey) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonKey)]);
    return readFile(await download.path());
  }

  async function openItem(query) {
    await pressByRole('tab', t('common.tabs.items'));
    await fillField(t('items.search'), query);
    await pressByRole('button', /×/);
  }

  return {
    page,
    t,
    uncaughtErrors,
    pressButton,
    pressLabel,
    waitForText,
    enterPin,
    submitCredentials,
    pickFile,
    receiveSharedFile,
    openItem,
    fillField: (key, text, options) => fillField(t(key, options), text),
    openTab: (tab) => pressByRole('tab', t(`common.tabs.${tab}`)),
    goBack: () => pressLabel(t('common.back')),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
}
