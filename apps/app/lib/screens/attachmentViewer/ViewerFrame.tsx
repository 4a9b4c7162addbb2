import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { FileMetadata } from "../../attachments/types";
import { useFileDescription } from "../../attachments/useFileDescription";
import { HeaderBar, IconButton, Screen, ScrollScreen } from "../../components";
import { goBack } from "../../navigation/goBack";

interface ViewerFrameProps {
  file: FileMetadata;
  /** Absent until the file is on the device. */
  onShare?: () => void;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ViewerFrame({
  file,
  onShare,
  isScrollable = false,
  children,
}: ViewerFrameProps): ReactElement {
  const { t } = useTranslation("attachments");
  const describeFile = useFileDescription();
  const header = (
    <HeaderBar
      onBack={goBack}
      title={file.fileName}
      subtitle={describeFile(file)}
      trailing={
        onShare && (
          <IconButton
            icon="share-outline"
            label={t("share")}
            onPress={onShare}
          />
        )
      }
    />
  );

  if (isScrollable) {
    return <ScrollScreen header={header}>{children}</ScrollScreen>;
  }
  return (
    <Screen>
      {header}
      {children}
    </Screen>
  );
}
