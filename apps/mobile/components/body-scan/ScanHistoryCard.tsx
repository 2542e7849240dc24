import {
  type BodyScan,
  formatScanValue,
  getScanMetricUnit,
  SCAN_METRIC_LABELS,
} from '@fettle/domain/body-scan';
import { formatRelativeDate, listKeys, toLocalDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, ConfirmDialog, IconButton, Row, Text } from '../ui/index.ts';

export function ScanHistoryCard({ scan }: { scan: BodyScan }): ReactNode {
  const { store } = useUserSession();
  const { units } = useProfile();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const dateLabel = formatRelativeDate(toLocalDate(scan.at), useToday());

  return (
    <Card gap={0} style={styles.card}>
      <Row justify="space-between">
        <Text variant="label">{dateLabel}</Text>
        <IconButton
          icon="trash-outline"
          label={`Delete scan: ${dateLabel}`}
          color={colors.mutedText}
          onPress={() => setIsDeleteOpen(true)}
          style={styles.deleteButton}
        />
      </Row>
      <Row justify="space-between" style={styles.values}>
        {listKeys(SCAN_METRIC_LABELS).map((metric) => {
          const unit = getScanMetricUnit(metric, units);
          return (
            <Column key={metric} accessible>
              <Text variant="caption">{SCAN_METRIC_LABELS[metric]}</Text>
              <Text variant="label" isTabular>
                {formatScanValue(scan[metric], unit)}
                <Text variant="caption"> {unit.symbol}</Text>
              </Text>
            </Column>
          );
        })}
      </Row>
      {isDeleteOpen && (
        <ConfirmDialog
          title="Delete this scan?"
          message="Its measurements will be removed from your history and trends."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => store.deleteRecord('bodyScans', scan)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  deleteButton: { marginRight: -spacing.md },
  values: { flexWrap: 'wrap' },
});
