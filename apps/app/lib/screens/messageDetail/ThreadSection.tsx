import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Message, ThreadEntry } from "../../api/generated/schema";
import {
  type IconName,
  IconTile,
  ListRow,
  RowSection,
  Tag,
} from "../../components";
import { useFormatter } from "../../i18n";
import { useMessageHeader } from "../../messages/queries";
import { useOpenMessage } from "../../messages/useOpenMessage";

type EntryStatus = "sent" | "opened" | "unopened";

const STATUS_ICONS: Record<EntryStatus, IconName> = {
  sent: "paper-plane-outline",
  opened: "mail-open-outline",
  unopened: "mail",
};

function ThreadRow({
  entry,
  isCurrent,
}: {
  entry: ThreadEntry;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation(["messageDetail", "messageList"]);
  const { formatDateTime } = useFormatter();
  const openMessage = useOpenMessage();
  // The entry dates from when this message was fetched; the header is kept current.
  const openedAt = useMessageHeader(entry.id)?.openedAt ?? entry.openedAt;
  const openedStatus = openedAt || isCurrent ? "opened" : "unopened";
  const status = entry.direction === "out" ? "sent" : openedStatus;
  const isUnopened = status === "unopened";
  const date = formatDateTime(entry.receivedAt);
  const statusLabel =
    status === "sent" ? t("receipt.sent") : t(`messageList:row.${status}`);

  return (
    <ListRow
      leading={
        <IconTile
          icon={STATUS_ICONS[status]}
          tone={isUnopened ? "primary" : "neutral"}
        />
      }
      title={entry.senderName}
      subtitle={isCurrent ? `${date} · ${t("thread.current")}` : date}
      aria-label={[
        isCurrent ? t("thread.current") : statusLabel,
        entry.senderName,
        entry.subject,
        date,
      ].join(", ")}
      chevron={!isCurrent}
      onPress={isCurrent ? undefined : () => openMessage(entry.id)}
    >
      {isUnopened && <Tag tone="primary" label={statusLabel} />}
    </ListRow>
  );
}

/** Rows link to their message and show no content, so each is opened on its own terms. */
export function ThreadSection({
  message,
}: {
  message: Message;
}): ReactElement | null {
  const { t } = useTranslation("messageDetail");
  if (message.thread.length < 2) return null;

  return (
    <RowSection leading="tile" title={t("thread.title")}>
      {message.thread.map((entry) => (
        <ThreadRow
          key={entry.id}
          entry={entry}
          isCurrent={entry.id === message.id}
        />
      ))}
    </RowSection>
  );
}
