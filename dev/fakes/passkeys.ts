import type { Passkeys } from '@fettle/mobile/providers/services/passkeys.ts';

export class FakePasskeys implements Passkeys {}
