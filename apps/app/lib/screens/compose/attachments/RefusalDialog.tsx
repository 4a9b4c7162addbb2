import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Dialog, Text } from "../../../components";
import {
  type Refusal,
  REFUSAL_ERROR_CODES,
} from "../../../drafts/attachments/attachmentLimits";
import { ERROR_TABLE } from "../../../errors/errorTable";
import { useLimitTexts } from "./useLimitTexts";

interface RefusalDialogProps {
  refusals: Refusal[];
  onClose: () => void;
}

export function RefusalDialog({
  refusals,
  onClose,
}: RefusalDialogProps): ReactElement {
  const { t } = useTranslation(["compose", "common"]);
  const limits = useLimitTexts();

  return (
    <Dialog
      visible={refusals.length > 0}
      onClose={onClose}
      icon="attach"
      tone="warning"
      title={t("refusal.title", { count: refusals.length })}
      actions={<Button label={t("common:ok")} onPress={onClose} />}
    >
      {refusals.map(({ fileName, reason }, index) => (
        <View key={index} accessible>
          <Text weight="semibold">{fileName}</Text>
          <Text color="textSecondary">{t(`refusal.${reason}`, limits)}</Text>
          <Text variant="caption" weight="medium" color="textSecondary">
            {t("common:errorCode", {
              code: ERROR_TABLE[REFUSAL_ERROR_CODES[reason]].supportCode,
            })}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
