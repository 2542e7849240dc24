import { expect, test } from 'vitest';
import { findExercise } from '../exercises/index.ts';
import { SLOT_CANDIDATES } from './slots.ts';

test('every candidate of a slot is in the catalog', () => {
  const codes = Object.values(SLOT_CANDIDATES).flat();

  expect(codes.filter((code) => !findExercise(code))).toEqual([]);
});
