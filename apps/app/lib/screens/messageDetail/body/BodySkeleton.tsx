import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card, Skeleton, SkeletonGroup } from "../../../components";
import { spacing } from "../../../theme";

const LINE_WIDTHS = ["40%", "100%", "94%", "98%", "62%", "96%", "78%"] as const;

export function BodySkeleton(): ReactElement {
  return (
    <Card padded>
      <SkeletonGroup style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.xs },
});
