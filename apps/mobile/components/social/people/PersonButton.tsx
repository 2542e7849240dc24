import { type ReactNode, useState } from 'react';
import { colors } from '../../../theme.ts';
import { IconButton } from '../../ui/index.ts';
import { PersonSheet, type PersonSheetProps } from './PersonSheet.tsx';

/** Opens a `PersonSheet`. */
export function PersonButton(props: Omit<PersonSheetProps, 'onClose'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${props.person.displayName}`}
        color={colors.mutedText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PersonSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
