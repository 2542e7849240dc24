import { listKeys } from '../common/index.ts';
import { type Profile, PROFILE_DEFAULTS, profileSchema } from '../profile/index.ts';
import { getValueAtPath } from './unknown-values.ts';

const FALLBACK_VALUES: Record<string, unknown> = {
  ...PROFILE_DEFAULTS,
  sex: 'unspecified',
  goalPath: 'general',
} satisfies Partial<Profile>;

/**
 * Returns `stored` as this release can display it. An enum value of a newer release is left out of
 * a list, and is replaced by a default anywhere else, as is a field that has an unknown variant.
 */
export function toKnownProfile(stored: Profile): Profile {
  const issues = profileSchema.safeParse(stored).error?.issues ?? [];
  if (issues.length === 0) return stored;

  const profile: Profile = JSON.parse(JSON.stringify(stored));
  const enumIssues = issues.filter((issue) => issue.code === 'invalid_value');
  // In reverse, so that removing an item does not move the index of the next issue.
  for (const { path, values } of enumIssues.reverse()) {
    const parent = getValueAtPath(profile, path.slice(0, -1)) as Record<string, unknown>;
    const key = String(path.at(-1));
    if (Array.isArray(parent)) parent.splice(Number(key), 1);
    else parent[key] = FALLBACK_VALUES[path.join('.')] ?? values[0];
  }
  for (const { code, path } of issues) {
    const name = String(path[0]);
    if (code === 'invalid_union') Object.assign(profile, { [name]: FALLBACK_VALUES[name] ?? null });
  }
  return profile;
}

/** Adds to the lists in `edited` the enum values that `toKnownProfile` leaves out of `stored`. */
export function restoreUnknownItems(edited: Partial<Profile>, stored: Profile): Partial<Profile> {
  const knownProfile = toKnownProfile(stored);
  const fields: Record<string, unknown> = { ...edited };
  for (const name of listKeys(edited)) {
    const [editedItems, storedItems]: unknown[] = [edited[name], stored[name]];
    if (!Array.isArray(editedItems) || !Array.isArray(storedItems)) continue;
    const knownItems = knownProfile[name] as unknown[];
    const unknownItems = storedItems.filter(
      (item) => typeof item === 'string' && !knownItems.includes(item),
    );
    fields[name] = [...editedItems, ...unknownItems];
  }
  return fields;
}
