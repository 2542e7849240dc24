import { formatDate, type LocalDate } from '@fettle/domain/common';
import type { DayStatus, ScheduledDay } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme.ts';
import { Icon, type IconName, Row, Text, Touchable } from '../ui/index.ts';

const MAX_FONT_SCALE = 1.2;

const STATUS_APPEARANCES: Record<DayStatus, { label: string; icon: IconName; color: string }> = {
  planned: { label: 'workout planned', icon: 'barbell', color: colors.orange },
  inProgress: { label: 'in progress', icon: 'play-circle', color: colors.action },
  done: { label: 'done', icon: 'checkmark-circle', color: colors.green },
  skipped: { label: 'skipped', icon: 'remove-circle-outline', color: colors.amber },
  rest: { label: 'rest day', icon: 'moon', color: colors.mutedText },
};

interface DayButtonProps {
  day: ScheduledDay;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, isToday, isSelected, onPress }: DayButtonProps): ReactNode {
  const { label, icon, color } = STATUS_APPEARANCES[day.status];
  const isRest = day.status === 'rest';
  const selectedColor = isSelected ? colors.inverseText : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today' : formatDate(day.date, 'EEEE d')}, ${label}`}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.day, isRest && styles.restDay, isSelected && styles.selectedDay]}
    >
      <Text
        variant={isToday ? 'smallLabel' : 'caption'}
        color={selectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.weekday}
      >
        {isToday ? 'Today' : formatDate(day.date, 'EEE')}
      </Text>
      <Text
        variant="heading"
        color={selectedColor ?? (isRest ? colors.mutedText : colors.text)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(day.date, 'd')}
      </Text>
      <Icon name={icon} size={isRest ? 15 : 18} color={selectedColor ?? color} />
    </Touchable>
  );
}

interface WeekStripProps {
  days: readonly ScheduledDay[];
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ days, today, selectedDate, onSelect }: WeekStripProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="This week" gap={5} align="stretch">
      {days.map((day) => (
        <DayButton
          key={day.date}
          day={day}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  restDay: { borderColor: colors.fill, backgroundColor: colors.page },
  selectedDay: { borderColor: colors.text, backgroundColor: colors.text },
  weekday: { fontSize: 11, lineHeight: 15 },
});
