import {
  applyDuelAction,
  createDuel,
  type Duel,
  type DuelAction,
  type DuelRequest,
  type DuelView,
  type DuelWithNames,
  isDuelOpen,
  MAX_OPEN_DUEL_COUNT,
  type RowRange,
  toDuelView,
} from '@fettle/domain/social';
import { createSocialError } from '../errors.ts';
import { requireProfile } from './access.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

function listMemberIds({ challengerId, opponentId }: Duel): string[] {
  return [challengerId, opponentId].filter((id) => id !== null);
}

async function requireDuel(
  { store, userId }: RequestScope,
  duelId: string,
): Promise<DuelWithNames> {
  const duel = await store.findDuel(duelId);
  if (!duel || !listMemberIds(duel).includes(userId)) {
    throw createSocialError('duel_not_found');
  }
  return duel;
}

async function listOpenDuels(
  { store, currentTime }: RequestScope,
  memberId: string,
): Promise<Duel[]> {
  const range = { offset: 0, limit: MAX_OPEN_DUEL_COUNT };
  const duels = await store.listDuels(memberId, currentTime, range);
  return duels.filter((duel) => isDuelOpen(duel, currentTime));
}

export async function getDuelView(scope: RequestScope, duelId: string): Promise<DuelView> {
  return toDuelView(await requireDuel(scope, duelId), scope.userId, scope.currentTime);
}

export async function listDuelViews(
  { store, userId, currentTime }: RequestScope,
  range: RowRange,
): Promise<DuelView[]> {
  const duels = await store.listDuels(userId, currentTime, range);
  return duels.map((duel) => toDuelView(duel, userId, currentTime));
}

export function startDuel(request: RequestScope, fields: DuelRequest): Promise<DuelView> {
  const { opponentId, testCode } = fields;
  return runWithLocks(request, [request.userId, opponentId], async (scope) => {
    const { store, userId, currentTime } = scope;
    await requireProfile(scope);
    if (!(await store.isFriend(userId, opponentId))) throw createSocialError('friend_not_found');

    const ownDuels = await listOpenDuels(scope, userId);
    const opponentDuels = await listOpenDuels(scope, opponentId);
    const isDuplicate = ownDuels.some(
      (duel) => duel.testCode === testCode && listMemberIds(duel).includes(opponentId),
    );
    if (isDuplicate) throw createSocialError('duel_exists');
    if (Math.max(ownDuels.length, opponentDuels.length) >= MAX_OPEN_DUEL_COUNT) {
      throw createSocialError('duel_limit');
    }

    const id = crypto.randomUUID();
    await store.saveDuel(createDuel({ ...fields, id, challengerId: userId }, currentTime));
    return getDuelView(scope, id);
  });
}

export async function performDuelAction(
  request: RequestScope,
  duelId: string,
  action: DuelAction,
): Promise<DuelView> {
  const memberIds = listMemberIds(await requireDuel(request, duelId));
  return runWithLocks(request, memberIds, async (scope) => {
    const duel = await requireDuel(scope, duelId);
    const transition = applyDuelAction(duel, scope.userId, action, scope.currentTime);
    if ('errorCode' in transition) throw createSocialError(transition.errorCode);
    await scope.store.saveDuel(transition.duel);
    return getDuelView(scope, duelId);
  });
}
