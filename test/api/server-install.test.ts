import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

// patch-package skips the patch of an absent package only if its name ends in `.dev.patch`.
test('every patch that a server install applies is for a dependency of the server', () => {
  const { dependencies } = JSON.parse(readFileSync('apps/api/package.json', 'utf8'));

  const packageNames = readdirSync('patches')
    .filter((fileName) => !fileName.endsWith('.dev.patch'))
    .map((fileName) => fileName.split('+').slice(0, -1).join('/'));

  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
});
