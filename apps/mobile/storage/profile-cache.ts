import type { Instant } from '@fettle/domain/common';
import { applyProfileEdits, type Profile, profileSchema } from '@fettle/domain/profile';
import {
  type EditTimes,
  getEditTimes,
  type ProfileChange,
  toKnownProfile,
} from '@fettle/domain/sync';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { UserStorage } from './user-storage.ts';

export const PROFILE_KEY = 'profile';

export interface LocalProfile {
  fields: Profile;
  updatedAt: Instant;
  editTimes?: EditTimes;
}

function isLocalProfile(value: Partial<LocalProfile> | null): boolean {
  return typeof value?.fields?.displayName === 'string' && typeof value.updatedAt === 'string';
}

/** The server's last profile with the phone's later edits. */
export class ProfileCache {
  /** Includes the fields and values of a newer release. */
  stored: LocalProfile | undefined;
  /** What screens read. It keeps its identity until one of its values changes. */
  known: Profile | undefined;

  private readonly storage: UserStorage;
  private isDirty = false;

  constructor(storage: UserStorage) {
    this.storage = storage;
  }

  async loadProfile(onUnreadable: () => Promise<void>): Promise<void> {
    this.stored = await this.storage.readValue<LocalProfile>(PROFILE_KEY, {
      isValid: isLocalProfile,
      onUnreadable,
    });
    this.known = this.stored && toKnownProfile(this.stored.fields);
  }

  /** Without a stored profile, only the whole one from onboarding is applied. */
  applyEdit(change: ProfileChange): void {
    if (!this.stored && !profileSchema.safeParse(change.fields).success) return;
    const { fields = {}, updatedAt = '', editTimes } = this.stored ?? {};
    const newEditTimes = getEditTimes(change, fields);
    this.setProfile({
      fields: applyProfileEdits(fields, change.fields, Object.keys(newEditTimes)) as Profile,
      updatedAt: change.updatedAt > updatedAt ? change.updatedAt : updatedAt,
      editTimes: { ...editTimes, ...newEditTimes },
    });
  }

  /** Keeps the fields that an older server does not send. */
  applyPulledProfile({ fields, updatedAt, editTimes }: ProfileChange): void {
    this.setProfile({
      fields: { ...this.stored?.fields, ...fields } as Profile,
      updatedAt,
      editTimes,
    });
  }

  async writeIfDirty(): Promise<void> {
    if (!this.isDirty) return;
    await this.storage.writeValue(PROFILE_KEY, this.stored);
    this.isDirty = false;
  }

  private setProfile(profile: LocalProfile): void {
    this.stored = profile;
    this.known = replaceEqualDeep(this.known, toKnownProfile(profile.fields));
    this.isDirty = true;
  }
}
