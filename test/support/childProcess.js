import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './waitUntil.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Spawns `command` in the project directory, with `environment` added to this
 * process's. `exit` resolves to {code, signal} once all output has been read.
 */
export const startProcess = ([command, ...args], environment, spawnOptions) => {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    ...spawnOptions,
  });
  let output = '';
  let hasExited = false;
  const appendOutput = text => {
    output += text;
  };
  child.stdout.setEncoding('utf8').on('data', appendOutput);
  child.stderr.setEncoding('utf8').on('data', appendOutput);
  child.on('error', appendOutput);
  const exit = new Promise(resolve =>
    child.on('close', (code, signal) => {
      hasExited = true;
      resolve({ code, signal });
    }),
  );
  return {
    child,
    exit,
    getOutput: () => output,
    /** Resolves to the first match of `pattern` in stdout and stderr. */
    waitForOutput: pattern =>
      waitUntil(() => {
        const match = output.match(pattern);
        if (!match && hasExited) {
          throw new Error(`${command} exited before ${pattern}:\n${output}`);
        }
        return match;
      }),
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exit;
    },
  };
};

/** Runs a command until it exits, and returns {code, output}. */
export const runProcess = async (...parameters) => {
  const { exit, getOutput } = startProcess(...parameters);
  const { code } = await exit;
  return { code, output: getOutput() };
};

/** Starts a Stillwell server on a free port, and adds its `url` to the handle. */
export const startServerProcess = async (
  command,
  environment,
  spawnOptions,
) => {
  const handle = startProcess(
    command,
    { HOST: '127.0.0.1', PORT: '0', ...environment },
    spawnOptions,
  );
  const [, url] = await handle.waitForOutput(/listening at (http:[^"]+)"/);
  return { ...handle, url };
};
