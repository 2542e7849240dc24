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
