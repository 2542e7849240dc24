import { isMinimalFullGym } from '@fettle/domain/exercises';
import { EQUIPMENT } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { Button, ListCard, ListRow } from '../ui/index.ts';

/** Offers the rest of the equipment to a member who chose a full gym before it had machines. */
export function MachineOffer(): ReactNode {
  const { store } = useUserSession();
  const { equipment } = useProfile();
  if (!isMinimalFullGym(equipment)) return null;
  return (
    <ListCard>
      <ListRow
        title="Machines at your gym?"
        description="Add the leg press, Smith machine, bike and more to your equipment."
        trailing={
          <Button
            label="Add"
            aria-label="Add machines"
            variant="secondary"
            size="small"
            onPress={() => store.updateProfile({ equipment: EQUIPMENT })}
          />
        }
      />
    </ListCard>
  );
}
