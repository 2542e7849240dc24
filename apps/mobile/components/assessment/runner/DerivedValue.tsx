import {
  evaluateTestEntry,
  formatTestValue,
  type TestEntry,
  type TestEntryContext,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement.ts';
import { colors } from '../../../theme.ts';
import { Text } from '../../ui/index.ts';

export function DerivedValue({
  entry,
  context,
}: {
  entry: TestEntry;
  context: TestEntryContext;
}): ReactNode {
  const { test, unitSystem } = context;
  const { outcome } = evaluateTestEntry(entry, context);
  const value = outcome && formatTestValue(test.code, outcome.rawValue, unitSystem);
  // A count is its own result.
  const isCount = 'count' in entry;
  useAnnouncement(isCount ? null : value);
  if (isCount) return null;
  return (
    <Text color={colors.mutedText} aria-live="polite">
      Your result: <Text variant="label">{value ?? '–'}</Text>
    </Text>
  );
}
