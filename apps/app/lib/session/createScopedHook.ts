import { useUserScope } from ".";
import type { UserScope } from "./userScope";

/**
 * Returns a hook for one instance per signed-in session. Unlike a context
 * below the overlay host, it is also available inside sheets and dialogs.
 */
export function createScopedHook<Instance extends object>(
  createInstance: (scope: UserScope) => Instance,
): () => Instance {
  const instances = new WeakMap<UserScope, Instance>();

  function getInstance(scope: UserScope): Instance {
    const instance = instances.get(scope) ?? createInstance(scope);
    instances.set(scope, instance);
    return instance;
  }

  return function useInstance() {
    return getInstance(useUserScope());
  };
}
