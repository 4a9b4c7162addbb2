import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, ScreenTitle, Touchable } from "../components";
import type { MessageListState } from "../messages/useMessageList";
import { useTheme } from "../theme";
import { useRefresh } from "./useRefresh";

interface ListTitleProps {
  title: string;
  list: MessageListState;
}

/** The screen's title, with the button that replaces the pull gesture. */
export function ListTitle({ title, list }: ListTitleProps): ReactElement {
  const { t } = useTranslation("messageList");
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useRefresh(list);

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <ScreenTitle>{title}</ScreenTitle>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  title: { flexGrow: 1, flexShrink: 1 },
  button: {
    alignItems: "center",
    justifyContent: "center",
    marginVertical: -3,
  },
});
