import {
  classifyResultChange,
  formatTestName,
  formatTestNumber,
  formatTestValue,
  getFitnessTest,
  isKnownTest,
} from '@fettle/domain/assessment';
import { formatRelativeDate, toLocalDate, type UnitSystem } from '@fettle/domain/common';
import type { SharedResult } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { Avatar, Button, Column, IconTile, Row, Text } from '../../ui/index.ts';
import { VerifiedMark } from '../common/VerifiedMark.tsx';

interface SharedResultRowProps {
  groupId: string;
  result: SharedResult;
}

function UnshareButton({ groupId, result }: SharedResultRowProps): ReactNode {
  const { runMutation } = useSocialMutations();
  const { showToast } = useToasts();

  function setSharing(isShared: boolean): Promise<unknown> {
    return runMutation((client) => client.setResultSharing(result.resultId, groupId, isShared));
  }

  async function unshareResult(): Promise<void> {
    await setSharing(false);
    showToast({
      message: 'No longer shared.',
      action: { label: 'Undo', onPress: () => setSharing(true) },
    });
  }

  return <Button label="Unshare" variant="outlined" size="small" onPress={unshareResult} />;
}

/** Formats `, up from 13` or `, about the same`. Returns an empty string for a first value. */
function describeChange(result: SharedResult, unitSystem: UnitSystem): string {
  const { testCode, variant, rawValue, previousValue } = result;
  if (previousValue === null || !isKnownTest(testCode, variant)) return '';
  const change = classifyResultChange({ testCode, previousValue, currentValue: rawValue });
  if (change === 'unchanged') return ', about the same';
  const direction = rawValue > previousValue ? 'up' : 'down';
  return `, ${direction} from ${formatTestNumber(testCode, previousValue, unitSystem)}`;
}

export function SharedResultRow({ groupId, result }: SharedResultRowProps): ReactNode {
  const { units } = useProfile();
  const isOwnResult = result.userId === useUserSession().account.id;
  const { testCode, score } = result;
  const { icon, color } = domainStyles[getFitnessTest(testCode).domain];
  const date = formatRelativeDate(toLocalDate(result.takenAt), useToday());
  return (
    <Row gap={spacing.md} style={styles.row}>
      {isOwnResult ? (
        <IconTile name={icon} color={color} />
      ) : (
        <Avatar name={result.displayName} size={40} />
      )}
      <Column flex={1} gap={1}>
        <Text variant="label">
          {isOwnResult ? date : result.displayName}
          {!isOwnResult && <Text variant="caption"> · {date}</Text>}
        </Text>
        <Row gap={spacing.xs}>
          <Text variant="caption">{formatTestName(testCode, result.variant)}</Text>
          {result.cameraVerified && <VerifiedMark />}
        </Row>
        <Text variant="smallLabel">
          {formatTestValue(testCode, result.rawValue, units)}
          <Text variant="caption">{describeChange(result, units)}</Text>
        </Text>
      </Column>
      {isOwnResult && <UnshareButton groupId={groupId} result={result} />}
      {!isOwnResult && score !== null && (
        <Column accessible align="center">
          <Text variant="headline" color={color}>
            {score}
          </Text>
          <Text variant="overline">Score</Text>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
