import { toLocalDate } from '@fettle/domain/common';
import { type Backend, registerUser, type SignedInUser } from '../backend.ts';
import { DEMO_MEMBER_EMAIL, DEMO_TRAINER_EMAIL } from '../settings.ts';
import { buildDemoHistory } from './history.ts';
import { buildImportHistory } from './imported-workouts.ts';
import { buildDemoMember } from './member.ts';
import { seedSocialDemo } from './social.ts';

export async function seedDemoAccounts(
  backend: Backend,
): Promise<{ member: SignedInUser; trainer: SignedInUser }> {
  const demoMember = buildDemoMember(toLocalDate(backend.clock.getCurrentTime()));
  const { birthDate, profile } = demoMember;
  const member = await registerUser(backend, {
    email: DEMO_MEMBER_EMAIL,
    birthDate,
    profile,
    changes: [...buildDemoHistory(demoMember), ...buildImportHistory(demoMember)],
  });
  const trainer = await registerUser(backend, {
    email: DEMO_TRAINER_EMAIL,
    birthDate,
    profile: { ...profile, displayName: 'Demo trainer', role: 'trainer' },
  });
  await seedSocialDemo(backend, member, trainer);
  return { member, trainer };
}
