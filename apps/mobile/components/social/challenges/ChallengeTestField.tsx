import { type CompetitionTest, isChallengeTest } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { FieldFrame, ListCard, Sheet } from '../../ui/index.ts';
import { TestPicker, type TestSelectionProps, VariantPicker } from '../common/TestPicker.tsx';
import { TestSummaryRow } from '../common/TestSummaryRow.tsx';

export function ChallengeTestField({ value, onChange }: TestSelectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTest(selection: CompetitionTest): void {
    onChange(selection);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FieldFrame label="Test">
        <ListCard>
          <TestSummaryRow test={value} onPress={() => setIsSheetOpen(true)} />
        </ListCard>
      </FieldFrame>
      <VariantPicker value={value} onChange={onChange} />
      {isSheetOpen && (
        <Sheet title="Choose a test" onClose={() => setIsSheetOpen(false)}>
          <TestPicker value={value} onChange={selectTest} isTestAllowed={isChallengeTest} />
        </Sheet>
      )}
    </>
  );
}
