import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon, Text } from "../../components";
import { useServices } from "../../platform/ServicesProvider";
import { createStyles, spacing } from "../../theme";
import { ACTION_ICONS, type MessageAction } from "../messageActions";

const SWIPE_THRESHOLD = 72;

interface SwipeableRowProps {
  leadingAction: MessageAction | undefined;
  trailingAction: MessageAction | undefined;
  isEnabled: boolean;
  onAction: (action: MessageAction) => void;
  children: ReactNode;
}

/** Runs an action when released past the threshold. It never stays open. */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  isEnabled,
  onAction,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleRelease(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    const action =
      direction === SwipeDirection.RIGHT ? leadingAction : trailingAction;
    if (action) onAction(action);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={handleRelease}
      renderLeftActions={
        leadingAction &&
        ((_progress, translation) => (
          <SwipePanel
            action={leadingAction}
            side="leading"
            translation={translation}
          />
        ))
      }
      renderRightActions={
        trailingAction &&
        ((_progress, translation) => (
          <SwipePanel
            action={trailingAction}
            side="trailing"
            translation={translation}
          />
        ))
      }
    >
      {children}
    </ReanimatedSwipeable>
  );
}

interface SwipePanelProps {
  action: MessageAction;
  side: "leading" | "trailing";
  translation: SharedValue<number>;
}

function SwipePanel({
  action,
  side,
  translation,
}: SwipePanelProps): ReactElement {
  const { t } = useTranslation("messageList");
  const { haptics } = useServices();
  const styles = useStyles();
  const sign = side === "leading" ? 1 : -1;

  function playHaptic(): void {
    haptics.playEffect("impact");
  }

  useAnimatedReaction(
    () => translation.get() * sign >= SWIPE_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playHaptic);
    },
  );

  return (
    <View aria-hidden style={[styles.panel, styles[side]]}>
      <Icon
        name={side === "leading" ? "flag" : ACTION_ICONS[action]}
        color="onPrimary"
      />
      <Text variant="caption" weight="semibold" color="onPrimary">
        {t(`action.${action}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    minWidth: 84,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  leading: { backgroundColor: colors.flag },
  trailing: { backgroundColor: colors.primary },
}));
