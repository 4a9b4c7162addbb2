import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ServerFile } from "../../../attachments/types";
import { useOpenAttachment } from "../../../attachments/useOpenAttachment";
import { Button, Card, Text } from "../../../components";

/** Stands in for the body of a letter that has no text, such as a scan. */
export function DocumentCard({ file }: { file: ServerFile }): ReactElement {
  const { t } = useTranslation("messageDetail");
  const openAttachment = useOpenAttachment();

  return (
    <Card padded>
      <Text color="textSecondary">{t("original.noText")}</Text>
      <Button
        icon="document-text-outline"
        label={t("original.read")}
        onPress={() => openAttachment(file)}
      />
    </Card>
  );
}
