import { EQUIPMENT, type Profile, PROFILE_DEFAULTS } from '@fettle/domain/profile';
import { type Backend, type NewUser, registerUser } from '../../dev/backend.ts';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...PROFILE_DEFAULTS,
    displayName: 'Test member',
    sex: 'male',
    heightCm: 180,
    weightKg: 80,
    goalPath: 'general',
    equipment: EQUIPMENT,
    ...overrides,
  };
}

export function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

export interface UserOptions extends Partial<Omit<NewUser, 'profile'>> {
  /** Overrides of `buildProfile`, or `null` for a user who has not completed onboarding. */
  profile?: Partial<Profile> | null;
}

/** Registers a user with a unique email address, aged 40 by default. */
export function createUser(backend: Backend, { profile, ...overrides }: UserOptions = {}) {
  return registerUser(backend, {
    email: generateEmail(),
    birthDate: `${backend.clock.getCurrentTime().getFullYear() - 40}-01-01`,
    profile: profile === null ? null : buildProfile(profile),
    ...overrides,
  });
}
