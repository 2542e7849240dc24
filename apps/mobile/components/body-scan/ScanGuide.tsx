import { formatQuantity, getLengthUnit, getMassUnit } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, spacing } from '../../theme.ts';
import { CAMERA_DISTANCE_LABELS } from '../camera/prompts.ts';
import {
  Button,
  DetailScreen,
  IconCaption,
  IconTile,
  ListCard,
  ListRow,
  NumberedSteps,
  Row,
} from '../ui/index.ts';
import { PoseExample } from './PoseExample.tsx';

export function ScanGuide({ onStart }: { onStart: () => void }): ReactNode {
  const { heightCm, weightKg, units } = useProfile();
  const height = formatQuantity(heightCm, getLengthUnit(units));
  const weight = formatQuantity(weightKg, getMassUnit(units));

  return (
    <DetailScreen
      title="New scan"
      footer={<Button label="Start self-timer" icon="timer-outline" onPress={onStart} />}
    >
      <Row gap={spacing.md}>
        <PoseExample view="front" style={styles.example} />
        <PoseExample view="side" style={styles.example} />
      </Row>
      <NumberedSteps
        color={colors.teal}
        steps={[
          {
            title: 'Wear close-fitting clothes',
            detail: 'Bare feet or flat shoes, and hair tied back.',
          },
          {
            title: 'Stand the phone upright at hip height',
            detail: 'Sound on, screen facing a plain wall.',
          },
          {
            title: `Step back ${CAMERA_DISTANCE_LABELS[units]}`,
            detail: 'A voice talks you through both photos.',
          },
        ]}
      />
      <ListCard>
        <ListRow
          leading={<IconTile name="scale" color={colors.teal} />}
          title={`${height} · ${weight}`}
          description="Still right? The scan uses both."
          onPress={() => router.navigate('/settings/body')}
        />
      </ListCard>
      <IconCaption
        icon="lock-closed-outline"
        text="Photos are measured on this phone, then deleted."
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  example: { flex: 1 },
});
