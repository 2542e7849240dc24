import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import {
  buildFoodExport,
  buildJsonExport,
  buildResultsExport,
  buildSetsExport,
} from '../../storage/data-export.ts';
import { colors } from '../../theme.ts';
import { DetailScreen, IconTile, ListCard, ListRow, SectionHeader, Text } from '../ui/index.ts';

const CSV_EXPORTS = [
  { title: 'Logged sets', icon: 'barbell', color: colors.orange, buildFile: buildSetsExport },
  { title: 'Test results', icon: 'speedometer', color: colors.pink, buildFile: buildResultsExport },
  { title: 'Food log', icon: 'restaurant', color: colors.lime, buildFile: buildFoodExport },
] as const;

export function ExportScreen(): ReactNode {
  const userSession = useUserSession();
  const { clock, sharing } = useServices();
  const { showToast } = useToasts();

  async function shareJsonExport(): Promise<void> {
    const social = await userSession.api.sendRequest('GET', '/social/export').catch(() => null);
    await sharing.shareFile(
      await buildJsonExport(userSession, social, clock.getCurrentTime().toISOString()),
    );
    if (social === null) {
      showToast({
        message: 'Groups and duels were left out. Go online to include them.',
        isError: true,
      });
    }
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
            onPress={async () => sharing.shareFile(await buildFile(userSession.store))}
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
