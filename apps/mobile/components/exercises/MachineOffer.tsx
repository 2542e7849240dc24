import { isMinimalFullGym } from '@fettle/domain/exercises';
import { EQUIPMENT } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../hooks/useLocalValue.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { colors } from '../../theme.ts';
import { Button, IconButton, ListCard, ListRow, Row } from '../ui/index.ts';

const IS_DISMISSED: LocalValue<boolean> = { key: 'machine-offer-dismissed', defaultValue: false };

/** Offers the rest of the equipment to a member who chose a full gym before it had machines. */
export function MachineOffer(): ReactNode {
  const { store } = useUserSession();
  const { equipment } = useProfile();
  const [isDismissed, setIsDismissed] = useLocalValue(IS_DISMISSED);
  if (isDismissed || !isMinimalFullGym(equipment)) return null;
  return (
    <ListCard>
      <ListRow
        title="Machines at your gym?"
        description="Leg press, Smith machine, bike and more."
        trailing={
          <Row gap={0}>
            <Button
              label="Add"
              aria-label="Add machines"
              variant="secondary"
              size="small"
              onPress={() => store.updateProfile({ equipment: EQUIPMENT })}
            />
            <IconButton
              icon="close"
              label="No machines"
              color={colors.mutedText}
              onPress={() => setIsDismissed(true)}
            />
          </Row>
        }
      />
    </ListCard>
  );
}
