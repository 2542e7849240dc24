import type { z } from 'zod';

/** Returns a prompt line for each field, because a self-hosted model may never see the schema. */
export function describeFields(fields: Record<string, z.ZodType>): string[] {
  return Object.entries(fields).map(([name, field]) => `- "${name}": ${field.description}`);
}
