import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the latest result of `readValue`, or `undefined` before the first. */
export function usePolledValue<Value>(readValue: () => Value | Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  const refreshValue = useEffectEvent(async () => setValue(await readValue()));
  useEffect(() => {
    const intervalId = setInterval(() => void refreshValue(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return value;
}
