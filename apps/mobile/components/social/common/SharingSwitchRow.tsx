import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline.ts';
import { SwitchRow } from '../../ui/index.ts';
import type { SwitchRowProps } from '../../ui/List.tsx';

/** A switch for a value on the server. It shows the requested value while `onChange` is pending. */
export function SharingSwitchRow({
  value,
  onChange,
  ...props
}: Omit<SwitchRowProps, 'isDisabled'>): ReactNode {
  const isOnline = useIsOnline();
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  async function requestChange(nextValue: boolean): Promise<void> {
    setRequestedValue(nextValue);
    try {
      await onChange(nextValue);
    } finally {
      setRequestedValue(null);
    }
  }

  return (
    <SwitchRow
      {...props}
      value={requestedValue ?? value}
      onChange={requestChange}
      isDisabled={!isOnline}
    />
  );
}
