import { formatNumber } from '@fettle/domain/common';
import type { RankingsPage } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme.ts';
import { Button, Column, Row, Text } from '../../ui/index.ts';

function OwnRank({ rankings: { ownRow, rowCount } }: { rankings: RankingsPage }): ReactNode {
  return (
    <Column accessible flex={1}>
      <Text variant="overline">Your rank</Text>
      {ownRow ? (
        <Text variant="headline">
          {formatNumber(ownRow.rank)}
          <Text variant="caption"> of {formatNumber(rowCount)}</Text>
        </Text>
      ) : (
        <Text variant="label">Not on this board</Text>
      )}
    </Column>
  );
}

interface OwnRankFooterProps {
  challengeId: string;
  rankings: RankingsPage | undefined;
  canEnter: boolean;
}

export function OwnRankFooter({ challengeId, rankings, canEnter }: OwnRankFooterProps): ReactNode {
  return (
    <Row style={styles.footer}>
      {rankings && <OwnRank rankings={rankings} />}
      {canEnter && (
        <Button
          label={rankings?.ownRow ? 'Beat your result' : 'Take the test'}
          size="medium"
          flex={1}
          onPress={() => router.navigate(`/challenges/${challengeId}/enter`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { minHeight: 48, marginTop: spacing.xs } });
