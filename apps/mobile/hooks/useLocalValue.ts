import { useCallback, useSyncExternalStore } from 'react';
import { useUserSession } from '../providers/auth-context.ts';
import type { LocalValue } from '../storage/local-value-store.ts';

/** Like `useState`, for a value that is persisted on this phone and never synced. */
export function useLocalValue<Value>(
  declaration: LocalValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { localValues } = useUserSession();
  const value = useSyncExternalStore(localValues.subscribe, () =>
    localValues.getValue(declaration),
  );
  const setValue = useCallback(
    (nextValue: Value) => localValues.setValue(declaration, nextValue),
    [localValues, declaration],
  );
  return [value, setValue];
}
