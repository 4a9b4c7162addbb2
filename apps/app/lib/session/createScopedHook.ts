import type { Services } from "../platform/services";
import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from ".";
import type { UserScope } from "./userScope";

/**
 * Returns a hook for one instance per signed-in session. Unlike a context
 * below the overlay host, it is also available inside sheets and dialogs.
 */
export function createScopedHook<Instance extends object>(
  createInstance: (scope: UserScope, services: Services) => Instance,
): () => Instance {
  const instances = new WeakMap<UserScope, Instance>();

  function getInstance(scope: UserScope, services: Services): Instance {
    const instance = instances.get(scope) ?? createInstance(scope, services);
    instances.set(scope, instance);
    return instance;
  }

  return function useInstance() {
    return getInstance(useUserScope(), useServices());
  };
}
