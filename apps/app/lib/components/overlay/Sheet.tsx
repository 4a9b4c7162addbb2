import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, layout, radii, spacing, springs } from "../../theme";
import { ModalLayer } from "./ModalLayer";
import { ModalTitle } from "./ModalTitle";

const FULL_HEIGHT = ["100%"];

interface SheetProps {
  visible: boolean;
  /** Called for a downward swipe, the backdrop and Android Back. */
  onClose: () => void;
  title: string;
  /** Keeps the height constant while the content changes, as in a search. */
  fullHeight?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  title,
  fullHeight = false,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [frameHeight, setFrameHeight] = useState<number>();
  if (!visible) return null;

  return (
    <ModalLayer onClose={onClose} isBackdropAccessible>
      <View
        role="dialog"
        aria-label={title}
        onLayout={({ nativeEvent }) =>
          setFrameHeight(nativeEvent.layout.height)
        }
        style={[styles.frame, { marginTop: insets.top + layout.touchTarget }]}
      >
        <BottomSheet
          // The defaults merge the content into one English-labelled element.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          animationConfigs={springs.gentle}
          enableDynamicSizing={!fullHeight}
          // After a resize the library ignores a position of exactly 0, which
          // would leave a tall sheet off screen.
          maxDynamicContentSize={frameHeight && frameHeight - 1}
          snapPoints={fullHeight ? FULL_HEIGHT : undefined}
          enablePanDownToClose
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <View style={styles.title}>
                <ModalTitle>{title}</ModalTitle>
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalLayer>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    width: "100%",
    maxWidth: layout.maxSheetWidth,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.sm, paddingHorizontal: layout.screenMargin },
  title: { paddingHorizontal: layout.rowPadding, paddingTop: spacing.xs },
}));
