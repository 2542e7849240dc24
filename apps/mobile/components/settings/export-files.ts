import { listWellnessAges } from '@fettle/domain/assessment';
import { type Instant, sortByKey, toLocalDate } from '@fettle/domain/common';
import { formatCsv, formatSetsCsv } from '@fettle/domain/data-export';
import { createMemberCatalog } from '@fettle/domain/own-exercises';
import { COLLECTION_NAMES, type CollectionName } from '@fettle/domain/sync';
import type { SharedFile } from '../../providers/services/app-services.ts';
import type { UserSession } from '../../providers/user-session.ts';
import type { RecordStore } from '../../storage/record-store.ts';

/**
 * Builds the file with every synced record. Local values, which include the recovery data, are not
 * read. `social` is the response of `GET /social/export`, or `null` if it could not be fetched.
 */
export async function buildJsonExport(
  { account, store }: UserSession,
  social: unknown,
  exportedAt: Instant,
): Promise<SharedFile> {
  const recordsByCollection: Partial<Record<CollectionName, unknown[]>> = {};
  for (const collection of COLLECTION_NAMES) {
    recordsByCollection[collection] = await store.loadRecords(collection);
  }
  const data = {
    formatVersion: 2,
    exportedAt,
    account,
    profile: store.getProfile(),
    ...recordsByCollection,
    wellnessAges: listWellnessAges(account.id, store.getRecords('assessmentResults')),
    social,
  };
  return {
    name: `fettle-${toLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 1),
  };
}

function createCsvFile(tableName: string, content: string): SharedFile {
  return { name: `fettle-${tableName}.csv`, mimeType: 'text/csv', content };
}

export async function buildSetsExport(store: RecordStore): Promise<SharedFile> {
  const catalog = createMemberCatalog(store.getRecords('ownExercises'));
  return createCsvFile('sets', formatSetsCsv(await store.loadRecords('setLogs'), catalog));
}

export async function buildResultsExport(store: RecordStore): Promise<SharedFile> {
  const rows = sortByKey(store.getRecords('assessmentResults'), (result) => result.takenAt);
  return createCsvFile(
    'results',
    formatCsv(rows, [
      'takenAt',
      'domain',
      'testCode',
      'variant',
      'rawValue',
      'unit',
      'score',
      'cameraVerified',
    ]),
  );
}

export async function buildFoodExport(store: RecordStore): Promise<SharedFile> {
  const rows = sortByKey(await store.loadRecords('foodLogs'), (foodLog) => foodLog.date);
  return createCsvFile(
    'food',
    formatCsv(rows, ['date', 'slot', 'name', 'kcal', 'proteinG', 'carbsG', 'fatG', 'offPlan']),
  );
}
