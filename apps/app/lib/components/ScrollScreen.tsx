import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, spacing } from "../theme";
import { Column } from "./Column";
import { Screen } from "./Screen";

interface ScrollScreenProps {
  /** Stays above the scrolling content, usually a `HeaderBar`. */
  header?: ReactNode;
  /** Stays below the scrolling content, usually an `ActionBar`. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen with one scrolling column that keeps the focused field visible. */
export function ScrollScreen({
  header,
  footer,
  refreshControl,
  contentStyle,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <Screen>
      {header && (
        <View style={[styles.header, isScrolled && styles.headerOverContent]}>
          {header}
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        contentContainerStyle={styles.scrollContent}
      >
        <Column style={[styles.column, { paddingBottom }, contentStyle]}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: "transparent" },
  headerOverContent: { borderBottomColor: colors.border },
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
}));
