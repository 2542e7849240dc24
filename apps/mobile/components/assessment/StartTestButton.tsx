import type { FitnessTest } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { Button } from '../ui/index.ts';
import { openTest } from './navigation.ts';

export function StartTestButton({ test }: { test: FitnessTest }): ReactNode {
  return <Button label={`Start: ${test.name}`} onPress={() => openTest(test.code)} />;
}
