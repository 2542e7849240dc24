import { afterAll } from 'vitest';
import { createFakeBackend } from '../../dev/fake-api/index.ts';
import { createRealBackend } from './real-backend.ts';

/** Creates the real API for the current test file. */
export async function setUpRealBackend(overrides?: Parameters<typeof createRealBackend>[0]) {
  const backend = await createRealBackend(overrides);
  afterAll(backend.dropDatabase);
  return backend;
}

/** Returns the cases of `describe.each` for a contract test. */
export async function setUpBothBackends() {
  return [
    { name: 'real API', backend: await setUpRealBackend() },
    { name: 'fake API', backend: createFakeBackend() },
  ];
}
