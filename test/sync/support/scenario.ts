import { sortByKey, toggleSelection } from '@fettle/domain/common';
import { type Allergen, ALLERGENS } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { millisecondsInDay } from 'date-fns/constants';
import type { FakeBackend } from '../../../dev/fake-api/index.ts';
import type { RealBackend } from '../../support/real-backend.ts';
import { TEST_INSTANT } from '../../support/records/common.ts';
import { buildFoodLog } from '../../support/records/nutrition.ts';
import { buildSetLog, buildTrainingSession } from '../../support/records/workout.ts';
import { createUser } from '../../support/users.ts';
import { createBackup } from './backups.ts';
import { createClient, type NetworkFault, syncInOrder, type TestClient } from './client.ts';

export interface Step {
  clientIndex: 0 | 1;
  action: keyof typeof ACTIONS;
  /** Selects the target of the action, and supplies its new value. */
  value: number;
  fault: NetworkFault | null;
}

/** What the steps so far imply about the final state. */
interface Expectations {
  foodLogIds: Set<string>;
  allergies: Set<Allergen>;
  /** Each finished session, and the sets that it had on the phone that finished it. */
  finishedIds: Set<string>;
}

interface StepContext extends Step {
  client: TestClient;
  expected: Expectations;
  server: { backend: FakeBackend | RealBackend; restoreBackup: () => Promise<void> };
}

async function selectFoodLog({ client, value }: StepContext) {
  const foodLogs = await client.store.loadRecords('foodLogs');
  return foodLogs[value % foodLogs.length];
}

async function selectUnfinishedSession({ client, value }: StepContext) {
  const sessions = await client.store.loadRecords('trainingSessions');
  const unfinishedSessions = sessions.filter((session) => session.status !== 'done');
  return unfinishedSessions[value % unfinishedSessions.length];
}

export const ACTIONS = {
  async createRecord({ client, expected }: StepContext) {
    const foodLog = buildFoodLog();
    await client.store.saveRecord('foodLogs', foodLog);
    expected.foodLogIds.add(foodLog.id);
  },
  async editRecord(context: StepContext) {
    const foodLog = await selectFoodLog(context);
    if (foodLog)
      await context.client.store.saveRecord('foodLogs', { ...foodLog, kcal: context.value });
  },
  async deleteRecord(context: StepContext) {
    const foodLog = await selectFoodLog(context);
    if (!foodLog) return;
    await context.client.store.deleteRecord('foodLogs', foodLog);
    context.expected.foodLogIds.delete(foodLog.id);
  },
  async editWeight({ client, value }: StepContext) {
    await client.store.updateProfile({ weightKg: value });
  },
  /** Each phone has its own three allergens, so the expected list does not depend on the clocks. */
  async toggleAllergy({ client, clientIndex, value, expected }: StepContext) {
    const allergen = ALLERGENS[clientIndex * 3 + (value % 3)]!;
    const allergies = toggleSelection(ALLERGENS, client.store.getProfile()!.allergies, allergen);
    await client.store.updateProfile({ allergies });
    if (!expected.allergies.delete(allergen)) expected.allergies.add(allergen);
  },
  async logSet(context: StepContext) {
    const session = await selectUnfinishedSession(context);
    if (session)
      await context.client.store.saveRecord('setLogs', buildSetLog({ sessionId: session.id }));
  },
  async finishWorkout(context: StepContext) {
    const { client, expected } = context;
    const session = await selectUnfinishedSession(context);
    if (!session) return;
    await client.store.saveRecord('trainingSessions', {
      ...session,
      status: 'done',
      finishedAt: TEST_INSTANT,
    });
    expected.finishedIds.add(session.id);
    for (const setLog of await client.store.loadRecords('setLogs')) {
      if (setLog.sessionId === session.id) expected.finishedIds.add(setLog.id);
    }
  },
  async discardWorkout(context: StepContext) {
    const session = await selectUnfinishedSession(context);
    if (session) await context.client.store.deleteRecord('trainingSessions', session);
  },
  async queueInvalidChange({ client }: StepContext) {
    await client.store.commitMutations([
      { type: 'delete', collection: 'setLogs', id: 'not-a-uuid', month: '2027-01' },
    ]);
  },
  async shiftClock({ client, value }: StepContext) {
    client.clock.advanceTime((value - 70) * millisecondsInDay);
  },
  async runSync({ client }: StepContext) {
    await client.syncClient.runSync();
  },
  async restartApp({ client }: StepContext) {
    await client.restartApp();
  },
  async backUpServer({ client, server }: StepContext) {
    server.restoreBackup = await createBackup(server.backend, client.account.id);
  },
  async restoreServer({ server }: StepContext) {
    await server.restoreBackup();
  },
};

async function readState({ store }: TestClient) {
  const workoutRecords = [
    ...(await store.loadRecords('trainingSessions')),
    ...(await store.loadRecords('setLogs')),
  ];
  return {
    profile: store.getProfile(),
    foodLogs: sortByKey(await store.loadRecords('foodLogs'), ({ id }) => id),
    workoutRecords: sortByKey(workoutRecords, ({ id }) => id),
  };
}

/** Runs `steps` on two phones and syncs both. Returns their states and that of a new phone. */
export async function runScenario(backend: FakeBackend | RealBackend, steps: Step[]) {
  const changes = Array.from({ length: 3 }, () =>
    createUpsert('trainingSessions', buildTrainingSession()),
  );
  const user = await createUser(backend, { changes });
  const clients = [await createClient(backend, user), await createClient(backend, user)] as const;
  const server = { backend, restoreBackup: await createBackup(backend, user.account.id) };
  const expected: Expectations = {
    foodLogIds: new Set(),
    allergies: new Set(),
    finishedIds: new Set(),
  };

  for (const step of steps) {
    const client = clients[step.clientIndex];
    client.network.fault = step.fault;
    await ACTIONS[step.action]({ ...step, client, expected, server });
    client.network.fault = null;
  }
  await syncInOrder(...clients, ...clients);
  for (const client of clients) await client.restartApp();

  const serverState = await readState(await createClient(backend, user));
  return { phoneStates: await Promise.all(clients.map(readState)), serverState, expected };
}
