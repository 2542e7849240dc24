import { formatNumber } from '@fettle/domain/common';
import type { RankingsPage } from '@fettle/domain/social';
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
  rankings: RankingsPage | undefined;
  /** Omit it if the member cannot enter. */
  onEnter?: () => void;
}

export function OwnRankFooter({ rankings, onEnter }: OwnRankFooterProps): ReactNode {
  return (
    <Row style={styles.footer}>
      {rankings && <OwnRank rankings={rankings} />}
      {onEnter && (
        <Button
          label={rankings?.ownRow ? 'Beat your result' : 'Take the test'}
          size="medium"
          flex={1}
          onPress={onEnter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { minHeight: 48, marginTop: spacing.xs } });
