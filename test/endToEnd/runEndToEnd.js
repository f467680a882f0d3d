// Runs steps.js in Chromium against `npm run dev`, which it starts unless that is already running.
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { pointAdminSdkAtEmulators } from '../../dev/emulators/emulatorAdmin.js';
import { DEV_PORTS, PROJECT_ID } from '../../dev/emulators/emulatorSettings.js';
import { DEV_DIRECTORY, PROJECT_DIRECTORY } from '../../dev/scripts/directories.js';
import { isPortOpen, runScript, startProcess } from '../../dev/scripts/processes.js';
import { createBaseContext } from '../../functions/createBaseContext.js';
import { launchChromium } from '../../scripts/launchChromium.js';
import { openDevice } from './browserDevice.js';
import { STEPS } from './steps.js';

async function saveFailureScreenshots(devices) {
  for (const [index, { page }] of devices.entries()) {
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, `screenshots/failure-${index + 1}.png`),
    });
  }
}

await runScript(async () => {
  if (!(await isPortOpen(DEV_PORTS.functions))) {
    await startProcess(process.execPath, [path.join(DEV_DIRECTORY, 'scripts/startDev.js')], {
      readyPattern: /Zecchino is running/,
    });
  }
  pointAdminSdkAtEmulators(DEV_PORTS);
  const { auth, firestore } = createBaseContext(initializeApp({ projectId: PROJECT_ID }));
  const browser = await launchChromium();
  const device = await openDevice(browser);
  const secondDevice = await openDevice(browser);

  try {
    for (const [name, runStep] of Object.entries(STEPS)) {
      await runStep({ device, secondDevice, auth, firestore });
      console.log(`ok ${name}`);
    }
  } catch (error) {
    await saveFailureScreenshots([device, secondDevice]);
    throw error;
  } finally {
    await browser.close();
  }
  return 0;
});
