import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, RowSection, ScreenTitle, ScrollScreen } from "../../components";
import { ErrorView } from "../../errors";
import { FolderSkeletons } from "../../folders/FolderSkeletons";
import { useFolders } from "../../folders/queries";
import { MailboxHeader } from "../../mailboxes/MailboxHeader";
import { ReadOnlyBanner } from "../../mailboxes/ReadOnlyBanner";
import {
  useActiveMailboxId,
  useCanWrite,
} from "../../mailboxes/useActiveMailbox";
import { OfflineBanner } from "../../query";
import { spacing } from "../../theme";
import { EditFolderButton } from "./EditFolderButton";
import { FolderRow } from "./FolderRow";
import { NewFolderRow } from "./NewFolderRow";

export function FoldersScreen(): ReactElement {
  const { t } = useTranslation("navigation");
  const { data: folders, error, dataUpdatedAt, refetch } = useFolders();
  const canWrite = useCanWrite();
  // As a key, it closes the dialog when a notification switches the mailbox.
  const mailboxId = useActiveMailboxId();

  return (
    <ScrollScreen contentStyle={styles.content}>
      <MailboxHeader />
      <ScreenTitle>{t("tab.folders")}</ScreenTitle>
      <ReadOnlyBanner />
      {!folders && !error && (
        <Card>
          <FolderSkeletons />
        </Card>
      )}
      {!folders && !!error && (
        <ErrorView error={error} onRetry={() => void refetch()} />
      )}
      {folders && (
        <>
          <OfflineBanner savedAt={dataUpdatedAt} />
          <RowSection leading="icon">
            {folders
              .filter(({ system }) => system)
              .map((folder) => (
                <FolderRow key={folder.id} folder={folder} />
              ))}
          </RowSection>
          <RowSection leading="icon" title={t("yourFolders")}>
            {folders
              .filter(({ system }) => !system)
              .map((folder) => (
                <FolderRow
                  key={folder.id}
                  folder={folder}
                  action={
                    canWrite && (
                      <EditFolderButton variant="plain" folder={folder} />
                    )
                  }
                />
              ))}
            {canWrite && <NewFolderRow key={mailboxId} />}
          </RowSection>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
