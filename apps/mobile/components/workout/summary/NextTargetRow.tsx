import {
  describeTargetChange,
  describeTargetReps,
  findEasierOffer,
  formatTargetValue,
  hasActiveOverride,
  isLatestVariant,
  type LoadContext,
  type NextTarget,
} from '@fettle/domain/loads';
import { getSetTarget } from '@fettle/domain/training-records';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { Button, Column, Row, Text } from '../../ui/index.ts';
import { CHANGE_COLORS } from '../ChangePill.tsx';
import { InventoryOffers } from './InventoryOffers.tsx';
import { TargetEditor } from './TargetEditor.tsx';

interface NextTargetRowProps extends NextTarget {
  context: LoadContext;
}

function ChangeText({ next, context }: NextTargetRowProps): ReactNode {
  const { units } = context.member;
  const exercise = context.catalog.getExercise(next.code);
  const change = describeTargetChange(exercise, next, units);
  if (!change) {
    return (
      <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.change}>
        {next.previous ? 'Hold' : 'Start'} at {formatTargetValue(exercise, next, units)}
      </Text>
    );
  }
  return (
    <Text
      variant="heading"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      color={CHANGE_COLORS[change.direction]}
      style={styles.change}
    >
      <Text
        color={colors.mutedText}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.change}
      >
        {`${change.from} → `}
      </Text>
      {change.to}
    </Text>
  );
}

/** Offers an easier variant, or the way back if the variant is about to change. */
function VariantButton({ last, next, context }: NextTargetRowProps): ReactNode {
  const exercise = context.catalog.getExercise(last.code);
  const { chooseEasierVariant, overrideTarget } = useExerciseSetting(exercise);
  if (!isLatestVariant(last, context)) return null;
  if (next.code !== last.code) {
    return (
      <Button
        label={`Stay with ${exercise.pluralName}`}
        variant="secondary"
        size="small"
        onPress={() => overrideTarget(getSetTarget(last))}
      />
    );
  }
  const easier = findEasierOffer(exercise, context);
  if (!easier || last.isChosen) return null;
  return (
    <Button
      label={`Try ${easier.pluralName} instead`}
      variant="secondary"
      size="small"
      onPress={chooseEasierVariant}
    />
  );
}

export function NextTargetRow(props: NextTargetRowProps): ReactNode {
  const { last, next, context } = props;
  const { name } = context.catalog.getExercise(next.code);
  const repsNote = describeTargetReps(next);
  const isShortScreen = useIsShortScreen();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Column gap={spacing.md} style={styles.row}>
      <Row gap={spacing.md}>
        <Poster clipCode={next.code} size={isShortScreen ? 52 : 72} />
        <Column flex={1} gap={spacing.xs}>
          <Row gap={spacing.xs}>
            <Column flex={1}>
              <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {name}
              </Text>
              <ChangeText {...props} />
              {repsNote !== null && <Text variant="smallLabel">{repsNote}</Text>}
            </Column>
            <Button
              label="Change"
              aria-label={`Change ${name}`}
              variant="outlined"
              size="small"
              onPress={() => setIsEditing(true)}
            />
          </Row>
          <Text variant="caption">{next.reason}</Text>
        </Column>
      </Row>
      <VariantButton {...props} />
      <InventoryOffers exercise={context.catalog.getExercise(last.code)} context={context} />
      {isEditing && (
        <TargetEditor
          prescription={next}
          isOverridden={hasActiveOverride(next.code, context)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  change: { fontSize: 18, lineHeight: 24 },
});
