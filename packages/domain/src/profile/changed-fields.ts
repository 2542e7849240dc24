import { listKeys } from '../common/index.ts';
import type { Profile } from './schema.ts';

/** Returns the fields of `current` whose value differs in `previous`. */
export function pickChangedFields(previous: Partial<Profile>, current: Profile): Partial<Profile> {
  const fieldNames = listKeys(current).filter(
    (name) => JSON.stringify(current[name]) !== JSON.stringify(previous[name]),
  );
  return Object.fromEntries(fieldNames.map((name) => [name, current[name]]));
}
