import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useIsNarrow, useIsPhoneLandscape } from "../../hooks";
import { createStyles, spacing } from "../../theme";

/** Of the window. Buttons that are taller than this scroll by themselves. */
const MAX_PINNED_HEIGHT_RATIO = 0.5;

interface DialogContentProps {
  actions: ReactNode;
  /** Keeps `actions` visible below content that has to scroll. */
  pinsActions: boolean;
  children: ReactNode;
}

export function DialogContent({
  actions,
  pinsActions,
  children,
}: DialogContentProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const padding = isNarrow || isPhoneLandscape ? spacing.lg : spacing.xl;
  const windowHeight = useWindowDimensions().height;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    // iOS has no persistent scroll bar to show that the text goes on.
    if (isScrollable) scrollRef.current?.flashScrollIndicators();
  }, [isScrollable]);

  const footer = (
    <View
      style={[
        styles.footer,
        { paddingHorizontal: padding, paddingBottom: padding },
        pinsActions && isScrollable && styles.footerOverContent,
      ]}
    >
      {actions}
    </View>
  );

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View
          style={[
            styles.body,
            { paddingHorizontal: padding, paddingTop: padding },
          ]}
        >
          {children}
        </View>
        {!pinsActions && footer}
      </ScrollView>
      {pinsActions && (
        <ScrollView
          alwaysBounceVertical={false}
          style={[
            styles.pinned,
            { maxHeight: windowHeight * MAX_PINNED_HEIGHT_RATIO },
          ]}
        >
          {footer}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: "transparent",
  },
  pinned: { flexGrow: 0, flexShrink: 0 },
  footerOverContent: { borderTopColor: colors.border },
}));
