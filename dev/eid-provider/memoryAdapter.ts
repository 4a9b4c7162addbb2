import type { Adapter, AdapterPayload } from "oidc-provider";

/**
 * The store of one model. The provider checks expiry itself. Its built-in store
 * would print a warning at every start.
 */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();

  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) =>
      [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async (userCode) =>
      [...payloads.values()].find((payload) => payload.userCode === userCode),
    async consume(id) {
      const payload = payloads.get(id);
      if (payload) payload.consumed = Math.floor(Date.now() / 1000);
    },
    destroy: async (id) => void payloads.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) payloads.delete(id);
      }
    },
  };
}
