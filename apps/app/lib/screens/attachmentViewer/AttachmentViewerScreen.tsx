import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenedFile } from "../../attachments/useOpenAttachment";
import { HeaderBar, ScrollScreen, StatusView } from "../../components";
import { goBack } from "../../navigation/goBack";
import { DownloadingViewer } from "./DownloadingViewer";
import { LocalFileViewer } from "./LocalFileViewer";

export function AttachmentViewerScreen(): ReactElement {
  const { t } = useTranslation("attachments");
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useOpenedFile(id);

  if (!file) {
    return (
      <ScrollScreen header={<HeaderBar onBack={goBack} />}>
        <StatusView
          icon="document-outline"
          title={t("unknownFile.title")}
          message={t("unknownFile.message")}
        />
      </ScrollScreen>
    );
  }
  return "path" in file ? (
    <LocalFileViewer key={id} file={file} />
  ) : (
    <DownloadingViewer key={id} file={file} />
  );
}
