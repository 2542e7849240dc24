import type { ScoredResult } from '@fettle/domain/assessment';
import { type ReactNode, useState } from 'react';
import { spacing } from '../../../theme.ts';
import { ShareCardSheet } from '../../share/ShareCardSheet.tsx';
import { Button, Column, Text } from '../../ui/index.ts';
import { DomainRadar } from '../DomainRadar.tsx';
import { Disclaimer } from '../Disclaimer.tsx';
import { WellnessFigure } from '../WellnessFigure.tsx';

interface ShareWellnessButtonProps {
  wellnessAge: number;
  domainScores: readonly ScoredResult[];
}

export function ShareWellnessButton({
  wellnessAge,
  domainScores,
}: ShareWellnessButtonProps): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <Button label="Share wellness age" icon="share-outline" onPress={() => setIsSharing(true)} />
      {isSharing && (
        <ShareCardSheet title="Share your wellness age" onClose={() => setIsSharing(false)}>
          <Column align="center" gap={spacing.md}>
            <Column align="center">
              <Text variant="overline">Wellness age</Text>
              <WellnessFigure wellnessAge={wellnessAge} isOnShareCard />
            </Column>
            <DomainRadar domainScores={domainScores} radius={72} />
            <Disclaimer />
          </Column>
        </ShareCardSheet>
      )}
    </>
  );
}
