import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog, ListRow } from "../../components";
import { useDeviceOnlyDraftCount } from "../../drafts/useDeviceOnlyDraftCount";
import { useErrorToast } from "../../errors";
import { useSession } from "../../session/SessionProvider";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings");
  const session = useSession();
  const showError = useErrorToast();
  const draftCount = useDeviceOnlyDraftCount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        tone="danger"
        icon="log-out-outline"
        title={t("signOut.action")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        destructive
        scrollsActions={draftCount > 0}
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        icon="log-out-outline"
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        onConfirm={() => void session.signOut().catch(showError)}
      >
        {draftCount > 0 && (
          <Banner
            tone="warning"
            icon="warning-outline"
            title={t("signOut.drafts", { count: draftCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
