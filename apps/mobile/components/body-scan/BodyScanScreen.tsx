import { isBodyScanAllowed, sortScans } from '@fettle/domain/body-scan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { spacing } from '../../theme.ts';
import { Button, DetailScreen, Notice } from '../ui/index.ts';
import { ScanHistoryCard } from './ScanHistoryCard.tsx';
import { ScanSummary } from './ScanSummary.tsx';

export function BodyScanScreen(): ReactNode {
  const scans = sortScans(useRecords('bodyScans'));
  const footer = isBodyScanAllowed(useProfile()) ? (
    <Button label="New scan" icon="scan" onPress={() => router.navigate('/body-scan/new')} />
  ) : (
    <Notice
      title="Scans are paused during pregnancy"
      message="The estimates aren’t made for a pregnant body, so they would mislead you."
    />
  );

  return (
    <DetailScreen title="Body scan" isScrollable={false} footer={footer}>
      <FlatList
        data={[...scans].reverse()}
        renderItem={({ item }) => <ScanHistoryCard scan={item} />}
        ListHeaderComponent={<ScanSummary scans={scans} />}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
