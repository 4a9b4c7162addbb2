import type { ViewToken } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState } from "react";

import type { MessageHeader } from "../api/generated/schema";
import type { MessageListState } from "../messages/useMessageList";

const PREFETCH_ROW_COUNT = 20;

type ViewabilityHandler = (info: {
  viewableItems: ViewToken<MessageHeader>[];
}) => void;

/**
 * Loads the next page when the viewport nears the last fresh row. That row can
 * be mid-list after a refresh, where `onEndReached` would not fire.
 */
export function usePaging(list: MessageListState): ViewabilityHandler {
  const [viewport, setViewport] = useState({ listId: "", lastIndex: 0 });
  const lastIndex = viewport.listId === list.listId ? viewport.lastIndex : 0;
  const shouldLoad =
    list.canLoadNextPage && lastIndex + PREFETCH_ROW_COUNT >= list.freshCount;

  const loadNextPage = useEffectEvent(() => list.loadNextPage());
  useEffect(() => {
    if (shouldLoad) loadNextPage();
  }, [shouldLoad, list.freshCount]);

  return ({ viewableItems }) => {
    const index = viewableItems.at(-1)?.index ?? 0;
    // Rounding keeps most scroll events from rendering the list.
    const roundedIndex = index - (index % 10);
    if (roundedIndex !== lastIndex) {
      setViewport({ listId: list.listId, lastIndex: roundedIndex });
    }
  };
}
