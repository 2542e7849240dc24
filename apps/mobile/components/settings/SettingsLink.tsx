import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type IconName, IconTile, ListRow } from '../ui/index.ts';

interface SettingsLinkProps {
  path: string;
  icon: IconName;
  color: string;
  title: string;
  description?: string;
}

export function SettingsLink({ path, icon, color, ...texts }: SettingsLinkProps): ReactNode {
  return (
    <ListRow
      {...texts}
      leading={<IconTile name={icon} color={color} />}
      onPress={() => router.navigate(path)}
    />
  );
}
