import type { TestEntryContext, TestInput } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { NumberField, SegmentedField } from '../../form/fields.tsx';
import { BodyWeightField } from '../../weight/BodyWeightField.tsx';

interface EntryFieldProps {
  input: TestInput;
  context: TestEntryContext;
}

/** One cell of a wrapping row. Three numbers share a line, and otherwise numbers go in pairs. */
export function EntryField({
  input,
  context: { test, protocol, unitSystem },
}: EntryFieldProps): ReactNode {
  const { store } = useUserSession();
  const profile = useProfile();
  if (input.key === 'weightKg' && profile.weighsInStones) {
    return (
      <View style={styles.fullWidth}>
        <BodyWeightField
          units={unitSystem}
          weighsInStones
          onChangeWeighsInStones={(weighsInStones) => store.updateProfile({ weighsInStones })}
        />
      </View>
    );
  }
  if (input.type === 'sign') {
    return (
      <View style={styles.fullWidth}>
        <SegmentedField label={input.label} options={input.options} isLabelHidden />
      </View>
    );
  }
  return (
    <View style={protocol.inputs.length === 3 ? styles.thirdWidth : styles.halfWidth}>
      <NumberField
        label={input.label}
        isLabelHidden={test.camera !== null}
        range={input.range}
        unit={input.displayUnits[unitSystem]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { flexBasis: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  thirdWidth: { flexBasis: '30%', flexGrow: 1 },
});
