import { formatDate } from '@fettle/domain/common';
import { formatSessionTotals, type LoggedWorkout } from '@fettle/domain/workout';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { SessionLines } from '../SessionLines.tsx';
import { ShareCardSheet } from '../../share/ShareCardSheet.tsx';
import { IconButton, PageTitle } from '../../ui/index.ts';

interface ShareWorkoutButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'shape' | 'size'
> {
  workout: LoggedWorkout;
}

export function ShareWorkoutButton({
  workout,
  ...buttonProps
}: ShareWorkoutButtonProps): ReactNode {
  const { units } = useProfile();
  const catalog = useCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const { session, setLogs } = workout;
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="share-outline"
        label="Share workout"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareCardSheet title="Share workout" onClose={() => setIsOpen(false)}>
          <PageTitle
            overline={formatDate(session.date, 'd MMMM yyyy')}
            title={session.name}
            description={formatSessionTotals(session, setLogs, units, catalog)}
          />
          <SessionLines session={session} setLogs={setLogs} />
        </ShareCardSheet>
      )}
    </>
  );
}
