import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

import type { CryptoService } from "../crypto";

export function createNativeCrypto(): CryptoService {
  return {
    // Unlike expo-crypto's getRandomBytes, this never uses Math.random.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createUuid: randomUUID,
    computeSha256: (text) =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
