import type { ComponentProps, ReactElement } from "react";

import { Text } from "../../components";
import { createStyles } from "../../theme";
import { splitByMatches } from "./splitByMatches";

interface HighlightedTextProps extends ComponentProps<typeof Text> {
  query: string | undefined;
  children: string;
}

export function HighlightedText({
  query,
  children,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  if (!query) return <Text {...textProps}>{children}</Text>;

  return (
    <Text {...textProps}>
      {splitByMatches(children, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            variant={textProps.variant}
            weight="semibold"
            style={styles.match}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { backgroundColor: colors.warningTint },
}));
