import type { LocalDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { FieldFrame } from '../ui/index.ts';
import { useFieldContext } from './contexts.ts';

/** Selects today or an earlier day. */
export function DayField(): ReactNode {
  const { DatePicker } = useServices();
  const field = useFieldContext<LocalDate>();
  const today = useToday();
  return (
    <FieldFrame label="Day">
      <DatePicker
        label="Day"
        value={field.state.value}
        initialDate={today}
        maxDate={today}
        onChange={field.handleChange}
      />
    </FieldFrame>
  );
}
