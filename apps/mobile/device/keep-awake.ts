import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  // With a tag for each caller, one screen cannot release the lock of another.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => void activation.then(() => deactivateKeepAwake(tag));
}
