import { createHash, randomBytes } from "node:crypto";

export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** For generated secrets only: their 256 random bits need no salt or stretching. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}
