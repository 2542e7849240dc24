import { formatCount, formatList } from '@fettle/domain/common';
import { describeSkippedRow, type ExerciseMatch } from '@fettle/domain/workout-import';
import { type ReactNode, useState } from 'react';
import type { ImportPreview } from '../../hooks/import/useImportPreview.ts';
import { colors } from '../../theme.ts';
import { Icon, ListCard, ListRow } from '../ui/index.ts';
import { ListSheet } from './ListSheet.tsx';
import { MatchesSheet } from './MatchesSheet.tsx';

const NAMED_EXERCISE_COUNT = 2;

function formatNames(matches: readonly ExerciseMatch[]): string {
  const names = matches.slice(0, NAMED_EXERCISE_COUNT).map(({ name }) => name);
  const otherCount = matches.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names);
}

/** The matched exercises, the new own exercises and the skipped rows, each with its list. */
export function ImportDetails({ preview }: { preview: ImportPreview }): ReactNode {
  const { matches, skippedRows, chooseMatch } = preview;
  const [openList, setOpenList] = useState<'matched' | 'own' | 'skipped' | null>(null);
  const matched = matches.filter(({ newExercise }) => !newExercise);
  const own = matches.filter(({ newExercise }) => newExercise);
  const [firstSkippedRow] = skippedRows;
  if (matches.length === 0 && !firstSkippedRow) return null;

  function closeList(): void {
    setOpenList(null);
  }

  return (
    <>
      <ListCard>
        {matched.length > 0 && (
          <ListRow
            title={`${formatCount(matched.length, 'exercise')} matched`}
            description="Next loads start from this history"
            leading={<Icon name="checkmark-circle" color={colors.green} />}
            onPress={() => setOpenList('matched')}
          />
        )}
        {own.length > 0 && (
          <ListRow
            title={formatCount(
              own.length,
              'becomes your own exercise',
              'become your own exercises',
            )}
            description={formatNames(own)}
            leading={<Icon name="add-circle" color={colors.blue} />}
            onPress={() => setOpenList('own')}
          />
        )}
        {firstSkippedRow && (
          <ListRow
            title={`${formatCount(skippedRows.length, 'row')} left out`}
            description={describeSkippedRow(firstSkippedRow)}
            leading={<Icon name="alert-circle" color={colors.amber} />}
            onPress={() => setOpenList('skipped')}
          />
        )}
      </ListCard>
      {openList === 'matched' && (
        <MatchesSheet
          title="Matched exercises"
          matches={matched}
          onChoose={chooseMatch}
          onClose={closeList}
        />
      )}
      {openList === 'own' && (
        <MatchesSheet
          title="Your own exercises"
          matches={own}
          onChoose={chooseMatch}
          onClose={closeList}
        />
      )}
      {openList === 'skipped' && (
        <ListSheet
          title="Rows left out"
          hint="You can add these sets to their workouts in History."
          items={skippedRows}
          renderItem={(row) => <ListRow title={describeSkippedRow(row)} />}
          onClose={closeList}
        />
      )}
    </>
  );
}
