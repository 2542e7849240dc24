const MAX_FILE_MEGABYTES = 20;

export const EXPORT_AGAIN_ADVICE =
  'Export it again, and choose it without saving it in a spreadsheet.';

/** A file of which nothing can be imported. `message` is shown to the member. */
export class WorkoutExportError extends Error {
  override name = 'WorkoutExportError';
}

export function validateExportSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_MEGABYTES * 1_000_000) return;
  throw new WorkoutExportError(
    `This file is over ${MAX_FILE_MEGABYTES} MB, which is the most Fettle can import.`,
  );
}
