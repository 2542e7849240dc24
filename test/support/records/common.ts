export const TEST_DATE = '2027-01-07';
export const TEST_INSTANT = '2027-01-07T08:00:00.000Z';

export function buildRecordFields() {
  return { id: crypto.randomUUID(), updatedAt: TEST_INSTANT };
}
