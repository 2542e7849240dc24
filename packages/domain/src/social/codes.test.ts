import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeSocialCode, formatInvitation, socialCodeSchema } from './codes.ts';

test.each([
  'ACDE3467',
  'acde3467',
  ' ACDE 3467\n',
  'acde-3467',
  'ACDE–3467',
  '“ACDE 3467”.',
  'ＡＣＤＥ３４６７',
  '\u200eACDE\u00a03467',
])('parses %j as ACDE3467', (text) => {
  expect(socialCodeSchema.parse(text)).toBe('ACDE3467');
});

test.each([
  ['ACDE346', 'A code has 8 letters and numbers'],
  ['ACDE346O', 'Codes never contain B, I, L, O, S, Z, 0, 1, 2, 5, 8 or symbols'],
])('rejects %s with the cause', (text, expectedMessage) => {
  expect(socialCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

test('parses every generated code from its pasted invitation', async () => {
  await fc.assert(
    fc.property(fc.uint32Array({ minLength: 8, maxLength: 8 }), (integers) => {
      const code = encodeSocialCode(integers);

      expect(socialCodeSchema.parse(formatInvitation('Join Gym: 6am class', code))).toBe(code);
    }),
  );
});

test('generates no visually ambiguous character', () => {
  expect(encodeSocialCode(Array(100).keys())).not.toMatch(/[0O1IL2Z5S8B]/);
});
