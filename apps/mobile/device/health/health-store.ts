import { Platform } from 'react-native';
import type { HealthStore } from '../../providers/services/health-store.ts';
import { appleHealthStore } from './apple-health.ts';
import { healthConnectStore } from './health-connect.ts';

export function createHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? appleHealthStore : healthConnectStore;
}
