import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { ComposeParams } from "../../lib/drafts/findDraft";
import { ComposeScreen } from "../../lib/screens/compose/ComposeScreen";

export default function ComposeRoute(): ReactElement {
  return <ComposeScreen {...useLocalSearchParams<ComposeParams>()} />;
}
