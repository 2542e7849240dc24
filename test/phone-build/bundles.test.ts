import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const outputDirectory = mkdtempSync(join(tmpdir(), 'fettle-export-'));

beforeAll(() => {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: 'apps/mobile',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}, 20 * 60_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the Hermes bundle for %s', (platform) => {
  function listSourcePaths(): string[] {
    const [sourceMapPath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc.map`);
    return JSON.parse(readFileSync(sourceMapPath!, 'utf8')).sources;
  }

  test('contains the device adapters', () => {
    expect(listSourcePaths()).toContain('/apps/mobile/device/services.ts');
  });

  test('contains no development, test, server or browser code', () => {
    const pattern = /^\/(dev|test|tools|apps\/api|packages\/db|node_modules\/react-native-web)\//;

    expect(listSourcePaths().filter((path) => pattern.test(path))).toEqual([]);
  });
});
