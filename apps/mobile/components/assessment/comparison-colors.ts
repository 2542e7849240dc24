import type { ResultComparison } from '@fettle/domain/assessment';
import { colors } from '../../theme.ts';

export function getComparisonColor(comparison: ResultComparison): string {
  if (comparison === 'improved') return colors.green;
  return comparison === 'declined' ? colors.amber : colors.mutedText;
}
