import { type Instant, listKeys, sortByKey } from '../common/index.ts';
import {
  applyProfileEdits,
  listEditKeys,
  pickChangedFields,
  type Profile,
  PROFILE_DEFAULTS,
  profileSchema,
} from '../profile/index.ts';
import type { EditTimes, ProfileChange } from './changes.ts';
import { capEditTime, EARLIEST_TIME, resetFutureTime } from './edit-times.ts';
import { restoreUnknownItems, toKnownProfile } from './known-profile.ts';
import { parseEdit } from './unknown-values.ts';
import { parseOrReject } from './validation.ts';

/** Bounds the times that remain of removed list items. The oldest are dropped. */
const MAX_ITEM_TIME_COUNT = 300;

export interface StoredProfile {
  fields: Profile;
  fieldUpdatedAt: EditTimes;
}

export interface ProfileEdit {
  /** The phone's profile, or `undefined` before onboarding. */
  stored: Profile | undefined;
  /** The profile that the member saw when the edit began. The default is the current one. */
  base?: Partial<Profile>;
  fields: Partial<Profile>;
  updatedAt: Instant;
}

function listChangedKeys(previous: Partial<Profile>, current: Partial<Profile>): string[] {
  return listEditKeys(previous, current)
    .filter(({ isChanged }) => isChanged)
    .map(({ editKey }) => editKey);
}

/** A default or a "no" is not an edit, so it yields to an answer in onboarding on another phone. */
function listOnboardingKeys(fields: Partial<Profile>): string[] {
  const answers = Object.entries(fields).filter(([, value]) => value !== null && value !== false);
  return listChangedKeys(PROFILE_DEFAULTS, Object.fromEntries(answers));
}

function isItemKey(editKey: string): boolean {
  return editKey.includes('/');
}

function getFieldName(editKey: string): string {
  return editKey.split('/')[0] ?? editKey;
}

function pickEditTimes(editTimes: EditTimes, fieldNames: readonly string[]): EditTimes {
  return Object.fromEntries(
    Object.entries(editTimes).filter(([editKey]) => fieldNames.includes(getFieldName(editKey))),
  );
}

/** Returns the time of each edit that `change` makes to `stored`. */
export function getEditTimes(change: ProfileChange, stored: Partial<Profile>): EditTimes {
  if (change.editTimes) return pickEditTimes(change.editTimes, listKeys(change.fields));
  return Object.fromEntries(
    listEditKeys(stored, change.fields).map(({ editKey }) => [editKey, change.updatedAt]),
  );
}

function isRequiredField(name: keyof Profile): boolean {
  return name in profileSchema.shape && !profileSchema.shape[name].safeParse(undefined).success;
}

/** Gives each optional field its own change, so that a server that lacks it rejects it alone. */
export function splitProfileChange(change: ProfileChange): ProfileChange[] {
  const fieldNames = listKeys(change.fields);
  const optionalGroups = fieldNames.filter((name) => !isRequiredField(name)).map((name) => [name]);
  return [fieldNames.filter(isRequiredField), ...optionalGroups]
    .filter((names) => names.length > 0)
    .map((names) => ({
      ...change,
      fields: Object.fromEntries(names.map((name) => [name, change.fields[name]])),
      editTimes: change.editTimes && pickEditTimes(change.editTimes, names),
    }));
}

/** Returns the changes for what the member edited. Throws `InvalidChangeError`. */
export function buildProfileChanges({
  stored,
  base = stored && toKnownProfile(stored),
  fields,
  updatedAt,
}: ProfileEdit): ProfileChange[] {
  const storedFields = stored ?? {};
  const editedFields = pickChangedFields(base ?? {}, fields);
  const input = applyProfileEdits(
    storedFields,
    stored ? restoreUnknownItems(editedFields, stored) : editedFields,
    listChangedKeys(base ?? {}, editedFields),
  );
  const changedFields = pickChangedFields(storedFields, parseEdit(profileSchema, input, stored));
  const editKeys = stored
    ? listChangedKeys(stored, changedFields)
    : listOnboardingKeys(changedFields);
  const editTimes = Object.fromEntries(editKeys.map((editKey) => [editKey, updatedAt]));
  return splitProfileChange({ type: 'profile', fields: changedFields, updatedAt, editTimes });
}

function dropOldestItemTimes(editTimes: ReadonlyMap<string, Instant>): EditTimes {
  const entries = sortByKey([...editTimes], ([, time]) => time);
  return Object.fromEntries([
    ...entries.filter(([editKey]) => !isItemKey(editKey)),
    ...entries.filter(([editKey]) => isItemKey(editKey)).slice(-MAX_ITEM_TIME_COUNT),
  ]);
}

/** Resolves each field and list item to its later edit. Throws `InvalidChangeError`. */
export function mergeProfileChange(
  stored: StoredProfile | null,
  change: ProfileChange,
  currentTime: Instant,
): StoredProfile {
  const storedFields = stored?.fields ?? {};
  const editTimes = new Map<string, Instant>();
  for (const [editKey, time] of Object.entries(stored?.fieldUpdatedAt ?? {})) {
    editTimes.set(editKey, resetFutureTime(time, currentTime));
  }

  const acceptedKeys: string[] = [];
  for (const [editKey, time] of Object.entries(getEditTimes(change, storedFields))) {
    // A list that release 1.0 stored has one time for all its items.
    const listTime = change.editTimes ? undefined : editTimes.get(getFieldName(editKey));
    if (time < (editTimes.get(editKey) ?? listTime ?? '')) continue;
    editTimes.set(editKey, capEditTime(time, currentTime));
    acceptedKeys.push(editKey);
  }
  const fields = applyProfileEdits(storedFields, change.fields, acceptedKeys);
  return {
    fields: parseOrReject(profileSchema, fields),
    fieldUpdatedAt: dropOldestItemTimes(editTimes),
  };
}

/** Returns the change that delivers `profile` in a pull. */
export function toProfileChange({ fields, fieldUpdatedAt }: StoredProfile): ProfileChange {
  const updatedAt = Object.values(fieldUpdatedAt).sort().at(-1) ?? EARLIEST_TIME;
  return { type: 'profile', fields, updatedAt, editTimes: fieldUpdatedAt };
}
