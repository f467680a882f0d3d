import { createI18n } from '../../src/i18n/createI18n.js';
import { EXPO_PORTS } from '../scripts/startExpo.js';

const BUNDLE_TIMEOUT_MS = 900_000;
const ACTION_TIMEOUT_MS = 45_000;

/** Opens the preview at a phone's size and safe areas. `errorMessages` collects its errors. */
export async function openPhonePage(browser, urlPath, { locale = 'en-GB' } = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale,
    timezoneId: 'Europe/Rome',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errorMessages.push(
        `${message.text().slice(0, 600)} (${message.location().url.slice(0, 200)})`,
      );
    }
  });

  const devtoolsSession = await page.context().newCDPSession(page);
  await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 24 },
  });
  // Leaving Metro's sockets unanswered keeps a saved file from reloading the page during a run.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(`http://127.0.0.1:${EXPO_PORTS.preview}${urlPath}`, {
    timeout: BUNDLE_TIMEOUT_MS,
  });
  return { page, errorMessages };
}

/** Finds controls by role and label. `t` translates a key, so one script serves both languages. */
export function createDriver(page, language) {
  const pressByRole = (role, name) => page.getByRole(role, { name }).last().click();
  return {
    page,
    t: createI18n(language).t,
    pressByRole,
    pressButton: (name) => pressByRole('button', name),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).last().waitFor(),
  };
}
