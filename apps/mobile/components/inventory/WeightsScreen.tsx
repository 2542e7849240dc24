import { createDefaultInventory, findInventory } from '@fettle/domain/loads';
import type { Profile } from '@fettle/domain/profile';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { colors } from '../../theme.ts';
import { useUnsavedChangesGuard } from '../form/index.ts';
import {
  buildOptions,
  Button,
  DetailScreen,
  navigateBack,
  SegmentedControl,
  Text,
} from '../ui/index.ts';
import { InventoryEditor } from './InventoryEditor.tsx';

type Inventories = Pick<Profile, 'inventory' | 'homeInventory'>;

const LOCATION_OPTIONS = buildOptions({ inventory: 'Usual place', homeInventory: 'Home' });

export function WeightsScreen(): ReactNode {
  const profile = useProfile();
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const [fieldName, setFieldName] = useState<keyof Inventories>('inventory');
  const [edits, setEdits] = useState<Inventories>({});
  const hasChanges = Object.keys(edits).length > 0;
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(hasChanges);
  const inventory =
    findInventory({ ...profile, ...edits }, fieldName === 'homeInventory') ??
    createDefaultInventory(profile.units);

  async function saveEdits(): Promise<void> {
    await store.updateProfile(edits);
    showToast({ message: 'Saved.' });
    leaveScreen(navigateBack);
  }

  return (
    <DetailScreen
      title="Your weights"
      footer={<Button label="Save" isDisabled={!hasChanges} onPress={saveEdits} />}
    >
      <SegmentedControl
        label="Location"
        options={LOCATION_OPTIONS}
        value={fieldName}
        onChange={setFieldName}
      />
      <Text color={colors.mutedText}>Fettle suggests only loads that you have.</Text>
      <InventoryEditor
        key={fieldName}
        inventory={inventory}
        onChange={(edited) => setEdits({ ...edits, [fieldName]: edited })}
      />
      {discardDialog}
    </DetailScreen>
  );
}
