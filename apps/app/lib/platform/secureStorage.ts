/**
 * The keychain or keystore: this device only, never in a backup. On iOS the
 * values survive a reinstall. A key may contain letters, digits, ".", "-" and
 * "_".
 */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
