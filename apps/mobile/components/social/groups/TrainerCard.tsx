import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../../theme.ts';
import { Button, Card, Column, HexagonBadge, Row, Text } from '../../ui/index.ts';

const BUTTON_PROPS = { variant: 'secondary', size: 'small', flex: 1 } as const;

export function TrainerCard({ hasOwnGroup }: { hasOwnGroup: boolean }): ReactNode {
  return (
    <Card>
      <Row gap={spacing.md}>
        <HexagonBadge icon="clipboard" color={colors.orange} size={48} />
        <Column flex={1}>
          <Text variant="overline">Trainer</Text>
          <Text variant="heading">Create group/challenge</Text>
          {!hasOwnGroup && <Text variant="caption">Start with a group for your members.</Text>}
        </Column>
      </Row>
      <Row>
        <Button
          {...BUTTON_PROPS}
          label="New group"
          onPress={() => router.navigate('/groups/new')}
        />
        {hasOwnGroup && (
          <Button
            {...BUTTON_PROPS}
            label="New challenge"
            onPress={() => router.navigate('/challenges/new')}
          />
        )}
      </Row>
    </Card>
  );
}
