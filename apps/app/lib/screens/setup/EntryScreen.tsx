import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollScreen } from "../../components";
import { useIsPhoneLandscape } from "../../hooks";

interface EntryScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before the Inbox: phone-sized also on a tablet. */
export function EntryScreen({
  header,
  children,
}: EntryScreenProps): ReactElement {
  const isPhoneLandscape = useIsPhoneLandscape();
  return (
    <ScrollScreen
      header={header}
      contentStyle={!isPhoneLandscape && styles.content}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 480 } });
