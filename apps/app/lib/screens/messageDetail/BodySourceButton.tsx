import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { stripBidiControls } from "../../attachments/fileTypes";
import type { ServerFile } from "../../attachments/types";
import { useOpenAttachment } from "../../attachments/useOpenAttachment";
import { Button } from "../../components";

/** Quieter than an attachment row, because the body already shows the file's text. */
export function BodySourceButton({ file }: { file: ServerFile }): ReactElement {
  const { t } = useTranslation("messageDetail");
  const openAttachment = useOpenAttachment();

  return (
    <Button
      variant="text"
      size="compact"
      label={t("original.source", { name: stripBidiControls(file.fileName) })}
      onPress={() => openAttachment(file)}
    />
  );
}
