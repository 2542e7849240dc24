import { AxeBuilder } from '@axe-core/playwright';
import type { CollectionName } from '@fettle/domain/sync';
import type { Page } from '@playwright/test';
import { seedDemoAccounts } from '../../dev/demo/seed.ts';
import { toSocialUser } from '../support/social.ts';
import { pullRecordChanges } from '../support/sync-requests.ts';
import { expect, openApp, test } from './support/fixtures.ts';

const PUBLIC_PATHS = ['/welcome', '/privacy', '/terms', '/delete-account'];

const PATHS_BY_ROLE = {
  member: [
    '/',
    '/plan',
    '/plan-settings',
    '/planned/upper-body-a',
    '/routines/new',
    '/routines/:routine',
    '/routines/from/:session',
    '/weights',
    '/recovery',
    '/calibration',
    '/history',
    '/history/:session',
    '/import',
    '/summary/:session',
    '/exercises',
    '/exercises/backSquat',
    '/assess',
    '/areas/strength',
    '/tests/pushUp',
    '/tests/vo2Max',
    '/results/:result',
    '/wellness-age',
    '/check-up',
    '/check-ups/:report',
    '/body-scan',
    '/body-scan/new',
    '/nutrition',
    '/food/add',
    '/meals/targets',
    '/meals/week',
    '/meals/shopping',
    '/weight',
    '/social',
    '/groups/join',
    '/challenges/:challenge',
    '/friends',
    '/friends/add',
    '/friends/blocked',
    '/report?subjectType=group&subjectId=:group',
    '/duels',
    '/duels/new',
    '/duels/:duel',
    '/settings',
    '/settings/body',
    '/settings/diet',
    '/settings/screening',
    '/settings/voice',
    '/settings/sync',
    '/settings/passkeys',
    '/settings/export',
    '/settings/privacy',
    '/settings/terms',
    '/settings/sources',
    '/settings/delete-account',
  ],
  trainer: [
    '/groups/new',
    '/groups/:group',
    '/groups/:group/members',
    '/groups/:group/progress',
    '/groups/:group/progress/:rival',
    '/challenges/new',
  ],
};

let demoUsers: Awaited<ReturnType<typeof seedDemoAccounts>>;
let idsByParameter: Record<string, string>;

test.describe.configure({ mode: 'parallel' });

test.beforeAll(async ({ server }) => {
  // A worker can run this hook several times against its one server.
  demoUsers ??= await seedDemoAccounts(server.backend);
  const { social } = toSocialUser(demoUsers.member);
  const upserts = (await pullRecordChanges(demoUsers.member)).filter(
    (change) => change.type === 'upsert',
  );
  function findRecordId(collection: CollectionName) {
    return upserts.find((upsert) => upsert.collection === collection)!.record.id;
  }
  idsByParameter = {
    ':session': findRecordId('trainingSessions'),
    ':routine': findRecordId('routines'),
    ':report': findRecordId('checkUps'),
    ':result': findRecordId('assessmentResults'),
    ':group': (await toSocialUser(demoUsers.trainer).social.listGroups())[0]!.id,
    ':challenge': (await social.listOpenChallenges())[0]!.id,
    ':rival': (await social.listDuels()).items[0]!.rival!.userId,
    ':duel': (await social.listDuels()).items[0]!.id,
  };
});

async function listSeriousViolations(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(
    page.getByText(/^(Loading|Something went wrong)/).filter({ visible: true }),
  ).toHaveCount(0);
  // A phone's scroll view needs no tab stop.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

for (const path of PUBLIC_PATHS) {
  test(`${path} has no serious accessibility violation`, async ({ page }) => {
    await page.goto(path);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

for (const role of ['member', 'trainer'] as const) {
  test.describe(`for the demo ${role}`, () => {
    let page: Page;
    test.beforeAll(async ({ browser, server }) => {
      page = await (await browser.newContext({ baseURL: server.url })).newPage();
      await openApp(page, demoUsers[role]);
    });
    test.afterAll(() => page.context().close());

    for (const path of PATHS_BY_ROLE[role]) {
      test(`${path} has no serious accessibility violation`, async () => {
        await page.goto(path.replaceAll(/:\w+/g, (parameter) => idsByParameter[parameter]!));

        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
