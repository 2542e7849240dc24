import { formatDate, formatNumber } from '../common/index.ts';
import type { SkippedRow } from './file/rows.ts';
import type { WorkoutImport } from './schema.ts';

/** Formats `Mar 2023 to Jan 2027`, or one month. */
export function formatImportPeriod({
  firstDate,
  lastDate,
}: Pick<WorkoutImport, 'firstDate' | 'lastDate'>): string {
  const months = [firstDate, lastDate].map((date) => formatDate(date, 'MMM yyyy'));
  return [...new Set(months)].join(' to ');
}

export function describeSkippedRow({ rowNumber, reason }: SkippedRow): string {
  return `Row ${formatNumber(rowNumber)} ${reason}`;
}
