import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { colors } from '../../theme.ts';
import { DetailScreen, IconTile, ListCard, ListRow, SectionHeader, Text } from '../ui/index.ts';
import {
  buildFoodExport,
  buildJsonExport,
  buildResultsExport,
  buildSetsExport,
} from './export-files.ts';

const CSV_EXPORTS = [
  { title: 'Logged sets', icon: 'barbell', color: colors.orange, buildFile: buildSetsExport },
  { title: 'Test results', icon: 'speedometer', color: colors.pink, buildFile: buildResultsExport },
  { title: 'Food log', icon: 'restaurant', color: colors.lime, buildFile: buildFoodExport },
] as const;

const NOT_CURRENT_MESSAGE =
  'Changes from your other phones may be missing. Go online to include them.';
const NO_SOCIAL_MESSAGE =
  'Groups and duels were left out, with any changes from other phones. Go online to include them.';

export function ExportScreen(): ReactNode {
  const userSession = useUserSession();
  const { clock, sharing } = useServices();
  const { showToast } = useToasts();

  /** Resolves to whether the phone has everything that the account holds. */
  async function refreshRecords(): Promise<boolean> {
    await userSession.syncStore.loadAllPartitions();
    return userSession.syncClient.runSync();
  }

  async function shareJsonExport(): Promise<void> {
    const [isCurrent, social] = await Promise.all([
      refreshRecords(),
      userSession.api.sendRequest('GET', '/social/export').catch(() => null),
    ]);
    await sharing.shareFile(
      await buildJsonExport(userSession, social, clock.getCurrentTime().toISOString()),
    );
    if (social === null) showToast({ message: NO_SOCIAL_MESSAGE, isError: true });
    else if (!isCurrent) showToast({ message: NOT_CURRENT_MESSAGE, isError: true });
  }

  async function shareCsvExport(
    buildFile: (typeof CSV_EXPORTS)[number]['buildFile'],
  ): Promise<void> {
    const isCurrent = await refreshRecords();
    await sharing.shareFile(await buildFile(userSession.store));
    if (!isCurrent) showToast({ message: NOT_CURRENT_MESSAGE, isError: true });
  }

  return (
    <DetailScreen title="Export your data">
      <ListCard>
        <ListRow
          title="Everything"
          description="All your records, as JSON"
          leading={<IconTile name="archive" color={colors.blue} />}
          onPress={shareJsonExport}
        />
      </ListCard>
      <SectionHeader title="For spreadsheets" hint="CSV" />
      <ListCard>
        {CSV_EXPORTS.map(({ title, icon, color, buildFile }) => (
          <ListRow
            key={title}
            title={title}
            leading={<IconTile name={icon} color={color} />}
            onPress={() => shareCsvExport(buildFile)}
          />
        ))}
      </ListCard>
      <Text variant="caption">
        Exports use metric units. Values from your health store never leave this phone, so they
        aren’t included.
      </Text>
    </DetailScreen>
  );
}
