import type { ReactElement } from "react";

import { Text } from "./Text";

export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="largeTitle">
      {children}
    </Text>
  );
}
