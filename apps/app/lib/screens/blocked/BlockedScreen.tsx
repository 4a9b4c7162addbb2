import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, StatusView } from "../../components";
import { AppError, describeError } from "../../errors";
import { useOpenSupport } from "../../support/supportContext";
import { EntryScreen } from "../setup/EntryScreen";
import { SignInActions } from "../welcome/SignInActions";

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation("session");
  const openSupport = useOpenSupport();
  const { title, message, supportCode, icon } = describeError(
    new AppError("device_blocked"),
  );

  return (
    <EntryScreen>
      <StatusView
        title={title}
        message={message}
        supportCode={supportCode}
        icon={icon}
        tone="danger"
      />
      <View>
        <SignInActions label={t("signInAgainWithEid")} />
        <Button
          variant="text"
          label={t("support.contact")}
          onPress={() => openSupport(supportCode)}
        />
      </View>
    </EntryScreen>
  );
}
