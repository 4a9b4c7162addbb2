import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ScrollScreen, Text } from "../../components";
import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";
import { createStyles } from "../../theme";
import { MessageDetail } from "../messageDetail/MessageDetail";

/** Quieter than a StatusView, because the list beside it can show one. */
function EmptyPane(): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  return (
    <ScrollScreen contentStyle={styles.placeholder}>
      <Icon name="mail-outline" size={48} color="outline" />
      <View>
        <Text
          role="heading"
          weight="semibold"
          color="textSecondary"
          align="center"
        >
          {t("emptyPane.title")}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {t("emptyPane.message")}
        </Text>
      </View>
    </ScrollScreen>
  );
}

export function DetailPane(): ReactElement {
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
        <EmptyPane />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  placeholder: { alignItems: "center", justifyContent: "center" },
}));
