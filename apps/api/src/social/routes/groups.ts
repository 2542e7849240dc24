import {
  buildListPage,
  getPageRange,
  groupRequestSchema,
  redactBlockedName,
} from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { rejectInvalidInput } from '../../http/validation.ts';
import { requireMembership } from '../operations/access.ts';
import {
  closeGroup,
  createGroup,
  getGroupView,
  joinGroup,
  listGroupViews,
  removeMember,
  renewInviteCode,
} from '../operations/groups.ts';
import {
  getMemberProgress,
  getProgressPage,
  getSharedResultsPage,
} from '../operations/shared-results.ts';
import {
  type SocialEnv,
  type SocialMiddleware,
  validateCodeBody,
  validateIds,
  validatePageQuery,
  validatePeopleQuery,
} from './context.ts';

const validateGroupBody = zValidator('json', groupRequestSchema, rejectInvalidInput);

export function createGroupsRouter(limitCodeAttempts: SocialMiddleware): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/', async (context) => context.json(await listGroupViews(context.var.scope)));

  router.post('/', validateGroupBody, async (context) =>
    context.json(await createGroup(context.var.scope, context.req.valid('json'))),
  );

  router.post('/join', validateCodeBody, limitCodeAttempts, async (context) =>
    context.json(await joinGroup(context.var.scope, context.req.valid('json').code)),
  );

  router.get('/:id', validateIds, async (context) =>
    context.json(await getGroupView(context.var.scope, context.req.param('id'))),
  );

  router.delete('/:id', validateIds, async (context) => {
    await closeGroup(context.var.scope, context.req.param('id'));
    return context.json({});
  });

  router.post('/:id/invite-code', validateIds, async (context) =>
    context.json(await renewInviteCode(context.var.scope, context.req.param('id'))),
  );

  router.get('/:id/members', validateIds, validatePeopleQuery, async (context) => {
    const { scope } = context.var;
    const { search, offset } = context.req.valid('query');
    const group = await requireMembership(scope, context.req.param('id'));
    const members = await scope.store.listMembers(group.id, search, getPageRange(offset));
    const blockedPeople = await scope.store.listBlockedPeople(scope.userId);
    const rows = members.map((member) => redactBlockedName(member, blockedPeople));
    return context.json(buildListPage(rows, offset));
  });

  router.delete('/:id/members/:userId', validateIds, async (context) => {
    const { id, userId } = context.req.param();
    await removeMember(context.var.scope, id, userId);
    return context.json({});
  });

  router.get('/:id/challenges', validateIds, validatePageQuery, async (context) => {
    const { scope } = context.var;
    const { offset } = context.req.valid('query');
    const group = await requireMembership(scope, context.req.param('id'));
    const challenges = await scope.store.listGroupChallenges(group.id, getPageRange(offset));
    return context.json(buildListPage(challenges, offset));
  });

  router.get('/:id/shared-results', validateIds, validatePageQuery, async (context) => {
    const { offset } = context.req.valid('query');
    const groupId = context.req.param('id');
    return context.json(await getSharedResultsPage(context.var.scope, groupId, offset));
  });

  router.get('/:id/progress', validateIds, validatePeopleQuery, async (context) => {
    const query = context.req.valid('query');
    return context.json(await getProgressPage(context.var.scope, context.req.param('id'), query));
  });

  router.get('/:id/progress/:userId', validateIds, async (context) => {
    const { id, userId } = context.req.param();
    return context.json(await getMemberProgress(context.var.scope, id, userId));
  });

  return router;
}
