import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. A layout
 * event can arrive after its row is gone, and FlashList 2 then throws "index
 * out of bounds", so only the handler of the mounted row is called.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => currentHandler.current?.(event)}
    />
  );
}
