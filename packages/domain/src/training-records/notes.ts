import { z } from 'zod';
import { buildTextSchema } from '../common/index.ts';
import { MAX_NOTE_LENGTH } from './sessions.ts';

/** Parses a typed note. A blank one becomes `null`, which clears the stored note. */
export const noteInputSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(buildTextSchema(MAX_NOTE_LENGTH).nullable());
