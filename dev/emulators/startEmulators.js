import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../scripts/directories.js';
import { isPortOpen, requireCommands, startProcess } from '../scripts/processes.js';
import { enableEmailEnumerationProtection, uploadFirestoreRules } from './emulatorAdmin.js';
import { LOOPBACK_HOST, PROJECT_ID, TEST_PORTS } from './emulatorSettings.js';

function buildFirebaseConfig({ ports, host, workingDirectory, functionsDirectory }) {
  const emulators = {
    singleProjectMode: false,
    ui: { enabled: false },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
  };
  if (!functionsDirectory) {
    return { emulators };
  }
  return {
    functions: { source: path.relative(workingDirectory, functionsDirectory) },
    emulators: { ...emulators, functions: { host, port: ports.functions } },
  };
}

/**
 * Starts the Auth and Firestore emulators, and the Functions emulator if `functionsDirectory` is
 * given. With `keepsData` they export their data on exit and import it on the next start.
 */
export async function startEmulators({
  name,
  ports,
  host = LOOPBACK_HOST,
  functionsDirectory,
  keepsData = false,
  onOutputLine,
}) {
  requireCommands({ java: ['-version'], firebase: ['--version'] });
  const workingDirectory = path.join(DATA_DIRECTORY, name);
  mkdirSync(workingDirectory, { recursive: true });
  const config = buildFirebaseConfig({ ports, host, workingDirectory, functionsDirectory });
  writeFileSync(path.join(workingDirectory, 'firebase.json'), JSON.stringify(config, null, 2));

  const commandArguments = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--only',
    functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore',
  ];
  if (keepsData) {
    commandArguments.push('--export-on-exit', 'export');
  }
  if (existsSync(path.join(workingDirectory, 'export'))) {
    commandArguments.push('--import', 'export');
  }

  await startProcess('firebase', commandArguments, {
    workingDirectory,
    environment: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    readyPattern: /All emulators ready/,
    onOutputLine,
  });
  await uploadFirestoreRules(ports, PROJECT_ID);
  await enableEmailEnumerationProtection(ports);
}

/** Starts the emulators for tests and benchmarks, unless they are already running. */
export async function ensureTestEmulators() {
  if (!(await isPortOpen(TEST_PORTS.auth))) {
    await startEmulators({ name: 'test-emulators', ports: TEST_PORTS });
  }
}
