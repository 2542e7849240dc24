import {
  evaluateTestEntry,
  formatTestValue,
  type TestEntry,
  type TestEntryContext,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { Text } from '../../ui/index.ts';

export function DerivedValue({
  entry,
  context,
}: {
  entry: TestEntry;
  context: TestEntryContext;
}): ReactNode {
  // A count is its own result.
  if ('count' in entry) return null;
  const { test, unitSystem } = context;
  const { outcome } = evaluateTestEntry(entry, context);
  return (
    <Text color={colors.mutedText} aria-live="polite">
      Your result:{' '}
      <Text variant="label">
        {outcome ? formatTestValue(test.code, outcome.rawValue, unitSystem) : '–'}
      </Text>
    </Text>
  );
}
