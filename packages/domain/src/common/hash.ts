/** Returns a 32-bit hash of `values`. They are not objects, because PostgreSQL reorders keys. */
export function hashValues(values: readonly (number | boolean | string | null)[]): number {
  const text = values.join();
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  }
  return hash;
}
