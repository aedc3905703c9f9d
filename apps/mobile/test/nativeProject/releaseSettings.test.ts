import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createProjectCopy, type ProjectCopy } from './projectCopy';

jest.setTimeout(60_000);

/** The command that Xcode and Gradle run to bundle a release. */
const EMBED_COMMAND = 'export:embed --dev false --platform ios --bundle-output main.jsbundle';

let project: ProjectCopy;

beforeEach(() => {
  project = createProjectCopy();
});
afterEach(() => project.deleteFiles());

it.each([
  ['export', ''],
  [EMBED_COMMAND, 'http://api.test'],
])('fails `expo %s` when EXPO_PUBLIC_API_URL is %p', async (command, apiUrl) => {
  writeFileSync(path.join(project.projectRoot, 'index.ts'), '');

  const result = project.runExpo(command.split(' '), { EXPO_PUBLIC_API_URL: apiUrl });

  await expect(result).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

it('fails prebuild when only one Firebase file exists', async () => {
  writeFileSync(path.join(project.projectRoot, 'google-services.json'), '{}');

  const result = project.runExpo(['prebuild', '--no-install']);

  await expect(result).rejects.toThrow('./GoogleService-Info.plist is missing');
});
