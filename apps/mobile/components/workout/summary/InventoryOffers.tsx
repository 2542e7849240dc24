import type { Exercise } from '@fettle/domain/exercises';
import {
  type InventoryOffer,
  isAtHome,
  listInventoryOffers,
  type LoadContext,
} from '@fettle/domain/loads';
import type { ReactNode } from 'react';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { spacing } from '../../../theme.ts';
import { Button, Column, Text } from '../../ui/index.ts';

interface InventoryOffersProps {
  exercise: Exercise;
  context: LoadContext;
}

/** Offers to correct the member's weights after an easy workout under the target. */
export function InventoryOffers({ exercise, context }: InventoryOffersProps): ReactNode {
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const { setting: currentSetting, saveSetting } = useExerciseSetting(exercise);
  const offers = listInventoryOffers(exercise, context);
  if (offers.length === 0) return null;
  const fieldName = isAtHome(context) ? 'homeInventory' : 'inventory';

  function undoOffer({ setting }: InventoryOffer): Promise<void> {
    if (setting) return saveSetting(currentSetting);
    return store.updateProfile({ [fieldName]: context.member[fieldName] ?? null });
  }

  async function acceptOffer(offer: InventoryOffer): Promise<void> {
    if (offer.setting) await saveSetting(offer.setting);
    else await store.updateProfile({ [fieldName]: offer.inventory });
    showToast({
      message: 'Saved to your weights.',
      action: { label: 'Undo', onPress: () => undoOffer(offer) },
    });
  }

  return (
    <Column gap={spacing.sm}>
      <Text variant="smallLabel">Was the target a load you don’t have?</Text>
      {offers.map((offer) => (
        <Button
          key={offer.label}
          label={offer.label}
          variant="secondary"
          size="small"
          onPress={() => acceptOffer(offer)}
        />
      ))}
    </Column>
  );
}
