import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { HeaderBar, ScrollScreen } from "../../components";
import { spacing } from "../../theme";
import { FlagButton } from "./FlagButton";
import { MessageActionBar } from "./MessageActionBar";
import { MessageHeading, MessageHeadingSkeleton } from "./MessageHeading";
import { MessageViewContent } from "./MessageViewContent";
import { StatusBanners } from "./StatusBanners";
import { useMessageView } from "./useMessageView";

interface MessageDetailProps {
  /** Give the component this `key` too: consent and the opened mark belong to one message. */
  messageId: string;
  /** "pane" sits beside the list, so it has no top bar. */
  variant: "screen" | "pane";
  onClose: () => void;
}

export function MessageDetail({
  messageId,
  variant,
  onClose,
}: MessageDetailProps): ReactElement {
  const view = useMessageView(messageId);
  const header = "header" in view ? view.header : undefined;
  const isPane = variant === "pane";
  const hasActions = view.status === "ready" || view.status === "loading";

  return (
    <ScrollScreen
      contentStyle={isPane && styles.pane}
      header={
        !isPane && (
          <HeaderBar
            onBack={onClose}
            trailing={
              header && <FlagButton header={header} placement="headerBar" />
            }
          />
        )
      }
      footer={
        header &&
        hasActions && (
          <MessageActionBar
            header={header}
            hasFlagButton={isPane}
            onClose={onClose}
          />
        )
      }
    >
      {header ? (
        <>
          <MessageHeading header={header} />
          <StatusBanners header={header} />
        </>
      ) : (
        view.status === "loading" && <MessageHeadingSkeleton />
      )}
      <MessageViewContent messageId={messageId} view={view} onClose={onClose} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pane: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
});
