import type { ReactElement } from "react";

import { useLayoutSize } from "../hooks";
import { SwitcherControls } from "./SwitcherControls";

/** Renders nothing beside the sidebar, which has the same controls. */
export function MailboxHeader(): ReactElement | null {
  return useLayoutSize() === "threePane" ? null : <SwitcherControls />;
}
