import { expect, test } from 'vitest';
import { operatorConfigSchema } from './config.ts';

test.each([
  ['Fettle <hello@example.com>', { name: 'Fettle', email: 'hello@example.com' }],
  ['hello@example.com', { name: 'hello@example.com', email: 'hello@example.com' }],
])('the operator defaults to the sender %s', (sender, expected) => {
  expect(operatorConfigSchema.parse({ MAIL_FROM: sender })).toEqual(expected);
});

test('OPERATOR_NAME and OPERATOR_EMAIL override the sender', () => {
  const operator = operatorConfigSchema.parse({
    MAIL_FROM: 'Fettle <codes@example.com>',
    OPERATOR_NAME: 'example.com',
    OPERATOR_EMAIL: 'support@example.com',
  });

  expect(operator).toEqual({ name: 'example.com', email: 'support@example.com' });
});

test('an OPERATOR_EMAIL that is not an address is rejected', () => {
  const environment = { MAIL_FROM: 'hello@example.com', OPERATOR_EMAIL: 'support' };

  expect(operatorConfigSchema.safeParse(environment).success).toBe(false);
});
