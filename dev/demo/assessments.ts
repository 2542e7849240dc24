import {
  buildAssessedMember,
  createAssessmentResult,
  evaluateTestEntry,
  getFitnessTest,
  selectTestProtocols,
  type TestCode,
  type TestEntry,
} from '@fettle/domain/assessment';
import {
  addCalendarDays,
  computeAge,
  type LocalDate,
  roundToDecimals,
} from '@fettle/domain/common';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

const TEST_INTERVAL_DAYS = 21;
const CHECK_UP_INTERVAL_DAYS = 3 * TEST_INTERVAL_DAYS;

interface DemoTest {
  testCode: TestCode;
  daysSinceLatest: number;
  /** `progress` is 0 for the first result and 1 for the latest. */
  buildEntry: (progress: number) => TestEntry;
}

const DEMO_TESTS: DemoTest[] = [
  {
    testCode: 'pushUp',
    daysSinceLatest: 1,
    buildEntry: (progress) => ({ count: Math.round(17 + 5 * progress) }),
  },
  {
    testCode: 'restingHeartRate',
    daysSinceLatest: 4,
    buildEntry: (progress) => ({ beatCount: Math.round(36 - 5 * progress) }),
  },
  {
    testCode: 'sitAndReach',
    daysSinceLatest: 5,
    buildEntry: (progress) => ({ reachCm: Math.round(-11 + 7 * progress) }),
  },
  {
    testCode: 'singleLegStanceEyesClosed',
    daysSinceLatest: 5,
    buildEntry: (progress) => ({ attempt1: roundToDecimals(6.2 + 6.1 * progress, 1) }),
  },
  {
    testCode: 'waistToHeightRatio',
    daysSinceLatest: 4,
    buildEntry: (progress) => ({ waistCm: Math.round(92 - 4 * progress) }),
  },
  {
    testCode: 'sitToStand1Min',
    daysSinceLatest: 1,
    buildEntry: (progress) => ({ count: Math.round(39 + 10 * progress) }),
  },
];

function buildResult(
  member: DemoMember,
  testCode: TestCode,
  entry: TestEntry,
  date: LocalDate,
): Change {
  const test = getFitnessTest(testCode);
  const assessedMember = buildAssessedMember(
    member.profile,
    computeAge(member.birthDate, date),
    date,
  );
  const [protocol] = selectTestProtocols(test, assessedMember).protocols;
  const outcome =
    protocol &&
    evaluateTestEntry(entry, { test, protocol, subject: assessedMember, unitSystem: 'metric' })
      .outcome;
  if (!outcome)
    throw new Error(`The demo entry for ${testCode} on ${date} is not valid for member`);

  const result = createAssessmentResult({
    id: crypto.randomUUID(),
    testCode,
    outcome: { ...outcome, cameraVerified: test.camera !== null },
    member: assessedMember,
    time: new Date(`${date}T07:30`),
  });
  return createUpsert('assessmentResults', result);
}

/** Builds an improving result in each domain every three weeks, scored by the domain rules. */
export function buildAssessmentHistory(member: DemoMember): Change[] {
  const resultCount = Math.ceil((member.weekCount * 7) / TEST_INTERVAL_DAYS);
  return DEMO_TESTS.flatMap(({ testCode, daysSinceLatest, buildEntry }) =>
    Array.from({ length: resultCount }, (_, intervalsAgo) => {
      const date = addCalendarDays(
        member.today,
        -daysSinceLatest - intervalsAgo * TEST_INTERVAL_DAYS,
      );
      const progress = 1 - intervalsAgo / Math.max(resultCount - 1, 1);
      return buildResult(member, testCode, buildEntry(progress), date);
    }),
  );
}

/** Builds a check-up around every third round of `buildAssessmentHistory`, from the latest. */
export function buildCheckUpHistory({ today, weekCount }: DemoMember): Change[] {
  const checkUpCount = Math.ceil((weekCount * 7) / CHECK_UP_INTERVAL_DAYS);
  return Array.from({ length: checkUpCount }, (_, intervalsAgo) => {
    const endDate = addCalendarDays(today, -1 - intervalsAgo * CHECK_UP_INTERVAL_DAYS);
    const startedAt = new Date(`${addCalendarDays(endDate, -4)}T07:00`).toISOString();
    const endedAt = new Date(`${endDate}T08:00`).toISOString();
    return createUpsert('checkUps', {
      id: crypto.randomUUID(),
      updatedAt: endedAt,
      startedAt,
      endedAt,
    });
  });
}
