import type { AppDependencies } from '../dependencies.ts';

export async function expireDuels(_dependencies: AppDependencies): Promise<void> {}
