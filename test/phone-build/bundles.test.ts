import { execFileSync, spawnSync } from 'node:child_process';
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

test('the bundling step of a native release fails without the API address', () => {
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  const { status, stderr } = spawnSync(
    'npx',
    ['expo', 'export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundlePath],
    {
      cwd: 'apps/mobile',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: undefined,
        NODE_ENV: undefined,
      },
      encoding: 'utf8',
    },
  );

  expect(stderr).toContain('EXPO_PUBLIC_API_URL is not set');
  expect(status).toBe(1);
});
