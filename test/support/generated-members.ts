import { FITNESS_DOMAINS, FITNESS_TESTS } from '@fettle/domain/assessment';
import {
  BODY_AREAS,
  EQUIPMENT,
  GOAL_PATHS,
  SCREENING_QUESTIONS,
  TRAINING_EXPERIENCE_LEVELS,
  WEEKDAYS,
} from '@fettle/domain/profile';
import * as fc from 'fast-check';
import { buildAssessmentResult } from './records/assessment.ts';
import { buildBlock, buildMemberFromRecords } from './records/planning.ts';

const rareAnswer = fc.constantFrom(undefined, false, false, false, true);

const anyResults = fc.array(
  fc
    .record({
      testCode: fc.constantFrom(...FITNESS_TESTS.map(({ code }) => code)),
      score: fc.integer({ min: 1, max: 99 }),
    })
    .map((fields) =>
      buildAssessmentResult({ ...fields, id: `${fields.testCode}-${fields.score}` }),
    ),
  { maxLength: 4 },
);

const anyAnswers = fc.record({
  goalPath: fc.constantFrom(...GOAL_PATHS),
  trainingExperience: fc.constantFrom(undefined, ...TRAINING_EXPERIENCE_LEVELS),
  equipment: fc.subarray(EQUIPMENT),
  homeEquipment: fc.subarray(EQUIPMENT),
  trainingWeekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
  sessionMin: fc.integer({ min: 20, max: 90 }),
  age: fc.integer({ min: 18, max: 90 }),
  weightKg: fc.constantFrom(60, 80, 130),
  screeningFlags: fc.oneof(fc.constant([]), fc.subarray([...SCREENING_QUESTIONS])),
  injuredAreas: fc.option(fc.subarray(BODY_AREAS)),
  dueDate: fc.constantFrom(null, '2027-02-01', '2027-06-01', '2027-09-01'),
  childbirthDate: fc.constantFrom(null, null, null, '2026-06-01', '2026-12-01'),
  hasWarningSymptom: rareAnswer,
  hasMedicalClearance: fc.constantFrom(undefined, false, true),
  hasRecentFall: rareAnswer,
});

/** A member on 4 January 2027, with any preferences, health answers and test results. */
export const anyMember = fc
  .tuple(anyAnswers, anyResults, fc.subarray(['backSquat', 'benchPress', 'deadlift', 'barbellRow']))
  .map(([answers, results, calibratedCodes]) => ({
    ...buildMemberFromRecords({ results }, answers),
    calibratedCodes,
  }));

export const anyBlock = fc
  .record({
    number: fc.integer({ min: 1, max: 6 }),
    weekNumber: fc.integer({ min: 1, max: 8 }),
    cardioWeekCount: fc.nat(30),
    chosenDomains: fc.option(fc.subarray([...FITNESS_DOMAINS], { maxLength: 2 }), { freq: 2 }),
  })
  .map(buildBlock);
