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
  type Person,
  redactBlockedName,
  type RowRange,
  toDuelView,
} from '@fettle/domain/social';
import { requireProfile } from './access.ts';
import { createSocialError } from './errors.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

export function listMemberIds({ challengerId, opponentId }: Duel): string[] {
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

function redactRival(duel: DuelView, blockedPeople: Person[]): DuelView {
  return { ...duel, rival: duel.rival && redactBlockedName(duel.rival, blockedPeople) };
}

export async function getDuelView(scope: RequestScope, duelId: string): Promise<DuelView> {
  const { store, userId, currentTime } = scope;
  const duel = toDuelView(await requireDuel(scope, duelId), userId, currentTime);
  return redactRival(duel, await store.listBlockedPeople(userId));
}

export async function listDuelViews(
  { store, userId, currentTime }: RequestScope,
  range: RowRange,
): Promise<DuelView[]> {
  const duels = await store.listDuels(userId, currentTime, range);
  const blockedPeople = await store.listBlockedPeople(userId);
  return duels.map((duel) => redactRival(toDuelView(duel, userId, currentTime), blockedPeople));
}

/** A block by the opponent gives the same error as a non-friend, which does not disclose it. */
async function requireFriend({ store, userId }: RequestScope, friendId: string): Promise<void> {
  if (await store.hasBlock(userId, friendId)) throw createSocialError('friend_blocked');
  if ((await store.hasBlock(friendId, userId)) || !(await store.isFriend(userId, friendId))) {
    throw createSocialError('friend_not_found');
  }
}

/** Returns the caller's open duel that has all of `fields` if there is one, so a retry is safe. */
export function startDuel(request: RequestScope, fields: DuelRequest): Promise<DuelView> {
  const { opponentId, testCode, variant } = fields;
  return runWithLocks(request, [request.userId, opponentId], async (scope) => {
    const { store, userId, currentTime } = scope;
    await requireProfile(scope);
    await requireFriend(scope, opponentId);

    const ownDuels = await listOpenDuels(scope, userId);
    const opponentDuels = await listOpenDuels(scope, opponentId);
    const storedDuel = ownDuels.find(
      (duel) => duel.testCode === testCode && listMemberIds(duel).includes(opponentId),
    );
    if (storedDuel?.challengerId === userId && storedDuel.variant === variant) {
      return getDuelView(scope, storedDuel.id);
    }
    if (storedDuel) throw createSocialError('duel_exists');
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

/** Cancels the caller's open duels with `rivalId`. The caller must hold the locks of both. */
export async function cancelOpenDuels(scope: RequestScope, rivalId: string): Promise<void> {
  const { store, userId } = scope;
  for (const duel of await listOpenDuels(scope, userId)) {
    if (!listMemberIds(duel).includes(rivalId)) continue;
    const cancelledBy = duel.challengerId === userId ? 'challenger' : 'opponent';
    await store.saveDuel({ ...duel, status: 'declined', cancelledBy });
  }
}
