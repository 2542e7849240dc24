import { sortByKey } from '@fettle/domain/common';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Backend } from '../../dev/backend.ts';
import { setUpBothBackends } from '../support/backends.ts';
import { buildSetLog } from '../support/records/workout.ts';
import {
  createClientPair,
  NETWORK_FAULTS,
  type NetworkFault,
  type TestClient,
} from './support/client.ts';

const ACTIONS = [
  'create',
  'edit',
  'delete',
  'editProfile',
  'queueInvalid',
  'sync',
  'restart',
] as const;

interface Step {
  clientIndex: 0 | 1;
  action: (typeof ACTIONS)[number];
  value: number;
  fault: NetworkFault | null;
}

const stepsArbitrary = fc.array(
  fc.record<Step>({
    clientIndex: fc.constantFrom(0, 1),
    action: fc.constantFrom(...ACTIONS, 'sync', 'sync', 'create'),
    value: fc.integer({ min: 40, max: 99 }),
    fault: fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }),
  }),
  { minLength: 20, maxLength: 60 },
);

async function readState({ store }: TestClient) {
  return {
    profile: store.getProfile(),
    setLogs: sortByKey(await store.loadRecords('setLogs'), (setLog) => setLog.id),
  };
}

/** Updates `expectedIds` with the records that `step` creates or deletes. */
async function runStep(client: TestClient, step: Step, expectedIds: Set<string>) {
  const setLogs = await client.store.loadRecords('setLogs');
  const target = setLogs[step.value % setLogs.length];
  client.network.fault = step.fault;

  if (step.action === 'create') {
    const setLog = buildSetLog();
    await client.store.saveRecord('setLogs', setLog);
    expectedIds.add(setLog.id);
  } else if (step.action === 'edit' && target) {
    await client.store.saveRecord('setLogs', { ...target, kg: step.value });
  } else if (step.action === 'delete' && target) {
    await client.store.deleteRecord('setLogs', target);
    expectedIds.delete(target.id);
  } else if (step.action === 'editProfile') {
    await client.store.updateProfile({ weightKg: step.value });
  } else if (step.action === 'queueInvalid') {
    await client.store.commitMutations([
      { type: 'delete', collection: 'setLogs', id: 'not-a-uuid', month: '2027-01' },
    ]);
  } else if (step.action === 'sync') {
    await client.syncClient.runSync();
  } else if (step.action === 'restart') {
    await client.restartApp();
  }
}

async function runScenario(backend: Backend, steps: Step[]) {
  const clients = await createClientPair({}, backend);
  const [first, second] = clients;
  second.clock.advanceTime(-3_600_000);
  const expectedIds = new Set<string>();
  for (const step of steps) await runStep(clients[step.clientIndex], step, expectedIds);

  for (const client of [first, second, first]) {
    client.network.fault = null;
    await client.syncClient.runSync();
  }
  await Promise.all(clients.map((client) => client.restartApp()));
  return { firstState: await readState(first), secondState: await readState(second), expectedIds };
}

describe.each(await setUpBothBackends())(
  '$name, with network faults, restarts and invalid changes',
  ({ backend }) => {
    test('two clients converge', async () => {
      const property = fc.property(stepsArbitrary, async (steps) => {
        const { firstState, secondState } = await runScenario(backend, steps);

        expect(secondState).toEqual(firstState);
      });
      await fc.assert(property, { numRuns: 30 });
    });

    test('no record is lost or duplicated', async () => {
      const property = fc.property(stepsArbitrary, async (steps) => {
        const { firstState, expectedIds } = await runScenario(backend, steps);

        expect(firstState.setLogs.map((setLog) => setLog.id)).toEqual([...expectedIds].sort());
      });
      await fc.assert(property, { numRuns: 30 });
    });
  },
);
