type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function listFieldNames(value: unknown): string[] {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([name, child]) => [name, ...listFieldNames(child)]);
}

function restoreFields(parsed: unknown, input: unknown, fieldNames: ReadonlySet<string>): unknown {
  if (!isObject(parsed) || !isObject(input)) return parsed;
  if (Array.isArray(parsed)) {
    return parsed.map((item, index) => restoreFields(item, input[index], fieldNames));
  }
  const restored = { ...parsed };
  for (const [name, value] of Object.entries(input)) {
    if (name in parsed) restored[name] = restoreFields(parsed[name], value, fieldNames);
    else if (fieldNames.has(name)) restored[name] = value;
  }
  return restored;
}

/**
 * Adds to `parsed` the fields, at any depth, that its schema removed from `input` and that occur in
 * `stored`. A newer release wrote those. Any other unknown field of `input` stays removed.
 */
export function restoreUnknownFields<Value>(parsed: Value, input: unknown, stored: unknown): Value {
  return restoreFields(parsed, input, new Set(listFieldNames(stored))) as Value;
}

/** Returns the names of the fields, at any depth, that `original` sets and that `copy` omits. */
export function listOmittedFields(original: unknown, copy: unknown): string[] {
  if (!isObject(original) || !isObject(copy)) return [];
  return Object.entries(original).flatMap(([name, value]) => {
    if (name in copy) return listOmittedFields(value, copy[name]);
    return value === null || value === undefined || Array.isArray(original) ? [] : [name];
  });
}
