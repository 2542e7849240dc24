import { listKeys, type NumberRange, type UnitSystem } from '@fettle/domain/common';
import { getLoadUnit } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { buildNumberValidators, useAppForm } from '../form/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';

interface LoadField {
  label: string;
  hint?: string;
  range: NumberRange;
  valueKg: number | null;
}

interface LoadsSheetProps<Name extends string> {
  title: string;
  units: UnitSystem;
  fields: Record<Name, LoadField>;
  onSubmit: (loadKgs: Record<Name, number>) => void;
  onClose: () => void;
}

/** A form of required loads. */
export function LoadsSheet<Name extends string>({
  title,
  units,
  fields,
  onSubmit,
  onClose,
}: LoadsSheetProps<Name>): ReactNode {
  const unit = getLoadUnit(units);
  const names = listKeys(fields);
  const form = useAppForm({
    defaultValues: Object.fromEntries<number | null>(
      names.map((name) => [name, fields[name].valueKg]),
    ),
    canSubmitWhenInvalid: true,
    onSubmit({ value }) {
      onSubmit(value as Record<Name, number>);
      onClose();
    },
  });
  return (
    <SubmitSheet title={title} submitLabel="Done" form={form} onClose={onClose}>
      {Object.entries<LoadField>(fields).map(([name, { label, hint, range }]) => (
        <form.AppField key={name} name={name} validators={buildNumberValidators(range, unit)}>
          {(field) => <field.NumberField label={label} hint={hint} range={range} unit={unit} />}
        </form.AppField>
      ))}
    </SubmitSheet>
  );
}
