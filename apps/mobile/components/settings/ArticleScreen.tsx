import type { ArticleSection } from '@fettle/domain/auth';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../theme.ts';
import { Card, DetailScreen, Text } from '../ui/index.ts';

interface ArticleScreenProps {
  title: string;
  sections: readonly ArticleSection[];
}

export function ArticleScreen({ title, sections }: ArticleScreenProps): ReactNode {
  return (
    <DetailScreen title={title}>
      {sections.map((section) => (
        <Card key={section.title} gap={spacing.xs}>
          <Text variant="heading" role="heading">
            {section.title}
          </Text>
          <Text color={colors.mutedText}>{section.text}</Text>
        </Card>
      ))}
    </DetailScreen>
  );
}
