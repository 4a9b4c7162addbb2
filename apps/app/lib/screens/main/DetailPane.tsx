import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScrollScreen, StatusView } from "../../components";
import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";
import { createStyles } from "../../theme";
import { MessageDetail } from "../messageDetail/MessageDetail";

export function DetailPane(): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  const mailboxStore = useMailboxStore();
  const messageId = useMailboxState((state) => state.paneMessageId);

  return (
    <View style={styles.pane}>
      {messageId ? (
        <MessageDetail
          key={messageId}
          messageId={messageId}
          variant="pane"
          onClose={() => mailboxStore.setState({ paneMessageId: null })}
        />
      ) : (
        <ScrollScreen>
          <StatusView
            icon="document-text-outline"
            tone="primary"
            title={t("emptyPane.title")}
            message={t("emptyPane.message")}
          />
        </ScrollScreen>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
