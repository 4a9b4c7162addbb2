import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { HeaderBar, useToast } from "../../components";
import { useSession } from "../../session/SessionProvider";
import { CurrentPinEntry } from "../pin/CurrentPinEntry";
import { NewPinEntry } from "../pin/NewPinEntry";
import { EntryScreen } from "../setup/EntryScreen";
import { returnToSettings } from "./returnToSettings";

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation(["settings", "session"]);
  const session = useSession();
  const { showToast } = useToast();
  const [isVerified, setIsVerified] = useState(false);
  // The tab keeps this screen mounted; the verification must not stay with it.
  useFocusEffect(useCallback(() => () => setIsVerified(false), []));

  async function saveNewPin(pin: string): Promise<void> {
    await session.changePin(pin);
    showToast({ message: t("pin.changed") });
    returnToSettings();
  }

  return (
    <EntryScreen
      header={<HeaderBar onBack={returnToSettings} title={t("pin.change")} />}
    >
      {isVerified ? (
        <NewPinEntry
          title={t("session:pin.chooseNew")}
          onConfirm={saveNewPin}
        />
      ) : (
        <CurrentPinEntry
          title={t("session:pin.enterCurrent")}
          checkPin={session.checkPin}
          onCorrect={() => setIsVerified(true)}
        />
      )}
    </EntryScreen>
  );
}
