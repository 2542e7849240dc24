import { addCalendarDays, type LocalDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { radii } from '../../theme.ts';
import { Button, Card, FieldFrame, IconButton, Row, Sheet, Text, Touchable } from '../ui/index.ts';
import { formatDiaryDate } from './display.ts';

interface DateStepperProps {
  date: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

function DateSheet({
  date,
  maxDate,
  onChange,
  onClose,
}: DateStepperProps & { onClose: () => void }): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(date);

  function selectDate(selectedDate: LocalDate): void {
    onClose();
    onChange(selectedDate);
  }

  const footer = (
    <Row>
      <Button label="Today" variant="secondary" flex={1} onPress={() => selectDate(today)} />
      <Button label="Use this day" flex={2} onPress={() => selectDate(pickedDate)} />
    </Row>
  );
  return (
    <Sheet title="Choose a day" onClose={onClose} footer={footer}>
      <DatePicker
        label="Date"
        value={pickedDate}
        initialDate={date}
        maxDate={maxDate}
        onChange={setPickedDate}
      />
    </Sheet>
  );
}

/** Steps by one day. The date itself opens a picker. */
export function DateStepper(props: DateStepperProps): ReactNode {
  const { date, maxDate, onChange } = props;
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        isRepeatable
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Touchable
        accessibilityHint="Choose a day"
        onPress={() => setIsSheetOpen(true)}
        style={styles.date}
      >
        <Text variant="label" align="center">
          {formatDiaryDate(date, today)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        isRepeatable
        isDisabled={date >= maxDate}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isSheetOpen && <DateSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

/** A labelled `DateStepper` for today or a past day. */
export function DayField({
  label = 'Day',
  ...props
}: Omit<DateStepperProps, 'maxDate'> & { label?: string }): ReactNode {
  const today = useToday();
  return (
    <FieldFrame label={label}>
      <Card style={styles.field}>
        <DateStepper {...props} maxDate={today} />
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { padding: 0, borderRadius: radii.md },
  date: { flex: 1 },
});
