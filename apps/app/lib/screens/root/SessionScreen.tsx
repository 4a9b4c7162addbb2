import type { ReactElement } from "react";

import { ScrollScreen } from "../../components";
import { AppError, ErrorView } from "../../errors";
import { useSession, useSessionState } from "../../session/SessionProvider";
import type { SessionStatus } from "../../session/sessionState";
import { BlockedScreen } from "../blocked/BlockedScreen";
import { BiometricSetupScreen } from "../setup/BiometricSetupScreen";
import { NotificationSetupScreen } from "../setup/NotificationSetupScreen";
import { PinSetupScreen } from "../setup/PinSetupScreen";
import { UnlockScreen } from "../unlock/UnlockScreen";
import { WelcomeScreen } from "../welcome/WelcomeScreen";

interface SessionScreenProps {
  status: Exclude<SessionStatus, "loading" | "unlocked">;
}

/** These screens are not routes, so no link or Back press can skip one. */
export function SessionScreen({ status }: SessionScreenProps): ReactElement {
  const session = useSession();
  const reason = useSessionState((state) => state.signedOutReason);

  switch (status) {
    case "signedOut":
      if (reason === "device_blocked") return <BlockedScreen />;
      return <WelcomeScreen signedOutReason={reason} />;
    case "pinSetup":
      return <PinSetupScreen />;
    case "biometricSetup":
      return <BiometricSetupScreen />;
    case "notificationSetup":
      return <NotificationSetupScreen />;
    case "locked":
      return <UnlockScreen />;
    case "launchFailed":
      return (
        <ScrollScreen>
          <ErrorView
            error={new AppError("storage_failed")}
            onRetry={session.launchSession}
          />
        </ScrollScreen>
      );
  }
}
