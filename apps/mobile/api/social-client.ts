import type { UnitSystem } from '@fettle/domain/common';
import type {
  ChallengeEntry,
  ChallengeEntryKey,
  ChallengeEntryRequest,
  ChallengeRequest,
  ChallengeView,
  DuelRequest,
  DuelView,
  Friend,
  FriendCodeResponse,
  GroupMember,
  GroupNotice,
  GroupView,
  ListPage,
  MemberProgress,
  Person,
  RankingBoard,
  RankingsPage,
  ReportRequest,
  ResultRequest,
  ResultShare,
  SharedResult,
} from '@fettle/domain/social';
import type { ApiClient } from './client.ts';

/** A template tag that percent-encodes each value. An id can come from a deep link. */
function encodePath(parts: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

/** One method for each social route. */
export class SocialClient {
  private readonly api: ApiClient;

  constructor(api: ApiClient) {
    this.api = api;
  }

  listGroups(): Promise<GroupView[]> {
    return this.api.sendRequest('GET', '/groups');
  }

  getGroup(groupId: string): Promise<GroupView> {
    return this.api.sendRequest('GET', encodePath`/groups/${groupId}`);
  }

  createGroup(name: string, id?: string): Promise<GroupView> {
    return this.api.sendRequest('POST', '/groups', { body: { id, name } });
  }

  joinGroup(code: string): Promise<GroupView> {
    return this.api.sendRequest('POST', '/groups/join', { body: { code } });
  }

  closeGroup(groupId: string): Promise<unknown> {
    return this.api.sendRequest('DELETE', encodePath`/groups/${groupId}`);
  }

  renewInviteCode(groupId: string): Promise<GroupView> {
    return this.api.sendRequest('POST', encodePath`/groups/${groupId}/invite-code`);
  }

  listMembers(groupId: string, search = '', offset = 0): Promise<ListPage<GroupMember>> {
    const path = encodePath`/groups/${groupId}/members?search=${search}&offset=${offset}`;
    return this.api.sendRequest('GET', path);
  }

  removeMember(groupId: string, userId: string): Promise<unknown> {
    return this.api.sendRequest('DELETE', encodePath`/groups/${groupId}/members/${userId}`);
  }

  listGroupChallenges(groupId: string, offset = 0): Promise<ListPage<ChallengeView>> {
    return this.api.sendRequest('GET', encodePath`/groups/${groupId}/challenges?offset=${offset}`);
  }

  listSharedResults(groupId: string, offset = 0): Promise<ListPage<SharedResult>> {
    const path = encodePath`/groups/${groupId}/shared-results?offset=${offset}`;
    return this.api.sendRequest('GET', path);
  }

  listProgress(groupId: string, search = '', offset = 0): Promise<ListPage<MemberProgress>> {
    const path = encodePath`/groups/${groupId}/progress?search=${search}&offset=${offset}`;
    return this.api.sendRequest('GET', path);
  }

  getMemberProgress(groupId: string, userId: string): Promise<MemberProgress> {
    return this.api.sendRequest('GET', encodePath`/groups/${groupId}/progress/${userId}`);
  }

  listNotices(): Promise<GroupNotice[]> {
    return this.api.sendRequest('GET', '/notices');
  }

  dismissNotice(noticeId: string): Promise<unknown> {
    return this.api.sendRequest('DELETE', encodePath`/notices/${noticeId}`);
  }

  listResultShares(resultId: string): Promise<ResultShare[]> {
    return this.api.sendRequest('GET', encodePath`/result-shares/${resultId}`);
  }

  setResultSharing(resultId: string, groupId: string, isShared: boolean): Promise<unknown> {
    const path = encodePath`/result-shares/${resultId}/${groupId}`;
    return this.api.sendRequest(isShared ? 'PUT' : 'DELETE', path);
  }

  listOpenChallenges(): Promise<ChallengeView[]> {
    return this.api.sendRequest('GET', '/challenges');
  }

  getChallenge(challengeId: string): Promise<ChallengeView> {
    return this.api.sendRequest('GET', encodePath`/challenges/${challengeId}`);
  }

  createChallenge(body: ChallengeRequest): Promise<ChallengeView> {
    return this.api.sendRequest('POST', '/challenges', { body });
  }

  deleteChallenge(challengeId: string): Promise<unknown> {
    return this.api.sendRequest('DELETE', encodePath`/challenges/${challengeId}`);
  }

  getRankings(
    challengeId: string,
    board: RankingBoard,
    offset = 0,
    units: UnitSystem = 'metric',
  ): Promise<RankingsPage> {
    const path = encodePath`/challenges/${challengeId}/rankings?board=${board}&offset=${offset}&units=${units}`;
    return this.api.sendRequest('GET', path);
  }

  listEntries(challengeId: string): Promise<ChallengeEntry[]> {
    return this.api.sendRequest('GET', encodePath`/challenges/${challengeId}/entries`);
  }

  submitEntry(challengeId: string, body: ChallengeEntryRequest): Promise<ChallengeEntry> {
    return this.api.sendRequest('POST', encodePath`/challenges/${challengeId}/entries`, { body });
  }

  setEntrySharing(
    { challengeId, id }: ChallengeEntryKey,
    shared: boolean,
  ): Promise<ChallengeEntry> {
    const path = encodePath`/challenges/${challengeId}/entries/${id}`;
    return this.api.sendRequest('PATCH', path, { body: { shared } });
  }

  deleteEntry({ challengeId, userId, id }: ChallengeEntryKey): Promise<unknown> {
    const path = encodePath`/challenges/${challengeId}/members/${userId}/entries/${id}`;
    return this.api.sendRequest('DELETE', path);
  }

  listFriends(search = '', offset = 0): Promise<ListPage<Friend>> {
    return this.api.sendRequest('GET', encodePath`/friends?search=${search}&offset=${offset}`);
  }

  addFriend(code: string): Promise<Person> {
    return this.api.sendRequest('POST', '/friends', { body: { code } });
  }

  removeFriend(userId: string): Promise<unknown> {
    return this.api.sendRequest('DELETE', encodePath`/friends/${userId}`);
  }

  getFriendCode(): Promise<FriendCodeResponse> {
    return this.api.sendRequest('GET', '/friends/code');
  }

  renewFriendCode(): Promise<FriendCodeResponse> {
    return this.api.sendRequest('POST', '/friends/code');
  }

  listBlockedPeople(): Promise<Person[]> {
    return this.api.sendRequest('GET', '/people/blocked');
  }

  setBlocking(userId: string, isBlocked: boolean): Promise<unknown> {
    const path = encodePath`/people/blocked/${userId}`;
    return this.api.sendRequest(isBlocked ? 'PUT' : 'DELETE', path);
  }

  listDeletedUserIds(userIds: string[]): Promise<string[]> {
    return this.api.sendRequest('POST', '/people/deleted', { body: { userIds } });
  }

  sendReport(body: ReportRequest): Promise<unknown> {
    return this.api.sendRequest('POST', '/reports', { body });
  }

  listDuels(offset = 0): Promise<ListPage<DuelView>> {
    return this.api.sendRequest('GET', encodePath`/duels?offset=${offset}`);
  }

  getDuel(duelId: string): Promise<DuelView> {
    return this.api.sendRequest('GET', encodePath`/duels/${duelId}`);
  }

  startDuel(body: DuelRequest): Promise<DuelView> {
    return this.api.sendRequest('POST', '/duels', { body });
  }

  respondToDuel(duelId: string, response: 'accept' | 'decline'): Promise<DuelView> {
    return this.api.sendRequest('POST', encodePath`/duels/${duelId}/${response}`);
  }

  cancelDuel(duelId: string): Promise<DuelView> {
    return this.api.sendRequest('POST', encodePath`/duels/${duelId}/cancel`);
  }

  submitDuelResult(duelId: string, body: ResultRequest): Promise<DuelView> {
    return this.api.sendRequest('POST', encodePath`/duels/${duelId}/result`, { body });
  }
}
