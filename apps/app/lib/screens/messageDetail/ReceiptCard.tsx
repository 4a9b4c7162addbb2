import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Message } from "../../api/generated/schema";
import { useShareAction } from "../../attachments/useShareAction";
import { Button, Card, Divider, IconTile, ListRow } from "../../components";
import { useFormatter } from "../../i18n";
import { useServices } from "../../platform/ServicesProvider";
import { layout, spacing } from "../../theme";
import { formatReceipt } from "./formatReceipt";

export function ReceiptCard({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation("messageDetail");
  const formatter = useFormatter();
  const { sharing } = useServices();
  const shareReceipt = useShareAction(() =>
    sharing.shareText(formatReceipt(message, t, formatter)),
  );
  const {
    receivedAt,
    acknowledgedAt,
    authorName,
    senderName,
    recipientName: name,
  } = message;
  // The receipt is compared with deadlines, which are in Danish time.
  const formatTime = (timestamp: string): string =>
    formatter.formatDanishDateTime(timestamp, "dayMonthYear");
  const hasOtherAuthor = !!authorName && authorName !== senderName;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="checkmark" tone="success" />}
        title={
          hasOtherAuthor
            ? t("receipt.sentBy", { name: authorName })
            : t("receipt.sent")
        }
        subtitle={formatTime(receivedAt)}
      />
      {message.recipient?.type === "authority" && (
        <>
          <Divider inset="tile" />
          {acknowledgedAt ? (
            <ListRow
              leading={<IconTile icon="checkmark-done" tone="success" />}
              title={t("receipt.received", { name })}
              subtitle={formatTime(acknowledgedAt)}
            />
          ) : (
            <ListRow
              leading={<IconTile icon="time-outline" tone="neutral" />}
              title={t("receipt.waiting", { name })}
              subtitle={t("receipt.waitingDetail")}
            />
          )}
        </>
      )}
      <Button
        variant="tonal"
        size="compact"
        icon="share-outline"
        label={t("receipt.share")}
        onPress={shareReceipt}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { margin: layout.rowPadding, marginTop: spacing.xxs },
});
