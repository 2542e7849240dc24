import type { FitnessDomain, TestCode } from '@fettle/domain/assessment';
import { router } from 'expo-router';

export function openArea(domain: FitnessDomain): void {
  router.navigate(`/areas/${domain}`);
}

export function openTest(testCode: TestCode): void {
  router.navigate(`/tests/${testCode}`);
}

export function openResult(resultId: string): void {
  router.navigate(`/results/${resultId}`);
}

export function openWellnessAge(): void {
  router.navigate('/wellness-age');
}

export function returnToHub(): void {
  router.dismissTo('/assess');
}

export function openCheckUpReport(checkUpId: string): void {
  router.navigate(`/check-ups/${checkUpId}`);
}

/** Closes the screens of a check-up that has ended, and opens its report if it has one. */
export function leaveCheckUp(reportId: string | null): void {
  returnToHub();
  if (reportId !== null) openCheckUpReport(reportId);
}

export function openPlan(): void {
  router.navigate('/plan');
}

export function openExercise(exerciseCode: string): void {
  router.navigate(`/exercises/${exerciseCode}`);
}
