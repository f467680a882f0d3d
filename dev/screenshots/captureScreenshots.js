/*
 * Writes each entry of dev/screenshots/scenarios/ to screenshots/<variant>/<file>-<name>.png.
 * An entry is `{ name, scenario, interact?, height? }`: test/support/scenario.js describes
 * `scenario`, and `interact(driver)` gets the result of createDriver. A console error fails the run.
 *
 *   npm run screenshots -- [--variants light,dark,it,narrow] [name prefix …]
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../scripts/launchChromium.js';
import { PROJECT_DIRECTORY } from '../scripts/directories.js';
import { isPortOpen, runScript } from '../scripts/processes.js';
import { EXPO_PORTS, startExpo } from '../scripts/startExpo.js';
import { createDriver, openPhonePage } from './phonePage.js';

const VARIANTS = {
  light: { width: 390, height: 844, language: 'en', colorScheme: 'light' },
  dark: { width: 390, height: 844, language: 'en', colorScheme: 'dark' },
  it: { width: 390, height: 844, language: 'it', colorScheme: 'light' },
  narrow: { width: 320, height: 693, language: 'it', colorScheme: 'dark' },
};
const ANIMATION_DURATION_MS = 450;

async function loadEntries(namePrefixes) {
  const entries = [];
  for (const fileName of readdirSync(path.join(import.meta.dirname, 'scenarios'))) {
    const area = path.basename(fileName, '.js');
    if (namePrefixes.some((prefix) => prefix.startsWith(area) || area.startsWith(prefix))) {
      const { SCREENSHOTS } = await import(`./scenarios/${fileName}`);
      entries.push(...SCREENSHOTS.map((entry) => ({ ...entry, name: `${area}-${entry.name}` })));
    }
  }
  return entries.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureEntry(page, variantName, { name, scenario, interact, height }) {
  const { language, colorScheme, ...viewport } = VARIANTS[variantName];
  await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
  await page.mouse.up();
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    (json) => window.loadScenario(JSON.parse(json)),
    JSON.stringify({ language, prices: 'simulated', ...scenario }),
  );
  try {
    await interact?.(createDriver(page, language));
  } finally {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', variantName, `${name}.png`),
    });
  }
}

async function waitForScenarioHost(page, errorMessages) {
  await page
    .waitForFunction(() => window.loadScenario)
    .catch(() => {
      throw new Error(`The preview did not start:\n${errorMessages.join('\n')}`);
    });
}

await runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string', default: 'light' } },
    allowPositionals: true,
  });
  const entries = await loadEntries(positionals.length > 0 ? positionals : ['']);
  if (!(await isPortOpen(EXPO_PORTS.preview))) {
    await startExpo('preview');
  }
  const browser = await launchChromium();
  const { page, errorMessages } = await openPhonePage(browser, '/?scenarios');
  await waitForScenarioHost(page, errorMessages);

  let failureCount = 0;
  for (const variantName of values.variants.split(',')) {
    for (const entry of entries) {
      await captureEntry(page, variantName, entry).catch((error) =>
        errorMessages.push(error.message),
      );
      const failures = errorMessages.splice(0);
      failureCount += failures.length;
      console.log(
        [`${failures.length > 0 ? 'FAILED' : 'ok'} ${variantName}/${entry.name}`, ...failures].join(
          '\n  ',
        ),
      );
      // An uncaught error unmounts the host.
      if (failures.length > 0) {
        await page.reload();
        await waitForScenarioHost(page, errorMessages);
      }
    }
  }
  await browser.close();
  return failureCount > 0 ? 1 : 0;
});
