// Runs Jest with the emulators. Arguments are passed on: `npm test -- test/rules`.
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { ensureTestEmulators } from '../emulators/startEmulators.js';
import { runNode, runScript } from './processes.js';

const MAX_WORKER_COUNT = 4;

await runScript(async () => {
  await ensureTestEmulators();
  const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
  const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism());
  return runNode([jestPath, `--maxWorkers=${workerCount}`, ...process.argv.slice(2)]);
});
