import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { useServices } from "../../platform/ServicesProvider";
import { Title } from "../Title";
import { getFocusOrigin } from "./focusOrigin";

// Screen readers ignore a focus request for a view that is still off screen.
const FOCUS_DELAY_MS = 400;

/** Takes the screen reader's focus when it mounts, and returns it on unmount. */
export function ModalTitle({ children }: { children: string }): ReactElement {
  const { screenReader } = useServices();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const originRef = getFocusOrigin();
    const timer = setTimeout(() => {
      if (titleRef.current) screenReader.moveFocus(titleRef.current);
    }, FOCUS_DELAY_MS);

    return () => {
      clearTimeout(timer);
      if (originRef.current) screenReader.moveFocus(originRef.current);
    };
  }, [screenReader]);

  return (
    <View ref={titleRef} accessible role="heading">
      <Title>{children}</Title>
    </View>
  );
}
