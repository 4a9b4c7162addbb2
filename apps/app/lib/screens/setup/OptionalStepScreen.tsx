import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  DoubleTapGuard,
  type IconName,
  StatusView,
} from "../../components";
import { useErrorToast } from "../../errors";
import { useAnnouncement } from "../../hooks";
import { useSession } from "../../session/SessionProvider";
import type { OptionalSetupStep } from "../../session/setup";
import { EntryScreen } from "./EntryScreen";

interface OptionalStepScreenProps {
  step: OptionalSetupStep;
  icon: IconName;
  title: string;
  message: string;
  acceptLabel: string;
  /** Resolves with false to stay on the step. */
  onAccept: () => Promise<boolean>;
}

export function OptionalStepScreen({
  step,
  acceptLabel,
  onAccept,
  ...statusProps
}: OptionalStepScreenProps): ReactElement {
  const { t } = useTranslation("session");
  const session = useSession();
  const showError = useErrorToast();
  const [isPending, setIsPending] = useState(false);
  useAnnouncement(statusProps.title);

  function completeStep(): void {
    session.completeSetupStep(step).catch(showError);
  }

  async function acceptStep(): Promise<void> {
    setIsPending(true);
    try {
      if (await onAccept()) completeStep();
    } catch (error) {
      showError(error, acceptStep);
    } finally {
      setIsPending(false);
    }
  }

  return (
    <EntryScreen>
      <StatusView {...statusProps} />
      <View>
        <Button label={acceptLabel} loading={isPending} onPress={acceptStep} />
        <Button variant="text" label={t("notNow")} onPress={completeStep} />
        <DoubleTapGuard key={step} />
      </View>
    </EntryScreen>
  );
}
