import type { AssessmentResult } from '@fettle/domain/assessment';
import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { pressButton, renderApp, typeText } from '../support/app.tsx';

export function renderWithResults(
  path: string,
  results: AssessmentResult[],
  profile?: Partial<Profile>,
) {
  return renderApp(path, {
    profile,
    changes: results.map((result) => createUpsert('assessmentResults', result)),
  });
}

export async function saveEntry(label: string, text: string) {
  await typeText(label, text);
  await pressButton('Save');
}

export async function listStoredResults(phone: Awaited<ReturnType<typeof renderApp>>) {
  return (await phone.openStoredSession()).store.getRecords('assessmentResults');
}
