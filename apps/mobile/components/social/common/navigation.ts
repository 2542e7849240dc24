import type { ReportSubject } from '@fettle/domain/social';
import { router } from 'expo-router';

export function returnToSocialTab(): void {
  router.dismissTo('/social');
}

export function openReport(subject: ReportSubject): void {
  router.navigate({ pathname: '/report', params: subject });
}
