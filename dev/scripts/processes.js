import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 60_000;
const RETAINED_LINE_COUNT = 30;

const runningChildren = new Set();

/** `argumentsByCommand` maps each prerequisite to arguments with which it exits successfully. */
export function requireCommands(argumentsByCommand) {
  for (const [command, commandArguments] of Object.entries(argumentsByCommand)) {
    if (spawnSync(command, commandArguments).status !== 0) {
      throw new Error(`The "${command}" command is missing. README.md lists the prerequisites.`);
    }
  }
}

export function isPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

// Each child leads its own process group, so Ctrl-C reaches it once, through stopChild.
function spawnChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { ...options, detached: true });
  runningChildren.add(child);
  child.once('exit', () => runningChildren.delete(child));
  return child;
}

function signalProcessGroup(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

async function stopChild(child) {
  const timeoutId = setTimeout(() => signalProcessGroup(child, 'SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(timeoutId);
  signalProcessGroup(child, 'SIGKILL');
}

/** Starts a server process and resolves when it prints a line that matches `readyPattern`. */
export function startProcess(command, commandArguments, options) {
  const { workingDirectory, environment, readyPattern, onOutputLine } = options;
  const child = spawnChild(command, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let recentLines = [];

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines.slice(-RETAINED_LINE_COUNT), line];
        onOutputLine?.(line);
        if (readyPattern.test(line)) {
          resolve();
        }
      });
    }
    child.once('close', (exitCode) => {
      reject(new Error(`${command} exited with code ${exitCode}:\n${recentLines.join('\n')}`));
    });
  });
}

/** Runs Node with this process's output. Resolves to its exit code. */
export async function runNode(nodeArguments) {
  const child = spawnChild(process.execPath, nodeArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Runs `main`, which resolves to an exit code, then stops every child. A signal does the same. */
export async function runScript(main) {
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(130));
    }
  });
  const completion = main().catch((error) => {
    console.error(error.message);
    return 1;
  });
  const exitCode = await Promise.race([completion, interruption]);
  await Promise.all([...runningChildren].map(stopChild));
  process.exit(exitCode);
}
