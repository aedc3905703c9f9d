import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/server');

export class MissingPackagesError extends Error {
  constructor() {
    super("The server's packages are missing: run `npm run server:install`.");
  }
}

export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new MissingPackagesError();
  }
  return pythonPath;
}

/** Runs the server's Python. Resolves with its stdout, or rejects with its stderr. */
export function runPython(args: string[], environment: Record<string, string>): Promise<string> {
  const env = { ...process.env, PYTHONPATH: SERVER_DIRECTORY, ...environment };
  return new Promise((resolve, reject) => {
    execFile(getPythonPath(), args, { cwd: SERVER_DIRECTORY, env }, (error, stdout, stderr) => {
      if (!error) {
        resolve(stdout.trim());
      } else if (stderr.includes('ModuleNotFoundError')) {
        reject(new MissingPackagesError());
      } else {
        reject(new Error(stderr.trim() || error.message));
      }
    });
  });
}
