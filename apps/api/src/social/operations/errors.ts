import { formatNumber } from '@fettle/domain/common';
import {
  MAX_BLOCK_COUNT,
  MAX_CHALLENGE_ENTRY_COUNT,
  MAX_FRIEND_COUNT,
  MAX_GROUP_COUNT,
  MAX_GROUP_MEMBER_COUNT,
  MAX_OPEN_CHALLENGE_COUNT,
  MAX_OPEN_DUEL_COUNT,
} from '@fettle/domain/social';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { RequestError } from '../../http/errors.ts';

// A resource that the caller may not read is reported as not found, which hides its existence.
const SOCIAL_ERRORS = {
  profile_required: [409, 'Your profile hasn’t synced yet. Try again in a moment.'],
  trainer_required: [403, 'Turn on trainer mode in Settings to create a group.'],
  owner_required: [403, 'Only the group’s trainer can do that.'],
  group_not_found: [404, 'This group has closed, or you’re no longer a member.'],
  invite_code_not_found: [404, 'No group has that code. Check it with your trainer.'],
  removed_from_group: [403, 'You were removed from this group. Ask its trainer for a new code.'],
  group_name_taken: [409, 'You already run a group with this name. Choose another.'],
  group_id_taken: [409, 'That group couldn’t be created. Start again.'],
  group_limit: [409, `You can be in up to ${MAX_GROUP_COUNT} groups. Leave one first.`],
  group_full: [409, `This group is full, with ${formatNumber(MAX_GROUP_MEMBER_COUNT)} members.`],
  owner_cannot_leave: [409, 'You run this group, so you can’t leave it. Close it instead.'],

  challenge_not_found: [404, 'This challenge was deleted, or you’re no longer in its group.'],
  challenge_limit: [409, `A group can run up to ${MAX_OPEN_CHALLENGE_COUNT} challenges at once.`],
  challenge_not_started: [409, 'This challenge hasn’t started yet.'],
  challenge_ended: [409, 'This challenge has ended.'],
  entry_limit: [409, `You can enter a challenge up to ${MAX_CHALLENGE_ENTRY_COUNT} times.`],
  entry_not_found: [404, 'We can’t find that entry.'],
  implausible_value: [422, 'That result is outside the range this test allows.'],
  result_not_found: [404, 'This result hasn’t synced yet. Try again in a moment.'],

  friend_code_not_found: [404, 'Nobody has that code. Check it with your friend.'],
  own_friend_code: [409, 'That’s your own code. Ask your friend for theirs.'],
  friend_limit: [409, `One of you already has ${MAX_FRIEND_COUNT} friends, which is the limit.`],
  friend_not_found: [404, 'You can only duel friends and people in your groups.'],
  friend_blocked: [409, 'You’ve blocked this person. Unblock them first.'],
  person_not_found: [404, 'We can’t find that person.'],
  block_limit: [409, `You can block up to ${MAX_BLOCK_COUNT} people. Unblock someone first.`],

  duel_not_found: [404, 'We can’t find that duel.'],
  duel_exists: [409, 'You two already have an open duel in this test.'],
  duel_limit: [
    409,
    `One of you already has ${MAX_OPEN_DUEL_COUNT} open duels, which is the limit.`,
  ],
  duel_expired: [409, 'This duel has expired.'],
  duel_declined: [409, 'This duel was declined or cancelled.'],
  duel_not_accepted: [409, 'Accept the duel before you record a result.'],
  duel_already_accepted: [409, 'You’ve already accepted this duel.'],
  camera_required: [422, 'A duel result has to be counted by the camera.'],
  opponent_required: [403, 'Only the person you challenged can answer.'],
  result_already_submitted: [409, 'You’ve already sent a result for this duel.'],
} as const satisfies Record<string, [ContentfulStatusCode, string]>;

export function createSocialError(code: keyof typeof SOCIAL_ERRORS): RequestError {
  const [status, message] = SOCIAL_ERRORS[code];
  return new RequestError(status, code, message);
}
