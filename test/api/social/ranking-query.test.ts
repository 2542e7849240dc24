import { selectRanking } from '@fettle/api/social/postgres/rankings';
import { challengeEntries } from '@fettle/db';
import { INCH, KILOGRAM, POUND } from '@fettle/domain/common';
import { rankChallengeEntries } from '@fettle/domain/social';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../../support/backends.ts';
import { insertMembers } from '../../support/bulk-users.ts';
import { createGym } from '../../support/social.ts';

const backend = await setUpRealBackend();

test('the ranking query returns the rows that rankChallengeEntries defines', async () => {
  const { database } = backend;
  const { group, challenge } = await createGym(backend);
  const userIds = await insertMembers(database, group, 8);
  const entryArbitrary = fc.record({
    userId: fc.constantFrom(...userIds),
    value: fc.constantFrom(-2.55, -2.5, 0, 0.25, 0.3, 45.35, 45.359237, 45.4),
    cameraVerified: fc.boolean(),
    shared: fc.boolean(),
    submittedAt: fc.constantFrom('2027-01-07T09:00:00.000Z', '2027-01-08T09:00:00.000Z'),
  });
  const queryArbitrary = fc.record({
    challengeId: fc.constant(challenge.id),
    viewerId: fc.constantFrom(...userIds),
    board: fc.constantFrom('all', 'verified'),
    higherIsBetter: fc.boolean(),
    unit: fc.constantFrom(KILOGRAM, POUND, INCH),
    offset: fc.nat(4),
    limit: fc.integer({ min: 1, max: 8 }),
  });

  await fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
      queryArbitrary,
      async (samples, query) => {
        const entries = samples.map((sample) => ({
          ...sample,
          id: crypto.randomUUID(),
          challengeId: challenge.id,
          groupId: group.id,
        }));
        await database.delete(challengeEntries);
        await database.insert(challengeEntries).values(entries);

        const expectedRows = rankChallengeEntries(entries, query);
        expect(await selectRanking(database, query)).toMatchObject({
          rows: expectedRows.slice(query.offset, query.offset + query.limit),
          rowCount: expectedRows.length,
          ownRow: expectedRows.find((row) => row.userId === query.viewerId) ?? null,
        });
      },
    ),
  );
});
