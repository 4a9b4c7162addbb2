export interface CryptoService {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** The SHA-256 digest of `text` in UTF-8, as lower-case hex. */
  computeSha256(text: string): Promise<string>;
}
