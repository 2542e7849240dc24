export const DELETION_CONFIRMATION_WORD = 'DELETE';

/** The erasure job runs after this delay, which leaves time for retries within 30 days. */
export const ERASURE_DELAY_DAYS = 7;

/** Shown before deletion, in the app and on the web page. */
export const DELETION_CONSEQUENCES = [
  'You are signed out on every phone and can’t sign in again.',
  'You leave every group and ranking, and your duels expire.',
  'Groups that you run are closed.',
  'Your tests, workouts, meals and scans are erased within 30 days.',
];

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION_WORD;
}
