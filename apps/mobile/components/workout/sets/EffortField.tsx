import type { Exercise } from '@fettle/domain/exercises';
import type { ReactNode } from 'react';
import { useFieldContext } from '../../form/index.ts';
import { EffortPicker } from './EffortPicker.tsx';

export function EffortField({ measure }: Pick<Exercise, 'measure'>): ReactNode {
  const field = useFieldContext<number | null>();
  return <EffortPicker measure={measure} value={field.state.value} onChange={field.handleChange} />;
}
