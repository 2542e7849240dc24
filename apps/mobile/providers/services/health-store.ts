import type { HealthSamples, TimeInterval } from '@fettle/domain/recovery';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to sleep, resting heart rate and heart-rate variability. */
export interface HealthStore {
  /** The name that the user knows: `Apple Health`. */
  name: string;
  /** iOS never reports `denied`: a denied read returns no samples. */
  requestAccess: () => Promise<HealthAccess>;
  /** Returns no samples of a type that the user has not allowed. */
  readSamples: (interval: TimeInterval) => Promise<HealthSamples>;
  /** Opens the system app in which the user changes this app's access. */
  openSettings: () => unknown;
}
