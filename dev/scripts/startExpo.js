import { createRequire } from 'node:module';
import path from 'node:path';
import { DEV_DIRECTORY } from './directories.js';
import { startProcess } from './processes.js';

export const EXPO_PORTS = { phone: 8081, preview: 8082 };

/** Starts Metro for the dev entry in dev/phone/ or dev/preview/. */
export function startExpo(entryName, { isLan = false, onOutputLine } = {}) {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const commandArguments = [
    expoPath,
    'start',
    isLan ? '--lan' : '--localhost',
    '--port',
    String(EXPO_PORTS[entryName]),
  ];
  return startProcess(process.execPath, commandArguments, {
    workingDirectory: path.join(DEV_DIRECTORY, entryName),
    // Metro's lazy bundle URLs cannot name a file above the entry's directory.
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1' },
    readyPattern: /Waiting on http/,
    onOutputLine,
  });
}
