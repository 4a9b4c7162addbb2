import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonGroup } from "../components";
import { useIsNarrow } from "../hooks";
import { layout, spacing } from "../theme";

const NAME_WIDTHS = [96, 64, 112, 80];

export function FolderSkeletons(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <SkeletonGroup>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          {!isNarrow && (
            <Skeleton width={layout.rowIconSize} height={layout.rowIconSize} />
          )}
          <Skeleton width={width} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    height: 57,
    paddingHorizontal: layout.rowPadding,
  },
});
