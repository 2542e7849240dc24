import { z } from 'zod';
import { describeFirstIssue } from '../common/index.ts';
import { restoreUnknownFields } from './unknown-fields.ts';
import { InvalidChangeError } from './validation.ts';

type Fields = Record<PropertyKey, unknown>;
type Issue = z.core.$ZodIssue;

export function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  let value = root;
  for (const key of path) value = (value as Fields | undefined)?.[key];
  return value;
}

/** Identifies `issue` across edits of `root`, which can move an array element. */
function getIssueKey({ code, path }: Issue, root: unknown): string {
  const value = getValueAtPath(root, path);
  const fieldNames = path.filter((key) => typeof key === 'string');
  return JSON.stringify([code, fieldNames, typeof value === 'object' ? null : value]);
}

/** Returns the `issues` of `input` that are not caused by a value of `stored`. */
function listNewIssues(
  schema: z.ZodObject,
  issues: readonly Issue[],
  input: Fields,
  stored: Fields,
): Issue[] {
  const storedIssues = schema.safeParse(stored).error?.issues ?? [];
  const storedKeys = storedIssues.map((issue) => getIssueKey(issue, stored));
  // A list with an unknown item can be longer than this release allows.
  const listPaths = storedIssues.map(({ path }) => path.slice(0, -1).join());
  return issues.filter(
    (issue) =>
      !storedKeys.includes(getIssueKey(issue, input)) &&
      !(issue.code === 'too_big' && listPaths.includes(issue.path.join())),
  );
}

/**
 * Validates `input`, an edit of `stored`. The fields and values in `stored` that `schema` does not
 * allow come from a newer release, and are preserved. Throws `InvalidChangeError`.
 */
export function parseEdit<Schema extends z.ZodObject>(
  schema: Schema,
  input: Fields,
  stored: Fields | undefined,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return restoreUnknownFields(result.data, input, stored);

  const { error } = result;
  const issues = stored ? listNewIssues(schema, error.issues, input, stored) : error.issues;
  if (issues.length > 0) throw new InvalidChangeError(describeFirstIssue(new z.ZodError(issues)));

  const fields: Fields = {};
  for (const [name, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
    if (name in input) fields[name] = fieldSchema.safeParse(input[name]).data ?? input[name];
  }
  return restoreUnknownFields(fields as z.output<Schema>, input, stored);
}
