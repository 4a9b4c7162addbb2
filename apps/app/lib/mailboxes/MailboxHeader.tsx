import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayoutSize } from "../hooks";
import { SwitcherControls } from "./SwitcherControls";

/** Beside the sidebar, which has the same controls, it only keeps its gap. */
export function MailboxHeader(): ReactElement {
  return useLayoutSize() === "threePane" ? <View /> : <SwitcherControls />;
}
