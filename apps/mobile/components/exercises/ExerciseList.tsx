import { MAX_EXERCISE_QUERY_LENGTH, searchExercises } from '@fettle/domain/exercise-search';
import type { Exercise } from '@fettle/domain/exercises';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useCreatedExercise } from '../../hooks/routines/useCreatedExercise.ts';
import { spacing } from '../../theme.ts';
import { Button, Column, Divider, EmptyState, IconButton, Row, TextInput } from '../ui/index.ts';
import { ExerciseRow } from './ExerciseRow.tsx';
import { MachineOffer } from './MachineOffer.tsx';
import { OwnExerciseSheet } from './OwnExerciseSheet.tsx';

interface ExerciseListProps {
  exercises: readonly Exercise[];
  onSelect: (exercise: Exercise) => unknown;
  /** Controls between the search field and the list. */
  filters?: ReactNode;
}

/** A searchable list that fills a screen or a sheet with `isScrollable={false}`. */
export function ExerciseList({ exercises, onSelect, filters }: ExerciseListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const selectCreatedExercise = useCreatedExercise(onSelect);
  const listRef = useRef<FlatList<Exercise>>(null);
  const results = searchExercises(exercises, query);
  const name = query.trim();
  const resultCodes = results.map((exercise) => exercise.code).join();

  // The best match is first, so new results must not keep the previous scroll offset.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultCodes]);

  return (
    <Column flex={1} gap={spacing.sm}>
      <Row style={styles.search}>
        <Column flex={1}>
          <TextInput
            label="Search exercises"
            isLabelHidden
            icon="search"
            placeholder="Name or muscle"
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_EXERCISE_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
        </Column>
        <IconButton
          icon="add"
          label="Create an exercise"
          shape="square"
          size={52}
          onPress={() => setIsCreating(true)}
        />
      </Row>
      {filters}
      <FlatList
        ref={listRef}
        data={results}
        keyExtractor={(exercise) => exercise.code}
        renderItem={({ item }) => <ExerciseRow exercise={item} onSelect={onSelect} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={MachineOffer}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No exercises found"
            message={filters ? 'Try another word, or clear a filter.' : 'Try another word.'}
          />
        }
        ListFooterComponent={
          name === '' ? undefined : (
            <Button
              label={`Create “${name}”`}
              icon="add"
              variant="outlined"
              size="medium"
              style={styles.create}
              onPress={() => setIsCreating(true)}
            />
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      {isCreating && (
        <OwnExerciseSheet
          initialName={name.charAt(0).toUpperCase() + name.slice(1)}
          onSaved={selectCreatedExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  create: { marginTop: spacing.md },
  rows: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
