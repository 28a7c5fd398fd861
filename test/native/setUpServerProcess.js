import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { MINUTE_MS } from '@stillwell/domain';

/**
 * Starts the test server for one Jest file, and fake timers at its time for
 * each test. It is a child process because React Native's Jest preset and the
 * fake timers would break it. `runCommand` runs one of the COMMANDS in
 * serverProcess.js.
 */
export const setUpServerProcess = () => {
  const responseEmitter = new EventEmitter();
  let child;

  const runCommand = async (name, ...args) => {
    const id = randomUUID();
    child.send({ id, name, args });
    const [{ result, errorStack }] = await once(responseEmitter, id);
    if (errorStack) {
      throw new Error(`${name} failed: ${errorStack}`);
    }
    return result;
  };
  const syncClock = () => runCommand('setTime', Date.now());
  const server = {
    syncClock,
    runCommand: (...parameters) =>
      syncClock().then(() => runCommand(...parameters)),
    sendRequest: (...request) =>
      server.runCommand('sendFromOtherDevice', ...request),
  };

  // The first test transforms all of React Native when Jest's cache is empty.
  jest.setTimeout(3 * MINUTE_MS);
  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess.js'));
    [{ url: server.url }] = await once(child, 'message');
    child.on('message', response =>
      responseEmitter.emit(response.id, response),
    );
  });
  beforeEach(async () => {
    jest.useFakeTimers({ now: await runCommand('reset') });
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
};
