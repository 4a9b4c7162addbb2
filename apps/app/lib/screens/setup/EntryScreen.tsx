import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollScreen } from "../../components";

interface EntryScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before the Inbox: phone-sized also on a tablet. */
export function EntryScreen({
  header,
  children,
}: EntryScreenProps): ReactElement {
  return (
    <ScrollScreen header={header} contentStyle={styles.content}>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 480 } });
