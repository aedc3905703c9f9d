/** `npm run dev`: starts the backend, then Expo, and stops the backend when Expo exits. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_DIRECTORY } from '../server/python';
import { startBackend } from './backend';

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be an integer from 1 to 65535, got ${process.env[name]}`);
  }
  return port;
}

/** Runs Expo on this terminal, so that its QR code and keys work, and returns its exit code. */
async function runExpo(port: number, stopSignal: AbortSignal): Promise<number> {
  // Bash replaces itself with Expo. Debian's sh would stay in between and not forward SIGTERM.
  const npmArgs = ['run', 'start', '-w', 'dev/mobile', '--script-shell', 'bash'];
  const expo = spawn('npm', [...npmArgs, '--', '--port', String(port)], {
    cwd: REPOSITORY_DIRECTORY,
    // A development build needs none of Expo's online services.
    env: { EXPO_OFFLINE: '1', ...process.env },
    stdio: 'inherit',
  });
  stopSignal.addEventListener('abort', () => expo.kill());
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function main(): Promise<void> {
  const ports = { apiPort: readPort('API_PORT', 8000), expoPort: readPort('EXPO_PORT', 8081) };
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop.abort());
  }

  await using resources = new AsyncDisposableStack();
  await startBackend(ports, resources).catch((error: Error) => {
    if (!stop.signal.aborted) {
      console.warn(`Starting the app without the API. ${error.message}`);
    }
  });
  if (!stop.signal.aborted) {
    process.exitCode = await runExpo(ports.expoPort, stop.signal);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
