import { type BenchPressSet, findBenchPressSet, type TestCode } from '@fettle/domain/assessment';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useTrainingHistory } from '../workout/useTrainingHistory.ts';

/** Returns the recent set that can be scored as `testCode`, if there is one. */
export function useBenchPressSet(testCode: TestCode): BenchPressSet | undefined {
  const history = useTrainingHistory();
  const calibrations = useRecords('calibrations');
  const today = useToday();
  return testCode === 'benchPressRatio'
    ? findBenchPressSet(history, calibrations, today)
    : undefined;
}
