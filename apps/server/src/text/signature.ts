/** The length of `search_texts.signature`. Stored signatures depend on all of this file. */
const SIGNATURE_BITS = 2048;

const SET_BIT = "1".charCodeAt(0);
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function getBitIndex(text: string, start: number, length: number): number {
  let hash = FNV_OFFSET;
  for (let index = start; index < start + length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 16) % SIGNATURE_BITS;
}

/**
 * A Bloom filter of every run of two and three characters in `words`, as a
 * PostgreSQL bit string. The signature of a text has every bit that the
 * signature of a part of it has, so a missing bit rules a match out.
 */
export function createSignature(words: string[]): string {
  const bits = Buffer.alloc(SIGNATURE_BITS, "0");
  for (const word of new Set(words)) {
    for (const length of [2, 3]) {
      for (let start = 0; start + length <= word.length; start++) {
        bits[getBitIndex(word, start, length)] = SET_BIT;
      }
    }
  }
  return bits.toString();
}
