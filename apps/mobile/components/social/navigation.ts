import { router } from 'expo-router';

export function returnToSocialTab(): void {
  router.dismissTo('/social');
}
