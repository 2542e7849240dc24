import type { UnplannedDay } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../theme.ts';
import { Card, HexagonBadge, type IconName, PageTitle } from '../ui/index.ts';
import { SessionResult } from './SessionResult.tsx';

interface StatusContent {
  title: string;
  description?: string;
  icon: IconName;
  color: string;
}

const STATUS_CONTENTS: Record<UnplannedDay['status'], StatusContent> = {
  rest: {
    title: 'Rest day',
    description: 'No workout planned.',
    icon: 'moon',
    color: colors.green,
  },
  done: { title: 'Workout done', icon: 'checkmark', color: colors.green },
  skipped: {
    title: 'Skipped',
    description: 'A missed workout moves to your next session.',
    icon: 'arrow-forward',
    color: colors.amber,
  },
  inProgress: {
    title: 'Not finished',
    description: 'Tap Today to resume or finish it.',
    icon: 'play',
    color: colors.action,
  },
};

interface DayStatusCardProps {
  overline: string;
  day: UnplannedDay;
  children?: ReactNode;
}

/** The card of a day that offers no planned workout. */
export function DayStatusCard({ overline, day, children }: DayStatusCardProps): ReactNode {
  const { icon, color, ...text } = STATUS_CONTENTS[day.status];
  return (
    <Card gap={spacing.lg}>
      <PageTitle
        {...text}
        overline={overline}
        trailing={<HexagonBadge icon={icon} color={color} />}
      />
      {day.finishedSessions.map((session) => (
        <SessionResult key={session.id} session={session} />
      ))}
      {children}
    </Card>
  );
}
