import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { useStore } from "zustand";

import { useServices } from "../platform/ServicesProvider";
import { createSession, type Session } from "./session";
import type { SessionState } from "./sessionState";

const SessionReactContext = createContext<Session | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    const unsubscribe = session.watchLifecycle();
    void session.launchSession();
    return unsubscribe;
  }, [session]);

  return <SessionReactContext value={session}>{children}</SessionReactContext>;
}

export function useSession(): Session {
  const session = use(SessionReactContext);
  if (!session) {
    throw new Error("useSession requires a SessionProvider ancestor.");
  }
  return session;
}

export function useSessionState<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useSession().store, selector);
}

/** While it is true, the signed-in screens stay mounted but are hidden. */
export function useIsLocked(): boolean {
  return useSessionState(({ status }) => status !== "unlocked");
}
