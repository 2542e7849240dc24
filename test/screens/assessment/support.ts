import type { AssessmentResult } from '@fettle/domain/assessment';
import { createUpsert } from '@fettle/domain/sync';
import { pressButton, renderApp, typeText } from '../support/app.tsx';

export function renderWithResults(path: string, results: AssessmentResult[]) {
  return renderApp(path, {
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
