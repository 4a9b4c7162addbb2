import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TextVariant } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const ZERO_WIDTH_SPACE = "\u200b";

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the text beside the icon. */
  textVariant: TextVariant;
}

/** Centres an icon on the first line of the adjacent text, at any text size. */
export function FirstLineIcon({
  textVariant,
  ...iconProps
}: FirstLineIconProps): ReactElement {
  return (
    <View aria-hidden style={styles.line}>
      <Icon {...iconProps} />
      <Text variant={textVariant}>{ZERO_WIDTH_SPACE}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start" },
});
