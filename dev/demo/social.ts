import type { Backend, SignedInUser } from '../backend.ts';

export async function seedSocialDemo(
  _backend: Backend,
  _member: SignedInUser,
  _trainer: SignedInUser,
): Promise<void> {}
