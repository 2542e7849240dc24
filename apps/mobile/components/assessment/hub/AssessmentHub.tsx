import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { colors } from '../../../theme.ts';
import { TabScreen } from '../../shell/TabScreen.tsx';
import { Row, Text } from '../../ui/index.ts';
import { openWellnessAge } from '../navigation.ts';
import { WellnessCard } from '../WellnessCard.tsx';
import { DomainTile } from './DomainTile.tsx';
import { NextStepsCard } from './NextStepsCard.tsx';
import { ToolLinks } from './ToolLinks.tsx';
import { UnknownResults } from './UnknownResults.tsx';

export function AssessmentHub(): ReactNode {
  const overview = useAssessmentOverview();
  const checkUp = useCheckUp();
  const { statuses, testedCount, suggestion } = overview;
  const nextSteps = <NextStepsCard overview={overview} checkUp={checkUp} />;
  const areNextStepsFirst = testedCount === 0 || checkUp.isStarted;

  return (
    <TabScreen overline={`${testedCount} of ${statuses.length} areas tested`} title="Assess">
      {testedCount === 0 && (
        <Text color={colors.mutedText}>No assessments yet — start with any test</Text>
      )}
      {areNextStepsFirst && nextSteps}
      <WellnessCard overview={overview} onPress={openWellnessAge} />
      <Row align="stretch" style={styles.grid}>
        {statuses.map((status) => (
          <DomainTile key={status.domain} status={status} isSuggested={status === suggestion} />
        ))}
      </Row>
      <ToolLinks />
      {!areNextStepsFirst && nextSteps}
      <UnknownResults />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
});
