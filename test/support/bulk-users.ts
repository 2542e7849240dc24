import { type Database, groupMembers, profiles, users } from '@fettle/db';
import { eq } from 'drizzle-orm';

/** Keeps each statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

export async function insertInBatches<Row>(
  rows: Row[],
  insertBatch: (batch: Row[]) => Promise<unknown>,
) {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await insertBatch(rows.slice(offset, offset + BATCH_SIZE));
  }
}

/** Inserts `userCount` users with copies of the profile of `templateUserId`. Returns their ids. */
export async function insertUsers(database: Database, templateUserId: string, userCount: number) {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(eq(profiles.userId, templateUserId));
  const userIds: string[] = Array.from({ length: userCount }, () => crypto.randomUUID());
  const userFields = { name: '', emailVerified: true, birthDate: '1990-01-01' };
  await insertInBatches(userIds, async (batch) => {
    await database
      .insert(users)
      .values(batch.map((id) => ({ ...userFields, id, email: `${id}@example.com` })));
    await database.insert(profiles).values(batch.map((userId) => ({ ...profile!, userId })));
  });
  return userIds;
}

/** Inserts `memberCount` new users as members of `group`. Returns their ids. */
export async function insertMembers(
  database: Database,
  group: { id: string; ownerId: string },
  memberCount: number,
) {
  const userIds = await insertUsers(database, group.ownerId, memberCount);
  const joinedAt = new Date().toISOString();
  const memberships = userIds.map((userId) => ({ groupId: group.id, userId, joinedAt }));
  await insertInBatches(memberships, (batch) => database.insert(groupMembers).values(batch));
  return userIds;
}
