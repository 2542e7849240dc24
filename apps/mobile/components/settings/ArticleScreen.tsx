import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, DetailScreen, Text } from '../ui/index.ts';

interface ArticleScreenProps {
  title: string;
  sections: readonly { title: string; text: string }[];
}

export function ArticleScreen({ title, sections }: ArticleScreenProps): ReactNode {
  return (
    <DetailScreen title={title}>
      {sections.map((section) => (
        // A focusable section lets a keyboard or a switch scroll the page.
        <View key={section.title} tabIndex={0}>
          <Card gap={spacing.xs}>
            <Text variant="heading" role="heading">
              {section.title}
            </Text>
            <Text color={colors.mutedText}>{section.text}</Text>
          </Card>
        </View>
      ))}
    </DetailScreen>
  );
}
