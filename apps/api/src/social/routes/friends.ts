import { buildListPage, type FriendCodeResponse, getPageRange } from '@fettle/domain/social';
import { Hono } from 'hono';
import { addFriend, getFriendCode, renewFriendCode } from '../operations/friends.ts';
import {
  type SocialEnv,
  type SocialMiddleware,
  validateCodeBody,
  validateIds,
  validatePeopleQuery,
} from './context.ts';

export function createFriendsRouter(limitCodeAttempts: SocialMiddleware): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/', validatePeopleQuery, async (context) => {
    const { store, userId } = context.var.scope;
    const { search, offset } = context.req.valid('query');
    const friends = await store.listFriends(userId, search, getPageRange(offset));
    return context.json(buildListPage(friends, offset));
  });

  router.post('/', validateCodeBody, limitCodeAttempts, async (context) =>
    context.json(await addFriend(context.var.scope, context.req.valid('json').code)),
  );

  router.get('/code', async (context) =>
    context.json<FriendCodeResponse>({ code: await getFriendCode(context.var.scope) }),
  );

  router.post('/code', async (context) =>
    context.json<FriendCodeResponse>({ code: await renewFriendCode(context.var.scope) }),
  );

  router.delete('/:userId', validateIds, async (context) => {
    const { store, userId } = context.var.scope;
    await store.deleteFriendship(userId, context.req.param('userId'));
    return context.json({});
  });

  return router;
}
