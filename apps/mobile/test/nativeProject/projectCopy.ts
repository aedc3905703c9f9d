import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');
const EXPO_CLI_PATH = path.join(NODE_MODULES_DIRECTORY, '.bin/expo');
const AUTOLINKING_CLI_PATH = path.join(NODE_MODULES_DIRECTORY, '.bin/expo-modules-autolinking');
const COPIED_PATHS = [
  'app.config.ts',
  'assets',
  'config',
  'package.json',
  'react-native.config.js',
];

export type ProjectCopy = {
  projectRoot: string;
  runExpo: (args: string[], env?: Record<string, string>) => Promise<string>;
  getLinkedPackages: (platform: string) => Promise<string[]>;
  deleteFiles: () => void;
};

/** Copies the app's configuration to a temporary directory that has no `dev/`. */
export function createProjectCopy(): ProjectCopy {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pipstep-'));
  const projectRoot = path.join(temporaryDirectory, 'mobile');
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(temporaryDirectory, 'node_modules'));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectRoot, name), { recursive: true });
  }

  async function runCommand(command: string, args: string[], env = {}): Promise<string> {
    const { stdout } = await promisify(execFile)(command, args, {
      cwd: projectRoot,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    });
    return stdout;
  }

  return {
    projectRoot,
    runExpo: (args, env) => runCommand(EXPO_CLI_PATH, args, env),
    getLinkedPackages: async platform => {
      const args = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(await runCommand(AUTOLINKING_CLI_PATH, args)).dependencies);
    },
    deleteFiles: () => rmSync(temporaryDirectory, { recursive: true }),
  };
}
