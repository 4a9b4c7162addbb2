import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, type IconName, Text, Touchable } from "../../components";
import { createStyles, radii, spacing } from "../../theme";

interface SidebarItemProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function SidebarItem({
  label,
  icon,
  isActive,
  unreadCount = 0,
  onPress,
}: SidebarItemProps): ReactElement {
  const { t } = useTranslation("mailboxes");
  const styles = useStyles();
  const color = isActive ? "primary" : "text";
  const hasUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={
        hasUnread ? `${label}, ${t("unread", { count: unreadCount })}` : label
      }
      aria-selected={isActive}
      feedback="highlight"
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={icon} color={color} />
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {hasUnread && (
        <Text variant="small" weight="semibold" color="primary">
          {unreadCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  activeItem: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
