import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Mailbox } from "../../api/generated/schema";
import { Avatar, CountBadge, Icon, SheetRow } from "../../components";
import { spacing, type Tone } from "../../theme";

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
  const { ownerName, ownerType, accessLevel, unreadCount } = mailbox;
  const subtitle =
    ownerType === "self" ? t("ownPost") : t(`access.${accessLevel}`);
  const unreadLabel = unreadCount > 0 && t("unread", { count: unreadCount });

  return (
    <SheetRow
      title={ownerName}
      subtitle={subtitle}
      aria-label={[ownerName, subtitle, unreadLabel].filter(Boolean).join(", ")}
      selected={isActive}
      leading={<Avatar name={ownerName} tone={getAvatarTone(mailbox)} />}
      trailing={
        <View style={styles.trailing}>
          <CountBadge count={unreadCount} />
          <View style={styles.checkmark}>
            {isActive && <Icon name="checkmark" size={20} color="primary" />}
          </View>
        </View>
      }
      onPress={() => onSelect(mailbox)}
    />
  );
});

const styles = StyleSheet.create({
  checkmark: { width: 20 },
  trailing: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
