import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Icon, Text, Touchable, useToastClearance } from "../../components";
import { useIsNarrow } from "../../hooks";
import { createStyles, spacing } from "../../theme";

const TAB_ICONS = {
  index: "file-tray",
  folders: "folder",
  search: "search",
  settings: "settings",
} as const;

// VoiceOver has no trait for "tab", and would read it as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

type TabName = keyof typeof TAB_ICONS;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const handleLayout = useToastClearance();
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: TabName): void {
    // The tab's stack returns to its first screen on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  }

  function renderTab(name: TabName): ReactElement {
    const isActive = name === activeName;
    const icon = TAB_ICONS[name];
    const color = isActive ? "primary" : "textSecondary";
    return (
      <Touchable
        role={TAB_ROLE}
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
        <Text
          variant="tabLabel"
          color={color}
          align="center"
          style={styles.label}
        >
          {t(`tab.${name}`)}
        </Text>
        {/* The longest label, unseen, lines up the tabs when they wrap. */}
        {isNarrow && (
          <Text aria-hidden variant="tabLabel" style={styles.widthSpacer}>
            {t("tab.settings")}
          </Text>
        )}
      </Touchable>
    );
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
      {/* With large text the bar wraps by pairs, into two even rows. */}
      <View style={styles.pair}>
        {renderTab("index")}
        {renderTab("folders")}
      </View>
      <View style={styles.pair}>
        {renderTab("search")}
        {renderTab("settings")}
      </View>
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
  pair: { flexDirection: "row", flexGrow: 1, minWidth: "49%" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    // Yoga would resolve a percentage against the whole bar, and wrap it.
    minWidth: 76,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { marginTop: spacing.xxs },
  widthSpacer: { height: 0, opacity: 0 },
}));
