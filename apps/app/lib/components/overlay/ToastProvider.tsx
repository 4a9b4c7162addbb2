import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";

import { IsBehindLockContext } from "../../hooks";
import { useServices } from "../../platform/ServicesProvider";
import { Toast, type ToastOptions } from "./Toast";

const TIMEOUT_MS = 4000;
const EXTENDED_TIMEOUT_MS = 10_000;

interface ToastControls {
  /** Replaces the current toast, if any. */
  showToast: (options: ToastOptions) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { haptics, screenReader } = useServices();
  const isBehindLock = use(IsBehindLockContext);
  const [toast, setToast] = useState<ToastOptions | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(options) {
        setToast(options);
        haptics.playEffect(options.supportCode ? "error" : "success");
      },
    }),
    [haptics],
  );

  useEffect(() => {
    // Behind the lock a toast waits, so that it is neither spoken nor missed.
    if (!toast || isBehindLock) return;
    screenReader.announceMessage(toast.message);
    const timeoutMs =
      toast.action || toast.supportCode ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast, isBehindLock, screenReader]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) {
    throw new Error("useToast requires an OverlayProvider ancestor.");
  }
  return controls;
}
