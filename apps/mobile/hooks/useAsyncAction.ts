import { useRef, useState } from 'react';
import { useToasts } from '../providers/toast-context.ts';

interface AsyncAction<Parameters extends unknown[]> {
  runAction: (...parameters: Parameters) => void;
  isPending: boolean;
}

/** Ignores calls while the promise from `action` is pending, and shows a rejection as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const { showError } = useToasts();
  const [isPending, setIsPending] = useState(false);
  // State is updated on the next render, which can be after a second tap.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...parameters: Parameters): void {
    if (isPendingRef.current) return;
    const result = action(...parameters);
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.catch(showError).finally(() => updatePending(false));
  }

  return { runAction, isPending };
}
