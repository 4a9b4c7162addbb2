import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { ComposeParams } from "../../lib/drafts/findDraft";
import { ComposeScreen } from "../../lib/screens/compose/ComposeScreen";

export default function ComposeRoute(): ReactElement {
  const params = useLocalSearchParams<ComposeParams>();
  // The router reuses an open Compose screen, whose form holds another draft.
  const key = [params.draftId, params.replyToId, params.forwardOfId].join();
  return <ComposeScreen key={key} {...params} />;
}
