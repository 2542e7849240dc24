import type { Intensity } from '@fettle/domain/workout';

interface RecoveryStatus {
  isLinked: boolean;
  /** `summary` continues a sentence: `you slept 7 h 40 min`. */
  recovery: { score: number; intensity: Intensity; summary: string } | null;
}

export function useRecovery(): RecoveryStatus {
  return { isLinked: false, recovery: null };
}
