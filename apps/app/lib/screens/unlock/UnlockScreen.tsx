import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";

import { Button, Dialog } from "../../components";
import { useBackHandler } from "../../hooks";
import { useSession } from "../../session/SessionProvider";
import { CurrentPinEntry } from "../pin/CurrentPinEntry";
import { EntryScreen } from "../setup/EntryScreen";
import { SignInActions } from "../welcome/SignInActions";
import { useBiometricUnlock } from "./useBiometricUnlock";

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation(["session", "common"]);
  const session = useSession();
  const { biometricKey, hasEnrolmentChanged } = useBiometricUnlock();
  const [isForgotPinVisible, setIsForgotPinVisible] = useState(false);
  const closeForgotPin = (): void => setIsForgotPinVisible(false);
  // Back leaves the app; it must not reach the screens under the lock.
  useBackHandler(true, () => BackHandler.exitApp());

  return (
    <EntryScreen>
      <CurrentPinEntry
        hasBrandMark
        title={t("pin.enter")}
        hint={hasEnrolmentChanged ? t("biometrics.changed") : undefined}
        extraKey={biometricKey}
        checkPin={session.unlockWithPin}
      />
      <Button
        variant="text"
        label={t("pin.forgot")}
        onPress={() => setIsForgotPinVisible(true)}
      />
      <Dialog
        visible={isForgotPinVisible}
        onClose={closeForgotPin}
        icon="key-outline"
        title={t("pin.forgot")}
        message={t("pin.forgotMessage")}
        actions={
          <>
            <SignInActions label={t("signIn")} />
            <Button
              variant="tonal"
              label={t("common:cancel")}
              onPress={closeForgotPin}
            />
          </>
        }
      />
    </EntryScreen>
  );
}
