import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, useToast } from "../../components";
import { FolderNameDialog } from "../../folders/FolderNameDialog";
import { useFolderActions } from "../../folders/useFolderActions";

export function NewFolderRow(): ReactElement {
  const { t } = useTranslation("folders");
  const { showToast } = useToast();
  const { createFolder } = useFolderActions();
  const [isCreating, setIsCreating] = useState(false);

  async function submitName(name: string): Promise<void> {
    await createFolder(name);
    showToast({ message: t("toast.created", { name }) });
  }

  return (
    <>
      <ListRow
        tone="primary"
        icon="add-circle-outline"
        title={t("newFolder")}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <FolderNameDialog
          title={t("newFolder")}
          submitLabel={t("create")}
          onSubmit={submitName}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
