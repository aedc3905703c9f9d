import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface, type Interface } from 'node:readline';

import getPort from 'get-port';

import type { Storage } from './commands';
import { getPythonPath, SERVER_DIRECTORY } from './python';

export type ApiOptions = {
  /** Defaults to a free port. */
  port?: number;
  host?: string;
  corsOrigins?: string[];
};

export type Api = { url: string; processId: number; close: () => Promise<void> };

/** Starts the real server with one worker, and resolves once it listens. */
export async function startApi(
  storage: Storage,
  smtpPort: number,
  { port, host = '127.0.0.1', corsOrigins = [] }: ApiOptions = {},
): Promise<Api> {
  port ??= await getPort({ host });
  const args = ['-m', 'app', 'serve', '--host', host, '--port', String(port)];
  const child = spawn(getPythonPath(), args, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIRECTORY: storage.mediaDirectory,
      CORS_ORIGINS: corsOrigins.join(','),
      FEEDBACK_SENDER: 'feedback@pipstep.test',
      FEEDBACK_RECIPIENT: 'developer@pipstep.test',
      FEEDBACK_POLL_SECONDS: '0.5',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
    },
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  const log = createInterface({ input: child.stderr });
  await waitUntilListening(log);
  log.on('line', line => {
    if (isWarningOrError(line)) {
      console.error(`API: ${line}`);
    }
  });

  async function close(): Promise<void> {
    child.kill();
    await exit;
  }
  return { url: `http://127.0.0.1:${port}`, processId: child.pid as number, close };
}

// Polling the port instead could mistake another process that occupies it for this server.
async function waitUntilListening(log: Interface): Promise<void> {
  const lines: string[] = [];
  for await (const [line] of on(log, 'line', { close: ['close'] }) as AsyncIterable<[string]>) {
    if (line.includes('Uvicorn running on')) {
      return;
    }
    lines.push(line);
  }
  throw new Error(`The API exited during startup: ${lines.filter(isWarningOrError).join('\n')}`);
}

function isWarningOrError(logLine: string): boolean {
  return !logLine.startsWith('INFO:');
}
