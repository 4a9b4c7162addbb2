import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from "node:crypto";

import type { Config } from "../config.js";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Keyed, because ten digits can be enumerated. */
export function hashNationalId(config: Config, nationalId: string): string {
  return createHmac("sha256", config.nationalIdHmacKey)
    .update(nationalId)
    .digest("base64url");
}

export function encryptNationalId(config: Config, nationalId: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, config.nationalIdEncryptionKey, nonce);
  const encrypted = Buffer.concat([cipher.update(nationalId), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString(
    "base64url",
  );
}

export function decryptNationalId(config: Config, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, "base64url");
  const decipher = createDecipheriv(
    CIPHER,
    config.nationalIdEncryptionKey,
    bytes.subarray(0, NONCE_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  const encrypted = bytes.subarray(NONCE_BYTES + TAG_BYTES);
  return Buffer.concat([
    decipher.update(encrypted),
    decipher.final(),
  ]).toString();
}

export function maskNationalId(nationalId: string): string {
  return `${nationalId.slice(0, 6)}-••••`;
}
