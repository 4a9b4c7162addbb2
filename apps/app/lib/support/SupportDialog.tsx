import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, FieldError, Text } from "../components";
import { useIsNarrow } from "../hooks";
import { useServices } from "../platform/ServicesProvider";
import { useServiceInfo } from "./useServiceInfo";

interface SupportDialogProps {
  supportCode?: string;
  onClose: () => void;
}

export function SupportDialog({
  supportCode,
  onClose,
}: SupportDialogProps): ReactElement {
  const { t } = useTranslation(["session", "common"]);
  const { links } = useServices();
  const phoneNumber = useServiceInfo()?.supportPhone;
  const isNarrow = useIsNarrow();
  const [hasCallFailed, setHasCallFailed] = useState(false);

  function callSupport(number: string): void {
    links
      .openUrl(`tel:${number.replace(/[^\d+]/g, "")}`)
      .catch(() => setHasCallFailed(true));
  }

  return (
    <Dialog
      visible
      onClose={onClose}
      icon="call-outline"
      title={t("support.contact")}
      message={
        supportCode
          ? t("support.messageWithCode", { code: supportCode })
          : t("support.message")
      }
      actions={
        <>
          {phoneNumber && (
            <Button
              label={t("support.call")}
              onPress={() => callSupport(phoneNumber)}
            />
          )}
          <Button variant="tonal" label={t("common:close")} onPress={onClose} />
        </>
      }
    >
      <Text selectable variant={isNarrow ? "small" : "body"} weight="semibold">
        {phoneNumber ?? t("support.numberMissing")}
      </Text>
      {hasCallFailed && <FieldError message={t("support.cannotCall")} />}
    </Dialog>
  );
}
