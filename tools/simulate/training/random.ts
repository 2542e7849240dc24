/** Returns a seeded generator of standard normal values (mulberry32 and Box-Muller). */
export function createNormalSampler(seed: number): () => number {
  let state = seed;

  function sampleUniform(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), 1 | state);
    hash = (hash + Math.imul(hash ^ (hash >>> 7), 61 | hash)) ^ hash;
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }

  return () =>
    Math.sqrt(-2 * Math.log(1 - sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
}
