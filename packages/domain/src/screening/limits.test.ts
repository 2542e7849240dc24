import { expect, test } from 'vitest';
import { buildMember } from '../../../../test/support/records/planning.ts';
import { getExercise } from '../exercises/index.ts';
import {
  findCeilingReason,
  findCompetitionRestriction,
  findExerciseRestriction,
  findPregnancyPrompt,
  findTestRestriction,
  hasEffortCeiling,
  isExerciseExcluded,
} from './index.ts';

const deadlift = getExercise('deadlift');
const injuredKnee = buildMember({ screeningFlags: ['injury'], injuredAreas: ['knee'] }).limits;

test.each([
  ['2027-01-03', 1],
  ['2027-01-04', 2],
  ['2027-04-11', 2],
  ['2027-04-12', 3],
  ['2027-07-20', 3],
])('with a due date of 5 July, %s is in trimester %i', (date, expected) => {
  const { limits } = buildMember({ screeningFlags: ['pregnancy'], dueDate: '2027-07-05' }, date);

  expect(limits.trimester).toBe(expected);
});

test('a pregnancy without a due date has its stored trimester', () => {
  const { limits } = buildMember({ screeningFlags: ['pregnancy'], pregnancyTrimester: 2 });

  expect(limits.trimester).toBe(2);
});

test('a pregnancy without a due date has the reduced volume of the third trimester', () => {
  const { limits } = buildMember({ screeningFlags: ['pregnancy'], pregnancyTrimester: 1 });

  expect(limits.isVolumeReduced).toBe(true);
});

test.each([
  [null, 'Add your due date, so that your plan keeps pace.'],
  ['2027-01-04', null],
  ['2027-01-03', 'Your due date has passed. Tell us once you’re no longer pregnant.'],
])('the due date %s gives the prompt %j on 4 January', (dueDate, expected) => {
  const member = buildMember({ screeningFlags: ['pregnancy'], dueDate });

  expect(findPregnancyPrompt(member, '2027-01-04')).toBe(expected);
});

test.each([
  ['pregnancy', 'Kept moderate because you told us about pregnancy.'],
  ['medicalCondition', 'Kept moderate because you told us about a medical condition.'],
  ['recentIllness', 'Kept moderate because you told us about a recent illness.'],
  ['injury', 'Kept moderate because you told us about an injury.'],
  ['glp1', null],
] as const)('the flag %s gives a lift the ceiling reason %j', (flag, expected) => {
  expect(findCeilingReason(buildMember({ screeningFlags: [flag] }).limits, deadlift)).toBe(
    expected,
  );
});

test.each([
  ['2027-03-25', true],
  ['2027-03-26', false],
])('after a birth on 1 January, the ceiling applies on %s: %s', (date, expected) => {
  const { limits } = buildMember({ childbirthDate: '2027-01-01' }, date);

  expect(hasEffortCeiling(limits, deadlift)).toBe(expected);
});

test.each([
  ['chairSitToStand', 'Kept moderate because it loads your injured knee.'],
  ['benchPress', null],
])('a knee injury gives %s the ceiling reason %j', (code, expected) => {
  expect(findCeilingReason(injuredKnee, getExercise(code))).toBe(expected);
});

test('a member can choose an exercise that their injury leaves out of plans', () => {
  expect(isExerciseExcluded(injuredKnee, getExercise('backSquat'))).toBe(false);
});

test('an injured area has no effect without the injury flag', () => {
  expect(buildMember({ injuredAreas: ['knee'] }).limits.injuredAreas).toEqual([]);
});

test.each([
  [undefined, true],
  [false, true],
  [true, false],
])('a warning symptom with clearance %s allows only gentle work: %s', (clearance, expected) => {
  const { limits } = buildMember({ hasWarningSymptom: true, hasMedicalClearance: clearance });

  expect(limits.isGentleOnly).toBe(expected);
});

test.each([
  [{ hasRecentFall: true }, true],
  [{ weightKg: 130, trainingExperience: 'beginner' }, true],
  [{ weightKg: 130 }, true],
  [{ weightKg: 130, trainingExperience: 'advanced' }, false],
  [{ weightKg: 110, trainingExperience: 'beginner' }, false],
] as const)('the answers %j rule out running: %s', (answers, expected) => {
  const restriction = findExerciseRestriction(buildMember(answers).limits, getExercise('easyRun'));

  expect(restriction !== null).toBe(expected);
});

test('a warning symptom rules out an all-out test', () => {
  const { limits } = buildMember({ hasWarningSymptom: true });

  expect(findTestRestriction(limits, { isAllOut: true })).toBe(
    'Please see a doctor about your symptoms first.',
  );
});

test('an injury without its area rules out an all-out test of any area', () => {
  const { limits } = buildMember({ screeningFlags: ['injury'] });

  expect(findTestRestriction(limits, { isAllOut: true, stressedAreas: ['wrist'] })).toBe(
    'We leave out all-out tests until you tell us where you’re injured.',
  );
});

test('the effort ceiling rules out an all-out contest', () => {
  const { limits } = buildMember({ screeningFlags: ['medicalCondition'] });

  expect(findCompetitionRestriction(limits, { isAllOut: true })).toBe(
    'We leave out all-out contests, because you told us about a medical condition.',
  );
});
