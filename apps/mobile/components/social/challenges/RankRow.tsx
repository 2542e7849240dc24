import type { TestCode } from '@fettle/domain/assessment';
import { formatNumber } from '@fettle/domain/common';
import type { RankingRow } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserSession } from '../../../providers/auth-context.ts';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme.ts';
import { Avatar, Column, Icon, Row, Text } from '../../ui/index.ts';
import { OwnAvatar } from '../common/OwnAvatar.tsx';
import { TestValue } from '../common/TestValue.tsx';
import { VerifiedMark } from '../common/VerifiedMark.tsx';

export function RankRow({ row, testCode }: { row: RankingRow; testCode: TestCode }): ReactNode {
  const isOwnRow = row.userId === useUserSession().account.id;
  return (
    <Row accessible style={[styles.row, isOwnRow && styles.ownRow]}>
      <Column align="center" style={styles.rank}>
        {row.rank === 1 ? (
          <View accessible role="img" aria-label="First place">
            <Icon name="trophy" size={17} color={colors.amber} />
          </View>
        ) : (
          <Text variant="label" color={isOwnRow ? colors.text : colors.mutedText}>
            {formatNumber(row.rank)}
          </Text>
        )}
      </Column>
      {isOwnRow ? <OwnAvatar /> : <Avatar name={row.displayName} />}
      <Row flex={1} gap={6}>
        <Text variant="label" numberOfLines={1}>
          {isOwnRow ? 'You' : row.displayName}
        </Text>
        {row.cameraVerified && <VerifiedMark />}
      </Row>
      <TestValue testCode={testCode} value={row.value} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  ownRow: { backgroundColor: colors.fill },
  rank: { minWidth: 20 },
});
