import { type ReactNode, useState } from "react";

import { Screen } from "../../components";
import { useUserScope } from "../../session";
import { USER_KEYS } from "../../session/storageKeys";
import { readJson, writeJson } from "../../storage/jsonStorage";
import { MinorNoticeDialog } from "./MinorNoticeDialog";

/** Shows the notice before `children`, once per sign-in. */
export function MinorNoticeGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { user, storage } = useUserScope();
  const [isNoticeDue, setIsNoticeDue] = useState(
    () => user.isMinor && !readJson(storage, USER_KEYS.hasSeenMinorNotice),
  );

  function dismissNotice(): void {
    writeJson(storage, USER_KEYS.hasSeenMinorNotice, true);
    setIsNoticeDue(false);
  }

  if (!isNoticeDue) return children;
  return (
    <Screen>
      <MinorNoticeDialog visible onClose={dismissNotice} />
    </Screen>
  );
}
