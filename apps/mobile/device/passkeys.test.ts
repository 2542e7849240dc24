import { expect, jest, test } from '@jest/globals';
import { get } from 'react-native-passkeys';
import { createPasskeys } from './passkeys.ts';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

test.each([
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
  ['iOS', { code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' }],
])('a cancellation on %s resolves to null', async (_platform, error) => {
  jest.mocked(get).mockRejectedValue(error);

  expect(await createPasskeys().getCredential({})).toBeNull();
});

test('any other failure rejects', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NoCredentials'));

  await expect(createPasskeys().getCredential({})).rejects.toThrow('NoCredentials');
});
