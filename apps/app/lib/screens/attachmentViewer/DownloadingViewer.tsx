import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getFileIcon } from "../../attachments/fileTypes";
import type { ServerFile } from "../../attachments/types";
import { useDownload } from "../../attachments/useDownload";
import { Button, ProgressBar, StatusView, Text } from "../../components";
import { ErrorView } from "../../errors";
import { useFormatter } from "../../i18n";
import { goBack } from "../../navigation/goBack";
import { spacing } from "../../theme";
import { FileViewer } from "./FileViewer";
import { ViewerFrame } from "./ViewerFrame";

export function DownloadingViewer({
  file,
}: {
  file: ServerFile;
}): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const { formatFileSize } = useFormatter();
  const { path, error, transferredBytes, retryDownload } = useDownload(file);

  if (path) {
    return <FileViewer file={{ ...file, path }} onRetry={retryDownload} />;
  }

  return (
    <ViewerFrame file={file} isScrollable>
      {error ? (
        <ErrorView error={error} onRetry={retryDownload} />
      ) : (
        <StatusView
          icon={getFileIcon(file.mimeType)}
          title={t("download.title")}
        >
          <View style={styles.progress}>
            <ProgressBar
              label={t("download.title")}
              progress={transferredBytes / Math.max(file.sizeBytes, 1)}
            />
            <Text variant="small" color="textSecondary" align="center">
              {t("download.progress", {
                transferred: formatFileSize(transferredBytes),
                total: formatFileSize(file.sizeBytes),
              })}
            </Text>
          </View>
          <Button variant="tonal" label={t("common:cancel")} onPress={goBack} />
        </StatusView>
      )}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: spacing.lg } });
