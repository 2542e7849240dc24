import type { ReactNode } from 'react';
import { spacing } from '../../../theme.ts';
import { Button, Column, Divider, IconCaption, Row, Text } from '../../ui/index.ts';

interface CameraOptionProps {
  /** Adds the separator that introduces typed entry. */
  hasAlternative: boolean;
  onOpen: () => void;
}

export function CameraOption({ hasAlternative, onOpen }: CameraOptionProps): ReactNode {
  const separator = (
    <Column flex={1}>
      <Divider />
    </Column>
  );
  return (
    <Column gap={10}>
      <Button label="Count with camera" icon="camera" onPress={onOpen} />
      <Column align="center">
        <IconCaption icon="lock-closed" text="Video never leaves your phone" />
      </Column>
      {hasAlternative && (
        <Row gap={spacing.md}>
          {separator}
          <Text variant="overline">Or type your count</Text>
          {separator}
        </Row>
      )}
    </Column>
  );
}
