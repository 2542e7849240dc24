import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { type IconName, IconTile } from '../../ui/index.ts';

const ICONS_BY_KEYWORD: { pattern: RegExp; icon: IconName; color: string }[] = [
  { pattern: /\b(run|jog|walk|hik|trail)/i, icon: 'walk', color: colors.lime },
  { pattern: /\b(cycl|bik|ride|spin)/i, icon: 'bicycle', color: colors.blue },
  { pattern: /\b(gym|studio|centre|fitness)/i, icon: 'business', color: colors.orange },
];

/** An icon chosen from a keyword in the group's `name`. */
export function GroupIcon({ name, size }: { name: string; size?: number }): ReactNode {
  const match = ICONS_BY_KEYWORD.find(({ pattern }) => pattern.test(name));
  return (
    <IconTile name={match?.icon ?? 'people'} color={match?.color ?? colors.violet} size={size} />
  );
}
