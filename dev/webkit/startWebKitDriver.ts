import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK_ADDRESS = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 30_000;
const STARTUP_POLL_INTERVAL_MS = 50;

export interface WebKitDriver {
  url: string;
  /** Ends the driver and its X server. */
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isListening(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions,
): Promise<ChildProcess> {
  const child = spawn(command, args, options);
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error(`${command} did not start. Install webkit2gtk-driver and xvfb.`, { cause });
  });
  const killChild = (): boolean => child.kill();
  process.on('exit', killChild);
  child.on('exit', () => process.off('exit', killChild));
  return child;
}

/** With `-displayfd 1`, Xvfb takes a free display and prints its number once it is ready. */
async function readDisplayName(xServer: ChildProcess): Promise<string> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  const [line] = await once(createInterface(xServer.stdout as Readable), 'line', { signal });
  return `:${line}`;
}

async function waitUntilListening(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isListening(url))) {
    if (Date.now() > deadline) throw new Error(`WebKitWebDriver is not listening at ${url}`);
    await sleep(STARTUP_POLL_INTERVAL_MS);
  }
}

/** Starts Debian's `webkit2gtk-driver` on a virtual display and a free loopback port. */
export async function startWebKitDriver(): Promise<WebKitDriver> {
  const xServer = await startProcess('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const children = [xServer];
  const stop = (): void => children.forEach((child) => child.kill());
  try {
    const env = { ...process.env, DISPLAY: await readDisplayName(xServer), GDK_BACKEND: 'x11' };
    const port = await findFreePort();
    const args = [`--host=${LOOPBACK_ADDRESS}`, `--port=${port}`];
    children.push(await startProcess('WebKitWebDriver', args, { env, stdio: 'ignore' }));
    const url = `http://${LOOPBACK_ADDRESS}:${port}`;
    await waitUntilListening(url);
    return { url, stop };
  } catch (error) {
    stop();
    throw error;
  }
}
