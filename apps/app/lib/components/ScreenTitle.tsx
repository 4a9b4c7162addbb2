import type { ReactElement } from "react";

import { useIsNarrow } from "../hooks";
import { Text } from "./Text";

export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant={useIsNarrow() ? "compactLargeTitle" : "largeTitle"}
    >
      {children}
    </Text>
  );
}
