import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, ScreenTitle, Touchable } from "../components";
import type { MessageListState } from "../messages/useMessageList";
import { spacing, useTheme } from "../theme";
import { useRefresh } from "./useRefresh";

interface ListTitleProps {
  title: string;
  list: MessageListState;
  action?: ReactNode;
}

/** The screen's title, with the button that replaces the pull gesture. */
export function ListTitle({
  title,
  list,
  action,
}: ListTitleProps): ReactElement {
  const { t } = useTranslation("messageList");
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useRefresh(list);

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <ScreenTitle>{title}</ScreenTitle>
      </View>
      <View style={styles.actions}>
        <Touchable
          aria-label={t("refresh")}
          aria-busy={isRefreshing}
          onPress={isRefreshing ? undefined : startRefresh}
          style={styles.button}
        >
          {isRefreshing ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            <Icon name="refresh" size={20} />
          )}
        </Touchable>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  title: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
    // The refresh button's touch target extends beyond its icon.
    marginVertical: -3,
    marginLeft: -spacing.sm,
  },
  button: {
    alignItems: "center",
    justifyContent: "center",
  },
});
