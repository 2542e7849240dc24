import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const SET_INDEX_DIGIT_COUNT = 4;

/** Returns a name-based UUID of version 8, which every phone derives alike. */
export function deriveId(name: string): string {
  const hash = bytesToHex(sha256(utf8ToBytes(name)));
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function deriveGenerationId(name: string, generation: number): string {
  return deriveId(`${generation} ${name}`);
}

export function hasDeletedId(name: string, deletedIds: ReadonlySet<string>): boolean {
  return deletedIds.has(deriveGenerationId(name, 0));
}

/** Returns the first id for `name` outside `deletedIds`, because a deletion is final. */
export function deriveUndeletedId(name: string, deletedIds: ReadonlySet<string>): string {
  for (let generation = 0; ; generation++) {
    const id = deriveGenerationId(name, generation);
    if (!deletedIds.has(id)) return id;
  }
}

export function deriveSetId(sessionId: string, setIndex: number): string {
  const suffix = setIndex.toString(16).padStart(SET_INDEX_DIGIT_COUNT, '0');
  return sessionId.slice(0, -SET_INDEX_DIGIT_COUNT) + suffix;
}
