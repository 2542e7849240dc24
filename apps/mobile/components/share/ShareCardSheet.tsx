import { type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../providers/services-context.ts';
import { colors, radii, spacing } from '../../theme.ts';
import { Button, Card, Column, Divider, Logo, Row, Sheet, Text } from '../ui/index.ts';

interface ShareCardSheetProps {
  /** The title of this sheet and of the system's share sheet. */
  title: string;
  onClose: () => void;
  /** The content of the card, below the logo. */
  children: ReactNode;
}

/** Previews a branded card and shares it as an image. Open while it is mounted. */
export function ShareCardSheet({ title, onClose, children }: ShareCardSheetProps): ReactNode {
  const { sharing } = useServices();
  const imageRef = useRef<ComponentRef<typeof View>>(null);

  async function shareImage(): Promise<void> {
    if (imageRef.current) await sharing.shareView(imageRef.current, title);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Share" icon="share-outline" onPress={shareImage} />}
    >
      <Column justify="center" style={styles.preview}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <Card gap={spacing.lg} style={styles.card}>
            <Row>
              <Logo size={28} />
              <Text variant="headline">Fettle</Text>
            </Row>
            {children}
            <Divider />
            <Text variant="caption" align="center">
              Know your fitness. Train to match.
            </Text>
          </Card>
        </View>
        <Text variant="caption" align="center">
          Only this picture is shared.
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1 },
  // The opaque margin is part of the image: some apps show transparent corners as white.
  image: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
  card: { padding: spacing.gutter, borderRadius: radii.xl },
});
