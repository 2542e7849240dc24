import type { LocalDate } from '@fettle/domain/common';
import { type Activity, ACTIVITY_LABELS } from '@fettle/domain/planning';
import { formatSessionDate } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { domainStyles } from '../../theme.ts';
import { ActivitySheet } from '../plan/ActivitySheet.tsx';
import { IconTile, ListCard, ListRow } from '../ui/index.ts';

interface ActivityCardProps {
  activity: Activity;
  today: LocalDate;
}

export function ActivityCard({ activity, today }: ActivityCardProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={activity.date === today ? 'Today' : formatSessionDate(activity.date, today)}
          description={`${ACTIVITY_LABELS[activity.type]} · ${activity.durationMin} min`}
          leading={<IconTile name={domainStyles.cardio.icon} color={domainStyles.cardio.color} />}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && <ActivitySheet activity={activity} onClose={() => setIsEditing(false)} />}
    </>
  );
}
