import { listKeys } from '../common/index.ts';
import type { Medication, Profile } from './schema.ts';

type Fields = Record<string, unknown>;

/** The lists that merge by item, each with the function that identifies an item. */
const ITEM_ID_GETTERS: Partial<Record<keyof Profile, (item: never) => string>> = {
  allergies: String,
  dislikedExercises: String,
  dislikedFoods: String,
  injuredAreas: String,
  screeningFlags: String,
  medications: ({ rxcui, name }: Medication) => `${rxcui ?? ''}:${name.toLowerCase()}`,
};

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

/** Ignores the order of keys, which PostgreSQL does not preserve. */
function isEqualJson(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) return left === right;
  return Object.keys({ ...left, ...right }).every((key) => isEqualJson(left[key], right[key]));
}

/** Returns the fields that `current` defines and whose value differs in `previous`. */
export function pickChangedFields(
  previous: Partial<Profile>,
  current: Partial<Profile>,
): Partial<Profile> {
  const fieldNames = listKeys(current).filter(
    (name) => current[name] !== undefined && !isEqualJson(current[name], previous[name]),
  );
  return Object.fromEntries(fieldNames.map((name) => [name, current[name]]));
}

/**
 * Splits a field into the values that conflict independently, by edit key: `weightKg` for a whole
 * field, and `allergies/peanuts` for an item of a list that merges by item.
 */
function indexByEditKey(fields: Partial<Profile>, name: keyof Profile): Map<string, unknown> {
  const getItemId = ITEM_ID_GETTERS[name];
  if (!getItemId) return new Map([[name, fields[name]]]);
  const items = (fields[name] ?? []) as never[];
  return new Map(items.map((item) => [`${name}/${getItemId(item)}`, item]));
}

/** Returns every edit key of the fields in `current`, including the items that it removes. */
export function listEditKeys(
  previous: Partial<Profile>,
  current: Partial<Profile>,
): { editKey: string; isChanged: boolean }[] {
  return listKeys(current).flatMap((name) => {
    const previousValues = indexByEditKey(previous, name);
    const currentValues = indexByEditKey(current, name);
    const editKeys = new Set([...previousValues.keys(), ...currentValues.keys()]);
    return [...editKeys].map((editKey) => ({
      editKey,
      isChanged: !isEqualJson(previousValues.get(editKey), currentValues.get(editKey)),
    }));
  });
}

function mergeItems(
  target: Partial<Profile>,
  source: Partial<Profile>,
  name: keyof Profile,
  editKeys: readonly string[],
): unknown {
  const sourceItems = indexByEditKey(source, name);
  const items = indexByEditKey(target, name);
  for (const editKey of editKeys) {
    if (sourceItems.has(editKey)) items.set(editKey, sourceItems.get(editKey));
    else items.delete(editKey);
  }
  // Without a concurrent edit, the list keeps the order that the member gave it.
  const hasSameItems = isEqualJson(Object.fromEntries(items), Object.fromEntries(sourceItems));
  return hasSameItems ? source[name] : [...items.values()];
}

/** Returns `target` with the values that `source` has for `editKeys` and for its missing fields. */
export function applyProfileEdits(
  target: Partial<Profile>,
  source: Partial<Profile>,
  editKeys: readonly string[],
): Partial<Profile> {
  const fields: Fields = { ...target };
  for (const name of listKeys(source)) {
    if (target[name] === undefined) fields[name] = source[name];
    else if (name in ITEM_ID_GETTERS) fields[name] = mergeItems(target, source, name, editKeys);
    else if (editKeys.includes(name)) fields[name] = source[name];
  }
  return fields;
}
