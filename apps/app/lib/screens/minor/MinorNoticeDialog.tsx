import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, Text } from "../../components";

interface MinorNoticeDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function MinorNoticeDialog(props: MinorNoticeDialogProps): ReactElement {
  const { t } = useTranslation("session");

  return (
    <Dialog
      {...props}
      icon="information-circle-outline"
      title={t("minor.title")}
      message={t("minor.before")}
      actions={<Button label={t("minor.confirm")} onPress={props.onClose} />}
    >
      <Text color="textSecondary">{t("minor.after")}</Text>
    </Dialog>
  );
}
