import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `task` against the preview at `existingUrl`, or else against one that it starts and stops. */
export async function withPreviewServer(
  existingUrl: string | undefined,
  task: (url: string) => Promise<void>,
): Promise<void> {
  if (existingUrl !== undefined) return task(existingUrl);

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // `detached` creates a process group, so that one signal stops npm, Expo and Metro's workers.
  const server = spawn('npm', ['run', '--silent', 'dev', '--', '--port', String(port)], {
    detached: true,
    env: { ...process.env, BROWSER: 'none', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const stopServer = () => {
    if (server.pid !== undefined && server.exitCode === null) process.kill(-server.pid);
  };
  process.once('exit', stopServer);
  process.once('SIGINT', () => process.exit(130));

  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isResponding(url))) {
      if (server.exitCode !== null) throw new Error(`npm run dev exited with ${server.exitCode}`);
      if (Date.now() > deadline)
        throw new Error(`${url} did not respond in ${START_TIMEOUT_MS} ms`);
      await setTimeout(POLL_INTERVAL_MS);
    }
    await task(url);
  } finally {
    process.off('exit', stopServer);
    stopServer();
  }
}
