import type { Exercise } from '@fettle/domain/exercises';
import { formatSet, type SetLog } from '@fettle/domain/training-records';
import { formatSetName } from '@fettle/domain/workout';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { Divider, Icon, Row, Text, Touchable } from '../../ui/index.ts';

interface SetListProps {
  exercise: Exercise;
  sets: readonly SetLog[];
  onEdit: (set: SetLog) => void;
}

export function SetList({ exercise, sets, onEdit }: SetListProps): ReactNode {
  const { units } = useProfile();
  return sets.map((set, index) => (
    <Fragment key={set.id}>
      {index > 0 && <Divider />}
      <Touchable accessibilityHint="Edits this set" onPress={() => onEdit(set)}>
        <Row>
          <Icon
            name="checkmark-circle"
            color={set.kind === 'warmUp' ? colors.outline : colors.green}
          />
          <Text color={colors.mutedText} style={styles.name}>
            {set.kind === 'drop' ? 'Drop' : formatSetName(set)}
          </Text>
          <Text variant="label" style={styles.values}>
            {formatSet(exercise, set, units)}
          </Text>
          {set.rpe !== null && <Text variant="caption">Effort {set.rpe}</Text>}
          <Icon name="chevron-forward" size={16} color={colors.mutedText} />
        </Row>
      </Touchable>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  name: { minWidth: 40 },
  values: { flex: 1 },
});
