import { formatTestNumber, type TestCode } from '@fettle/domain/assessment';
import {
  type CompetitionResult,
  type DuelView,
  getDuelOutcome,
  getRivalName,
} from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, getTintStyle, radii, spacing, textStyles } from '../../../theme.ts';
import { CameraVerifiedPill } from '../../camera/CameraVerifiedPill.tsx';
import { Avatar, Column, Icon, Row, Text } from '../../ui/index.ts';
import { OwnAvatar } from '../common/OwnAvatar.tsx';

const AVATAR_SIZE = 48;

interface MemberTileProps {
  name: string;
  avatar: ReactNode;
  testCode: TestCode;
  result: CompetitionResult | null;
  /** The member has submitted a result that the user may not see. */
  isResultHidden?: boolean;
  isWinner: boolean;
}

function MemberTile({
  name,
  avatar,
  testCode,
  result,
  isResultHidden,
  isWinner,
}: MemberTileProps): ReactNode {
  const { units } = useProfile();
  return (
    <Column
      accessible
      flex={1}
      align="center"
      gap={spacing.xs}
      style={[styles.tile, isWinner && getTintStyle(colors.amber)]}
    >
      {avatar}
      <Text
        variant="label"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
      {result ? (
        <Text variant="display" color={isWinner ? colors.amber : colors.text}>
          {formatTestNumber(testCode, result.value, units)}
        </Text>
      ) : (
        <Column align="center" justify="center" gap={2} style={styles.placeholder}>
          <Icon
            name={isResultHidden ? 'lock-closed' : 'remove'}
            size={26}
            color={colors.mutedText}
          />
          <Text variant="caption" align="center">
            {isResultHidden ? 'Hidden' : 'No result'}
          </Text>
        </Column>
      )}
      {isWinner && (
        <View accessible role="img" aria-label="Winner" style={styles.trophy}>
          <Icon name="trophy" size={18} color={colors.amber} />
        </View>
      )}
    </Column>
  );
}

export function DuelScoreboard({ duel, ownName }: { duel: DuelView; ownName: string }): ReactNode {
  const { testCode, ownResult, rivalResult } = duel;
  const outcome = getDuelOutcome(duel);
  const rivalName = getRivalName(duel);
  return (
    <Column gap={spacing.md}>
      <Row align="stretch">
        <MemberTile
          name={ownName}
          avatar={<OwnAvatar size={AVATAR_SIZE} />}
          testCode={testCode}
          result={ownResult}
          isWinner={outcome === 'won'}
        />
        <Column justify="center">
          <Text variant="overline">vs</Text>
        </Column>
        <MemberTile
          name={rivalName}
          avatar={<Avatar name={rivalName} size={AVATAR_SIZE} />}
          testCode={testCode}
          result={rivalResult}
          isResultHidden={duel.hasRivalSubmitted}
          isWinner={outcome === 'lost'}
        />
      </Row>
      {outcome !== null && (
        <Row justify="center">
          <CameraVerifiedPill />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  name: { flexGrow: 1 },
  placeholder: { minHeight: textStyles.display.lineHeight },
  trophy: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
