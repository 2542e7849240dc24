import { expect, test } from '@jest/globals';
import { validateApiUrl } from './api-url.ts';

test('a release build refuses an HTTP URL', () => {
  expect(() => validateApiUrl('http://api.example.com', { isRelease: true })).toThrow(/https/);
});

test('a development build accepts an HTTP URL', () => {
  expect(validateApiUrl('http://localhost:3000', { isRelease: false })).toBe(
    'http://localhost:3000',
  );
});

test('a trailing slash is removed', () => {
  expect(validateApiUrl('https://api.example.com/', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});
