import { expect, test } from 'vitest';
import { emailSchema, signInCodeSchema } from './schema.ts';

test.each([' Member@Example.com\n', '\u202amember@example.com\u202c', 'member＠example.com'])(
  'parses the email address %j as member@example.com',
  (text) => {
    expect(emailSchema.parse(text)).toBe('member@example.com');
  },
);

test.each(['123 456', '123456.', '\u200e123456', '١٢٣٤٥٦'])(
  'parses the sign-in code %j as 123456',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('123456');
  },
);
