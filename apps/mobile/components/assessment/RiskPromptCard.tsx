import { type AssessmentResult, findResultPrompt, getFitnessTest } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, Icon, Row, Text } from '../ui/index.ts';

/** The risk prompts of `results`, if there are any. It must never be part of a share card. */
export function RiskPromptCard({ results }: { results: readonly AssessmentResult[] }): ReactNode {
  const prompts = results.flatMap((result) => {
    const prompt = findResultPrompt(result);
    return prompt ? { ...prompt, testName: getFitnessTest(result.testCode).name } : [];
  });
  const [firstPrompt] = prompts;
  if (!firstPrompt) return null;
  return (
    <Card tint={colors.amber} style={styles.card}>
      <Row accessible align="flex-start" gap={10}>
        <Icon name="medkit" size={20} color={colors.amber} />
        <Column flex={1} gap={spacing.xs}>
          <Text variant="label" color={colors.amber}>
            {firstPrompt.title}
          </Text>
          {prompts.map(({ testName, message }) => (
            <Text key={testName} variant="caption" color={colors.text}>
              {results.length > 1 && <Text variant="smallLabel">{testName}. </Text>}
              {message}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
