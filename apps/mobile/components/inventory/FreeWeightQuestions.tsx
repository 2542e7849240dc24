import { hasFullGym } from '@fettle/domain/exercises';
import { createDefaultInventory, createDumbbells } from '@fettle/domain/loads';
import type { Profile, WeightInventory } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { DumbbellsCard } from './DumbbellsCard.tsx';
import { KettlebellsCard } from './KettlebellsCard.tsx';

interface FreeWeightQuestionsProps {
  answers: Pick<Profile, 'equipment' | 'units' | 'inventory'>;
  onChange: (inventory: WeightInventory) => void;
}

/** Asks a member without a full gym which dumbbells and kettlebells they have. */
export function FreeWeightQuestions({ answers, onChange }: FreeWeightQuestionsProps): ReactNode {
  const { equipment, units } = answers;
  // Entered weights stay visible, because they also limit the loads of a full gym.
  if (hasFullGym(equipment) && !answers.inventory) return null;
  const inventory = answers.inventory ?? {
    ...createDefaultInventory(units),
    dumbbells: createDumbbells('list', units),
  };
  return (
    <>
      {equipment.includes('dumbbells') && (
        <DumbbellsCard inventory={inventory} onChange={onChange} />
      )}
      {equipment.includes('kettlebell') && (
        <KettlebellsCard inventory={inventory} onChange={onChange} />
      )}
    </>
  );
}
