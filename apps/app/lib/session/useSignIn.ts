import { useState } from "react";

import type { EidMethod } from "../api/generated/schema";
import { reportError } from "../errors/reportError";
import { useLanguage } from "../i18n";
import { useServices } from "../platform/ServicesProvider";
import { useSession } from "./SessionProvider";

interface SignInControls {
  /** The method of the sign-in that is in progress. */
  pendingMethod: EidMethod | null;
  error: unknown;
  startSignIn: (method: EidMethod) => void;
  retrySignIn: () => void;
}

export function useSignIn(): SignInControls {
  const session = useSession();
  const language = useLanguage();
  const { crashReporter } = useServices();
  const [pendingMethod, setPendingMethod] = useState<EidMethod | null>(null);
  const [failure, setFailure] = useState<{
    method: EidMethod;
    error: unknown;
  } | null>(null);

  async function runSignIn(method: EidMethod): Promise<void> {
    setPendingMethod(method);
    setFailure(null);
    try {
      await session.signIn({ method, language });
    } catch (error) {
      reportError(crashReporter, error);
      setFailure({ method, error });
    } finally {
      setPendingMethod(null);
    }
  }

  return {
    pendingMethod,
    error: failure?.error,
    startSignIn: (method) => void runSignIn(method),
    retrySignIn: () => void runSignIn(failure?.method ?? "current"),
  };
}
