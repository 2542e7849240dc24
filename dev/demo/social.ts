import { addCalendarDays, formatDate, toLocalDate } from '@fettle/domain/common';
import { buildChallengePeriod, type CompetitionTest, type GroupView } from '@fettle/domain/social';
import { getRecordId } from '@fettle/domain/sync';
import { SocialClient } from '@fettle/mobile/api/social-client.ts';
import { addDays, endOfMonth, startOfMonth } from 'date-fns';
import { type Backend, pushAllChanges, registerUser, type SignedInUser } from '../backend.ts';
import { buildAssessmentHistory } from './assessments.ts';
import { buildDemoMember, type DemoMember } from './member.ts';

const PUSH_UP_TEST: CompetitionTest = { testCode: 'pushUp', variant: 'toes' };
const SQUAT_TEST: CompetitionTest = { testCode: 'squat60s', variant: null };

function createClient(user: SignedInUser): SocialClient {
  return new SocialClient(user.api);
}

async function createGroup(
  owner: SignedInUser,
  name: string,
  members: SignedInUser[],
): Promise<GroupView> {
  const group = await createClient(owner).createGroup(name);
  if (group.inviteCode === null)
    throw new Error(`The owner of group ${name} received no inviteCode`);
  for (const member of members) await createClient(member).joinGroup(group.inviteCode);
  return group;
}

async function seedChallenges(
  trainer: SignedInUser,
  groupId: string,
  currentTime: Date,
  entries: { user: SignedInUser; value: number; cameraVerified: boolean }[],
): Promise<void> {
  const endTime = endOfMonth(addDays(currentTime, 7));
  const challenge = await createClient(trainer).createChallenge({
    ...PUSH_UP_TEST,
    groupId,
    name: `${formatDate(toLocalDate(endTime), 'MMMM')} push-ups`,
    startAt: startOfMonth(currentTime).toISOString(),
    endAt: endTime.toISOString(),
  });
  for (const { user, ...result } of entries) {
    await createClient(user).submitEntry(challenge.id, {
      ...result,
      id: crypto.randomUUID(),
      shared: true,
    });
  }
  await createClient(trainer).createChallenge({
    ...SQUAT_TEST,
    ...buildChallengePeriod(addCalendarDays(toLocalDate(endTime), 1), 7),
    groupId,
    name: 'Squat week',
  });
}

/** Uploads an assessment history for `user` and shares the results of `testCodes`. */
async function shareProgress(
  user: SignedInUser,
  history: DemoMember,
  groupId: string,
  testCodes: string[],
): Promise<void> {
  const changes = buildAssessmentHistory(history)
    .filter((change) => change.type === 'upsert')
    .filter(({ record }) => 'testCode' in record && testCodes.includes(record.testCode));
  await pushAllChanges(user.api, changes);
  for (const change of changes)
    await createClient(user).setResultSharing(getRecordId(change), groupId, true);
}

async function seedCompletedDuel(winner: SignedInUser, loser: SignedInUser): Promise<void> {
  const { id } = await createClient(winner).startDuel({
    ...SQUAT_TEST,
    opponentId: loser.account.id,
  });
  await createClient(loser).respondToDuel(id, 'accept');
  await createClient(winner).submitDuelResult(id, { value: 38, cameraVerified: true });
  await createClient(loser).submitDuelResult(id, { value: 35, cameraVerified: true });
}

export async function seedSocialDemo(
  backend: Backend,
  member: SignedInUser,
  trainer: SignedInUser,
): Promise<void> {
  const currentTime = backend.clock.getCurrentTime();
  const template = { ...buildDemoMember(toLocalDate(currentTime)), weekCount: 12 };

  function registerPeer(
    displayName: string,
    role: 'member' | 'trainer' = 'member',
  ): Promise<SignedInUser> {
    const profile = { ...template.profile, displayName, role };
    return registerUser(backend, {
      email: `${displayName}@example.com`,
      birthDate: template.birthDate,
      profile,
    });
  }

  const kettle = await registerPeer('kettle88');
  const rower = await registerPeer('rower42');
  const trailfox = await registerPeer('trailfox', 'trainer');
  const plank = await registerPeer('plank365');

  const gym = await createGroup(trainer, 'Northside Gym', [member, kettle, rower, trailfox, plank]);
  await createGroup(trailfox, 'Sunday Runners', [member, rower]);
  await seedChallenges(trainer, gym.id, currentTime, [
    { user: kettle, value: 41, cameraVerified: true },
    { user: rower, value: 34, cameraVerified: true },
    { user: plank, value: 30, cameraVerified: false },
    { user: trailfox, value: 27, cameraVerified: true },
    { user: member, value: 22, cameraVerified: true },
  ]);
  await shareProgress(kettle, template, gym.id, ['sitToStand1Min']);
  await shareProgress(rower, template, gym.id, ['restingHeartRate', 'singleLegStanceEyesClosed']);
  await shareProgress(trailfox, template, gym.id, ['pushUp', 'sitAndReach']);

  await createClient(member).addFriend((await createClient(rower).getFriendCode()).code);
  await seedCompletedDuel(member, kettle);
  await createClient(rower).startDuel({ ...PUSH_UP_TEST, opponentId: member.account.id });
}
