import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonGroup } from "../components";
import { layout, spacing } from "../theme";

const NAME_WIDTHS = [96, 64, 112, 80];

export function FolderSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={layout.rowIconSize} height={layout.rowIconSize} />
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
