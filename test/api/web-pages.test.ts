import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createUser, generateEmail } from '../support/users.ts';

const backend = await setUpRealBackend();

async function submitForm(path: string, fields: Record<string, string>) {
  const response = await backend.app.request(path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function requestDeletionCode(email: string) {
  await submitForm('/delete-account', { email });
  return { email, code: backend.mailer.findLatestCode(email)!, confirmation: 'DELETE' };
}

test.each(['not sold', 'encrypted in transit', 'never used for advertising'])(
  'the privacy page states "%s"',
  async (text) => {
    expect(await (await backend.app.request('/privacy')).text()).toContain(text);
  },
);

test.each(['/privacy', '/terms'])('%s names the operator and their address', async (path) => {
  const page = await (await backend.app.request(path)).text();

  expect(page).toMatch(/run by example\.com.*write to operator@example\.com/);
});

test.each([
  ['/', 200, 'Welcome'],
  ['/privacy/', 200, 'Privacy'],
  ['/delete-account/', 200, 'Delete your account'],
  ['/delete-account/confirm', 404, 'Page not found'],
])('a browser that opens %s gets status %i and the page "%s"', async (path, status, title) => {
  const response = await backend.app.request(path, { headers: { accept: 'text/html,*/*' } });

  expect(response.status).toBe(status);
  expect(await response.text()).toContain(`<h1>${title}</h1>`);
});

test('the operator is readable without an account', async () => {
  const response = await backend.app.request('/operator');

  expect(await response.json()).toEqual({ name: 'example.com', email: 'operator@example.com' });
});

test('a page forbids scripts and framing', async () => {
  const { headers } = await backend.app.request('/delete-account');

  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'none'.*frame-ancestors 'none'/,
  );
});

test('markup in the email field is returned as text', async () => {
  expect(await submitForm('/delete-account', { email: '"><b>' })).toContain(
    'value="&quot;&gt;&lt;b&gt;"',
  );
});

test('the deletion form links to a new code', async () => {
  expect(await submitForm('/delete-account', { email: generateEmail() })).toContain(
    '<a href="/delete-account">Ask for a new code</a>',
  );
});

test('the deletion form requires the confirmation word', async () => {
  const fields = await requestDeletionCode((await createUser(backend)).account.email);

  const page = await submitForm('/delete-account/confirm', { ...fields, confirmation: 'yes' });

  expect(page).toContain('<p role="alert">Type DELETE to confirm</p>');
});

test('a deletion code works only once', async () => {
  const fields = await requestDeletionCode((await createUser(backend)).account.email);
  await submitForm('/delete-account/confirm', fields);

  expect(await submitForm('/delete-account/confirm', fields)).toContain('has been used');
});

test('a sign-in code does not confirm a deletion', async () => {
  const { api, account } = await createUser(backend);
  await api.sendRequest('POST', '/auth/code/request', { body: { email: account.email } });
  const code = backend.mailer.findLatestCode(account.email)!;

  const page = await submitForm('/delete-account/confirm', {
    email: account.email,
    code,
    confirmation: 'DELETE',
  });

  expect(page).toContain('That code isn’t right');
});

test('the owner of an address without an account is told so after entering the code', async () => {
  const page = await submitForm(
    '/delete-account/confirm',
    await requestDeletionCode(generateEmail()),
  );

  expect(page).toContain('No Fettle account uses this address');
});
