import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, CountBadge, Icon, ListRow } from "../../components";
import { useIsNarrow } from "../../hooks";
import type { Mailbox } from "../../mailboxes/types";
import { radii, spacing, type Tone } from "../../theme";

function getAvatarTone({ ownerType, accessLevel }: Mailbox): Tone | undefined {
  if (ownerType === "self") return undefined;
  if (ownerType === "delegated") return "violet";
  return accessLevel === "full" ? "success" : "warning";
}

interface MailboxOptionProps {
  mailbox: Mailbox;
  isActive: boolean;
  onSelect: (mailbox: Mailbox) => void;
}

export const MailboxOption = memo(function MailboxOption({
  mailbox,
  isActive,
  onSelect,
}: MailboxOptionProps): ReactElement {
  const { t } = useTranslation("mailboxes");
  const isNarrow = useIsNarrow();
  const { ownerName, ownerType, accessLevel, unreadCount } = mailbox;
  const subtitle =
    ownerType === "self" ? t("ownPost") : t(`access.${accessLevel}`);
  const unreadLabel = unreadCount > 0 && t("unread", { count: unreadCount });

  return (
    <ListRow
      title={ownerName}
      subtitle={subtitle}
      aria-label={[ownerName, subtitle, unreadLabel].filter(Boolean).join(", ")}
      selected={isActive}
      leading={
        !isNarrow && <Avatar name={ownerName} tone={getAvatarTone(mailbox)} />
      }
      trailing={
        <View style={styles.trailing}>
          <CountBadge count={unreadCount} />
          <View style={styles.checkmark}>
            {isActive && <Icon name="checkmark" size={20} color="primary" />}
          </View>
        </View>
      }
      onPress={() => onSelect(mailbox)}
      style={styles.option}
    />
  );
});

const styles = StyleSheet.create({
  option: { borderRadius: radii.card },
  checkmark: { width: 20 },
  trailing: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
