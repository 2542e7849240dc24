import type { PullResponse, PushResponse } from '@fettle/domain/sync';
import type { SignedInUser } from '../../dev/backend.ts';

export function pushChanges({ api }: SignedInUser, ...changes: unknown[]) {
  return api.sendRequest<PushResponse>('PUT', '/sync', { body: { changes } });
}

export function pullPage({ api }: SignedInUser, cursor = 0) {
  return api.sendRequest<PullResponse>('GET', `/sync?cursor=${cursor}`);
}

export async function pullRecordChanges(user: SignedInUser, cursor = 0) {
  const { changes } = await pullPage(user, cursor);
  return changes.filter((change) => change.type !== 'profile');
}

export async function pullProfile(user: SignedInUser) {
  const { changes } = await pullPage(user);
  return changes.find((change) => change.type === 'profile')?.fields;
}
