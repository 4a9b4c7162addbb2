import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable, useToastClearance } from "../../components";
import { createStyles, spacing } from "../../theme";

const TABS = [
  { name: "index", icon: "file-tray" },
  { name: "folders", icon: "folder" },
  { name: "search", icon: "search" },
  { name: "settings", icon: "settings" },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  const handleLayout = useToastClearance();
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    // The tab's stack returns to its first screen on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? "primary" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tab.${name}`)}
            aria-selected={isActive}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text variant="tabLabel" color={color} align="center">
              {t(`tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: "24%",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
