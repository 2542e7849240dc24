import { estimateBodyFatPct } from '@fettle/domain/body-scan';
import { addCalendarDays } from '@fettle/domain/common';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

const SCAN_INTERVAL_WEEKS = 2;
const LATEST_SCAN_AGE_DAYS = 3;

/** Builds a scan for every second week, in which the waist shrinks and the chest grows. */
export function buildBodyScanHistory({ profile, today, weekCount }: DemoMember): Change[] {
  const scanCount = Math.ceil(weekCount / SCAN_INTERVAL_WEEKS);
  return Array.from({ length: scanCount }, (_, index) => {
    const ageDays = LATEST_SCAN_AGE_DAYS + (scanCount - 1 - index) * SCAN_INTERVAL_WEEKS * 7;
    const at = new Date(`${addCalendarDays(today, -ageDays)}T07:30`).toISOString();
    const progress = (index + 1) / scanCount;
    const noiseCm = 0.5 * Math.sin(index * 2.4);
    const waistCm = 86 - 4.5 * progress + noiseCm;
    return createUpsert('bodyScans', {
      id: crypto.randomUUID(),
      updatedAt: at,
      at,
      waistCm,
      hipCm: 100.5 - 1.2 * progress + noiseCm / 2,
      chestCm: 96.5 + 2.4 * progress - noiseCm / 2,
      estBodyFatPct: estimateBodyFatPct(profile, waistCm),
    });
  });
}
