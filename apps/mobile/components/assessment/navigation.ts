import type { FitnessDomain, TestCode } from '@fettle/domain/assessment';
import { router } from 'expo-router';

export function openArea(domain: FitnessDomain): void {
  router.push(`/areas/${domain}`);
}

export function openTest(testCode: TestCode): void {
  router.push(`/tests/${testCode}`);
}

export function openResult(resultId: string): void {
  router.push(`/results/${resultId}`);
}

export function openWellnessAge(): void {
  router.push('/wellness-age');
}

export function returnToHub(): void {
  router.dismissTo('/assess');
}
