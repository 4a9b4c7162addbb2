import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/SessionProvider";
import { NewPinEntry } from "../pin/NewPinEntry";
import { EntryScreen } from "./EntryScreen";

export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation("session");
  const session = useSession();

  return (
    <EntryScreen>
      <NewPinEntry
        hasBrandMark
        title={t("pin.choose")}
        onConfirm={session.completePinSetup}
      />
    </EntryScreen>
  );
}
