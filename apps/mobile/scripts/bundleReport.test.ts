import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BundleReport, findViolations, readBundleReport } from './bundleReport';

const ENTRY = '/apps/mobile/index.ts';

function buildReport(overrides: Partial<BundleReport> = {}): BundleReport {
  return {
    platform: 'android',
    sources: [ENTRY],
    bytecodeBytes: 6_000_000,
    totalBytes: 8_000_000,
    ...overrides,
  };
}

describe('findViolations', () => {
  it('accepts a production bundle at both size limits', () => {
    expect(findViolations(buildReport())).toEqual([]);
  });

  it.each([
    '/dev/mobile/fakes/fakeBilling.ts',
    '/apps/mobile/test/fakeServices.ts',
    '/packages/ui/src/theme/colors.test.ts',
  ])('refuses %s', source => {
    const report = buildReport({ platform: 'ios', sources: [ENTRY, source] });

    expect(findViolations(report)).toEqual([`ios: bundle contains ${source}`]);
  });

  it.each(['/node_modules/expo/src/dev/log.ts', '/apps/mobile/src/services/device/deviceInfo.ts'])(
    'accepts %s',
    source => {
      expect(findViolations(buildReport({ sources: [ENTRY, source] }))).toEqual([]);
    },
  );

  it('refuses a source map without the entry', () => {
    expect(findViolations(buildReport({ sources: [] }))).toEqual([
      'android: source map lacks /apps/mobile/index.ts',
    ]);
  });

  it('refuses bytecode above 6 MB', () => {
    expect(findViolations(buildReport({ bytecodeBytes: 6_000_001 }))).toEqual([
      'android: bytecode is 6000001 bytes, above 6000000',
    ]);
  });

  it('refuses bytecode plus assets above 8 MB', () => {
    expect(findViolations(buildReport({ totalBytes: 8_000_001 }))).toEqual([
      'android: bytecode plus assets is 8000001 bytes, above 8000000',
    ]);
  });
});

describe('readBundleReport', () => {
  let exportDirectory: string;

  const writeFile = (name: string, content: string) =>
    writeFileSync(path.join(exportDirectory, name), content);

  beforeEach(() => {
    exportDirectory = mkdtempSync(path.join(tmpdir(), 'pipstep-'));
  });
  afterEach(() => rmSync(exportDirectory, { recursive: true }));

  it('reads the sources and sizes of an export', () => {
    const android = { bundle: 'index.hbc', assets: [{ path: 'font' }] };
    writeFile('metadata.json', JSON.stringify({ fileMetadata: { android } }));
    writeFile('index.hbc.map', JSON.stringify({ sources: [ENTRY] }));
    writeFile('index.hbc', '12345');
    writeFile('font', '123');

    expect(readBundleReport(exportDirectory, 'android')).toEqual({
      platform: 'android',
      sources: [ENTRY],
      bytecodeBytes: 5,
      totalBytes: 8,
    });
  });
});
