import { expect, test } from 'vitest';
import { EXERCISES } from '../exercises/index.ts';
import { mentionsHealth } from './health-terms.ts';

test.each([
  'my knee hurts',
  'I’m 12 weeks PREGNANT',
  'took my Ozempic this morning',
  'had two paracetamol',
  'I’m on a GLP-1',
  'feeling light-headed',
  'I can’t breathe',
  'my blood sugar is low',
  'the physio said no lunges',
  'I’m on my period',
  'my heart rate is 170',
  'I pulled a hamstring',
])('%j mentions health', (transcript) => {
  expect(mentionsHealth(transcript)).toBe(true);
});

test.each([
  'managed eight with sixty on the bar',
  'ten with the medicine ball',
  'on my way to the rack',
  'cut the rest period short',
  'I’ll do the next one',
  'what number set is this',
  'I pulled 140 for three',
  'which chest exercise is after this',
  'the twins partied until dawn',
])('%j does not mention health', (transcript) => {
  expect(mentionsHealth(transcript)).toBe(false);
});

test('no exercise name mentions health', () => {
  expect(EXERCISES.map(({ name }) => name).filter(mentionsHealth)).toEqual([]);
});
