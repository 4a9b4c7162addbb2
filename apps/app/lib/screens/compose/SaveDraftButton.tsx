import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import { useSaveDraft } from "./useSaveDraft";
import { useShowSentFolder } from "./useShowSentFolder";

export function SaveDraftButton({
  draftId,
}: {
  draftId: string;
}): ReactElement {
  const { t } = useTranslation("compose");
  const saveDraft = useSaveDraft(draftId);
  const showSentFolder = useShowSentFolder(draftId);

  function handlePress(): void {
    saveDraft();
    showSentFolder();
  }

  return <Button variant="text" label={t("saveDraft")} onPress={handlePress} />;
}
