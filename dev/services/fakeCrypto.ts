import type { CryptoService } from "../../apps/app/lib/platform/crypto";

export async function computeSha256Bytes(text: string): Promise<Uint8Array> {
  const content = new TextEncoder().encode(text);
  return new Uint8Array(await crypto.subtle.digest("SHA-256", content));
}

/** Real cryptography, from the Web Crypto API of Node or the browser. */
export function createFakeCrypto(): CryptoService {
  return {
    getRandomBytes: (byteCount) =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => crypto.randomUUID(),
    async computeSha256(text) {
      const digest = await computeSha256Bytes(text);
      return Array.from(digest, (byte) =>
        byte.toString(16).padStart(2, "0"),
      ).join("");
    },
  };
}
