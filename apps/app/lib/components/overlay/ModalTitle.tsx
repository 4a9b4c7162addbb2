import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../Text";

export function ModalTitle({ children }: { children: string }): ReactElement {
  return (
    <View accessible role="heading">
      <Text variant="title">{children}</Text>
    </View>
  );
}
