import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Divider, Skeleton, SkeletonGroup } from "../../components";
import { useIsNarrow } from "../../hooks";
import { layout, radii, spacing } from "../../theme";

export function RowSkeletons({ rowCount }: { rowCount: number }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <SkeletonGroup>
      <View style={styles.heading}>
        <Skeleton width={72} />
      </View>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index}>
            {index > 0 && <Divider inset="tile" />}
            <View style={styles.row}>
              {!isNarrow && (
                <Skeleton
                  width={layout.tileSize}
                  height={layout.tileSize}
                  radius={radii.tile}
                />
              )}
              <View style={styles.texts}>
                <Skeleton width={index % 2 === 0 ? "60%" : "45%"} />
                <Skeleton width={index % 2 === 0 ? "80%" : "90%"} height={12} />
              </View>
              <Skeleton width={36} height={12} />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: 7, paddingBottom: 11 },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, height: 45, justifyContent: "space-evenly" },
});
