import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getFileIcon, getFileKind } from "../../attachments/fileTypes";
import type { LocalFile } from "../../attachments/types";
import { useShareAction } from "../../attachments/useShareAction";
import { Button, StatusView } from "../../components";
import { AppError, ErrorView } from "../../errors";
import { useServices } from "../../platform/ServicesProvider";
import { ImageViewer } from "./ImageViewer";
import { PasswordForm } from "./PasswordForm";
import { PdfViewer } from "./PdfViewer";
import { ViewerFrame } from "./ViewerFrame";

type ViewerStatus = "displaying" | "passwordRequired" | "failed";

interface FileViewerProps {
  file: LocalFile;
  onRetry: () => void;
}

export function FileViewer({ file, onRetry }: FileViewerProps): ReactElement {
  const { t } = useTranslation("attachments");
  const { files, sharing } = useServices();
  const [status, setStatus] = useState<ViewerStatus>("displaying");
  const [password, setPassword] = useState<string>();
  const { path, fileName, mimeType } = file;
  const shareFile = useShareAction(() =>
    sharing.shareFile({ path, fileName, mimeType }),
  );
  const kind = getFileKind(mimeType);

  function submitPassword(value: string): void {
    setPassword(value);
    setStatus("displaying");
  }

  function renderContent(): ReactElement {
    if (status === "failed") {
      return (
        <ErrorView
          error={new AppError("file_not_displayable")}
          onRetry={onRetry}
        >
          <Button
            variant="text"
            label={t("openElsewhere")}
            onPress={shareFile}
          />
        </ErrorView>
      );
    }
    if (status === "passwordRequired") {
      return (
        <PasswordForm
          wasRejected={password !== undefined}
          onSubmit={submitPassword}
        />
      );
    }
    switch (kind) {
      case "pdf":
        return (
          <PdfViewer
            uri={files.getUri(path)}
            password={password}
            onPasswordRequired={() => setStatus("passwordRequired")}
            onError={() => setStatus("failed")}
          />
        );
      case "image":
        return (
          <ImageViewer
            uri={files.getUri(path)}
            label={fileName}
            onError={() => setStatus("failed")}
          />
        );
      case "other":
        return (
          <StatusView
            icon={getFileIcon(mimeType)}
            title={t("noPreview.title")}
            message={t("noPreview.message")}
          >
            <Button
              icon="share-outline"
              label={t("openElsewhere")}
              onPress={shareFile}
            />
          </StatusView>
        );
    }
  }

  return (
    <ViewerFrame
      file={file}
      onShare={shareFile}
      isScrollable={kind === "other" || status !== "displaying"}
    >
      {renderContent()}
    </ViewerFrame>
  );
}
