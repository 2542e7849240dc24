import { type AppDependencies, createApp } from '@fettle/api';
import type { RealBackend } from './real-backend.ts';
import { generateEmail } from './users.ts';

export type SignInClient = ReturnType<typeof createSignInClient>;

/** Creates a signed-out client with a client address of its own. */
export function createSignInClient(backend: RealBackend, overrides: Partial<AppDependencies> = {}) {
  const clientAddress = crypto.randomUUID();
  const app = createApp({
    ...backend.dependencies,
    getClientAddress: () => clientAddress,
    ...overrides,
  });

  async function postJson(path: string, body: object) {
    const headers = { 'content-type': 'application/json' };
    const response = await app.request(path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  async function requestCode(email = generateEmail()) {
    await postJson('/auth/code/request', { email });
    return { email, code: backend.mailer.findLatestCode(email)! };
  }

  function verifyCode(verification: object) {
    return postJson('/auth/code/verify', verification);
  }

  return { postJson, requestCode, verifyCode };
}
