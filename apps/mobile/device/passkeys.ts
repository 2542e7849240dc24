import type { Passkeys } from '../providers/services/passkeys.ts';

export function createPasskeys(): Passkeys {
  return {};
}
