import type { ComponentProps, ReactElement } from "react";

import { useIsNarrow } from "../hooks";
import { Text } from "./Text";

interface TitleProps extends Omit<ComponentProps<typeof Text>, "variant"> {
  /** Selects the smaller size at any width, for a long text. */
  compact?: boolean;
}

/** A serif title. It is smaller in a narrow window, so that words fit a line. */
export function Title({ compact, ...textProps }: TitleProps): ReactElement {
  const isCompact = useIsNarrow() || compact;
  return (
    <Text
      android_hyphenationFrequency="normal"
      {...textProps}
      variant={isCompact ? "compactTitle" : "title"}
    />
  );
}
