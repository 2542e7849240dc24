import { listKeys } from '@fettle/domain/common';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../support/backends.ts';
import { NETWORK_FAULTS } from './support/client.ts';
import { ACTIONS, runScenario, type Step } from './support/scenario.ts';

const stepsArbitrary = fc.array(
  fc.record<Step>({
    clientIndex: fc.constantFrom(0, 1),
    action: fc.oneof(
      { arbitrary: fc.constantFrom(...listKeys(ACTIONS)), weight: 2 },
      { arbitrary: fc.constant('runSync'), weight: 1 },
    ),
    value: fc.integer({ min: 40, max: 99 }),
    fault: fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }),
  }),
  { minLength: 40, maxLength: 80 },
);

describe.each(await setUpBothBackends())(
  '$name, with network faults, restarts, discards, clock skew and restores',
  ({ name, backend }) => {
    const numRuns = name === 'real API' ? 10 : 60;

    test('two phones converge to the state of the server', async () => {
      const property = fc.property(stepsArbitrary, async (steps) => {
        const { phoneStates, serverState } = await runScenario(backend, steps);

        expect(phoneStates).toEqual([serverState, serverState]);
      });
      await fc.assert(property, { numRuns });
    });

    test('no record, allergy or finished workout is lost', async () => {
      const property = fc.property(stepsArbitrary, async (steps) => {
        const { serverState, expected } = await runScenario(backend, steps);

        const workoutIds = serverState.workoutRecords.map(({ id }) => id);
        expect({
          foodLogIds: new Set(serverState.foodLogs.map(({ id }) => id)),
          allergies: new Set(serverState.profile?.allergies),
          finishedIds: new Set(workoutIds.filter((id) => expected.finishedIds.has(id))),
        }).toEqual(expected);
      });
      await fc.assert(property, { numRuns });
    });
  },
);
