import { COLLECTION_NAMES } from '@fettle/domain/sync';
import { buildJsonExport } from '@fettle/mobile/components/settings/export-files.ts';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { TEST_INSTANT } from '../support/records/common.ts';
import { SAMPLE_RECORDS, SAMPLE_UPSERTS } from '../support/records/samples.ts';
import { createClientPair } from './support/client.ts';

const [client] = await createClientPair({ changes: SAMPLE_UPSERTS }, await setUpRealBackend());

test.each(COLLECTION_NAMES)('the export has the %s that the server stores', async (collection) => {
  const { content } = await buildJsonExport(client, null, TEST_INSTANT);

  expect(JSON.parse(content)[collection]).toMatchObject([
    { ...SAMPLE_RECORDS[collection], updatedAt: expect.any(String) },
  ]);
});
