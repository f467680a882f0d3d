// Starts the emulators, the scheduled jobs and both dev entries. `--lan` admits a real phone.
import { watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { pointAdminSdkAtEmulators, uploadFirestoreRules } from '../emulators/emulatorAdmin.js';
import { DEV_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulators/emulatorSettings.js';
import { startEmulators } from '../emulators/startEmulators.js';
import { createDevContext } from '../functions/createDevContext.js';
import { DEV_ACCOUNTS, DEV_PASSWORD, seedDevData } from '../seed/seedDevData.js';
import { SAMPLE_CHAT_PORT, startSampleChatServer } from '../servers/sampleChatServer.js';
import { DEV_DIRECTORY, PROJECT_DIRECTORY } from './directories.js';
import { isPortOpen, runScript } from './processes.js';
import { EXPO_PORTS, startExpo } from './startExpo.js';

async function requireFreePorts() {
  for (const port of [
    ...Object.values(DEV_PORTS),
    ...Object.values(EXPO_PORTS),
    SAMPLE_CHAT_PORT,
  ]) {
    if (await isPortOpen(port)) {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) {
    throw new Error('--lan needs a network interface with an IPv4 address.');
  }
  return lanAddress.address;
}

function createLinePrinter(pattern) {
  return (line) => pattern.test(line) && console.log(line);
}

/** The emulator does not fire schedules, so this runs each function whose name ends in "Job". */
async function runScheduledJobs(functions) {
  for (const name of Object.keys(functions).filter((key) => key.endsWith('Job'))) {
    await functions[name].run({}).catch((error) => console.error(`${name} failed:`, error));
  }
}

function printInstructions(phoneHost) {
  console.log(`
Zecchino is running, with simulated prices. Ctrl-C stops it and keeps its data.

  Browser preview     http://localhost:${EXPO_PORTS.preview}
  Development build   http://${phoneHost}:${EXPO_PORTS.phone}

  Demo logins, all with the password ${DEV_PASSWORD}
${DEV_ACCOUNTS.map(({ email, description }) => `    ${email.padEnd(24)}${description}`).join('\n')}
`);
}

await runScript(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const phoneHost = isLan ? findLanAddress() : LOOPBACK_HOST;
  await requireFreePorts();
  console.log('Starting the Firebase emulators and Expo…');

  const printExpoLine = createLinePrinter(/Bundled|Bundling failed|ERROR|WARN|LOG|Error/);
  await Promise.all([
    startEmulators({
      name: 'dev-emulators',
      ports: DEV_PORTS,
      host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
      functionsDirectory: path.join(DEV_DIRECTORY, 'functions'),
      keepsData: true,
      // The emulator prefixes a function's own output, such as a printed e-mail, with ">".
      onOutputLine: createLinePrinter(/^\S*>(?!.*"severity":"DEBUG")|To reset the password/),
    }),
    startExpo('phone', { isLan, onOutputLine: printExpoLine }),
    startExpo('preview', { onOutputLine: printExpoLine }),
    startSampleChatServer(),
  ]);
  watch(path.join(PROJECT_DIRECTORY, 'firestore.rules'), () => {
    uploadFirestoreRules(DEV_PORTS, PROJECT_ID).catch(console.error);
  });

  pointAdminSdkAtEmulators(DEV_PORTS);
  const context = createDevContext();
  const functions = createFunctions(context);
  await seedDevData(context);
  await runScheduledJobs(functions);
  printInstructions(phoneHost);

  while (true) {
    await sleep(MINUTE_MS);
    await runScheduledJobs(functions);
  }
});
