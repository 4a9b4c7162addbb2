import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Icon, Text, Touchable } from "../components";
import { createStyles, radii, spacing } from "../theme";
import { useMailboxes } from "./queries";
import { useActiveMailbox } from "./useActiveMailbox";
import { useMailboxControls } from "./useMailboxControls";

/** The active mailbox's pill and the other mailboxes' unread count. */
export function SwitcherControls(): ReactElement {
  const { t } = useTranslation("mailboxes");
  const styles = useStyles();
  const { id: activeId, ownerName } = useActiveMailbox();
  const { openSwitcher } = useMailboxControls();
  const { data: mailboxes = [] } = useMailboxes();
  const unreadElsewhere = mailboxes
    .filter(({ id }) => id !== activeId)
    .reduce((sum, { unreadCount }) => sum + unreadCount, 0);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("switchLabel", { name: ownerName })}
        onPress={openSwitcher}
        style={styles.pill}
      >
        <Avatar name={ownerName} size={32} />
        <Text
          variant="subject"
          weight="medium"

          style={styles.name}
        >
          {ownerName}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {unreadElsewhere > 0 && (
        <Touchable onPress={openSwitcher} style={styles.elsewhere}>
          <Text variant="caption" weight="medium" color="textSecondary">
            {t("unreadElsewhere", { count: unreadElsewhere })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  name: { flexShrink: 1, minWidth: 0 },
  elsewhere: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
  },
}));
