import { MAX_NOTE_LENGTH, noteInputSchema } from '@fettle/domain/training-records';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme.ts';
import { useAppForm } from '../form/index.ts';
import { Icon, Row, Text, Touchable } from '../ui/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';

interface NoteEditorProps {
  title: string;
  /** The text of the row while there is no note. */
  emptyLabel: string;
  placeholder: string;
  note: string | null | undefined;
  /** Truncates the note in the row. The sheet shows all of it. */
  maxLineCount?: number;
  /** Receives `null` for a blank note. */
  onSave: (note: string | null) => Promise<void>;
}

function NoteSheet({
  title,
  placeholder,
  note,
  onSave,
  onClose,
}: NoteEditorProps & { onClose: () => void }): ReactNode {
  const form = useAppForm({
    defaultValues: { note: note ?? '' },
    async onSubmit({ value }) {
      await onSave(noteInputSchema.parse(value.note));
      onClose();
    },
  });
  return (
    <SubmitSheet title={title} form={form} onClose={onClose}>
      <form.AppField name="note" validators={{ onChange: noteInputSchema }}>
        {(field) => (
          <field.TextField
            label="Note"
            placeholder={placeholder}
            hint={note ? 'Clear the text to remove the note.' : undefined}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            style={styles.input}
          />
        )}
      </form.AppField>
    </SubmitSheet>
  );
}

/** A row with the note, which a tap opens for editing. */
export function NoteEditor(props: NoteEditorProps): ReactNode {
  const { note, emptyLabel, maxLineCount } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={note ? `Edit note: ${note}` : emptyLabel}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Row>
          <Icon
            name={note ? 'document-text' : 'create-outline'}
            size={18}
            color={note ? colors.blue : colors.mutedText}
          />
          <Text numberOfLines={maxLineCount} color={note ? colors.text : colors.mutedText}>
            {note ?? emptyLabel}
          </Text>
        </Row>
      </Touchable>
      {isOpen && <NoteSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  input: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
