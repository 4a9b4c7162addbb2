import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react";

import { OverlayProvider } from "../../components";
import { SupportContext } from "../../support/supportContext";
import { SupportDialog } from "../../support/SupportDialog";

/** Dialogs, sheets and toasts, and the support dialog that any error can open. */
export function AppOverlays({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<{ supportCode?: string } | null>(null);
  const openSupport = useCallback(
    (supportCode?: string) => setRequest({ supportCode }),
    [],
  );

  return (
    <SupportContext value={openSupport}>
      <OverlayProvider>
        {children}
        {request && (
          <SupportDialog {...request} onClose={() => setRequest(null)} />
        )}
      </OverlayProvider>
    </SupportContext>
  );
}
