import { expect, test } from 'vitest';
import { buildTextSchema } from './schemas.ts';

const textSchema = buildTextSchema(40);

test('text loses a direction override', () => {
  expect(textSchema.parse('\u202erower42')).toBe('rower42');
});

test('text of only zero-width spaces counts as empty', () => {
  expect(textSchema.safeParse('\u200b \u200b').error?.issues[0]?.message).toBe('Fill this in');
});

test('text keeps the joiner of an emoji sequence', () => {
  expect(textSchema.parse('🏃\u200d♀️')).toBe('🏃\u200d♀️');
});
