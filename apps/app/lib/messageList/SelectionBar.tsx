import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MessageHeader } from "../api/generated/schema";
import { ActionBar, ActionBarButton, IconButton, Text } from "../components";
import { useAnnouncement } from "../hooks";
import { useCanWrite } from "../mailboxes/useActiveMailbox";
import {
  ACTION_ICONS,
  getAvailableActions,
  type MessageAction,
} from "./messageActions";

interface SelectionBarProps {
  messages: MessageHeader[];
  onAction: (action: MessageAction, messages: MessageHeader[]) => void;
  onCancel: () => void;
}

export function SelectionBar({
  messages,
  onAction,
  onCancel,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation("messageList");
  const canWrite = useCanWrite();
  const countLabel = t("selection.count", { count: messages.length });
  useAnnouncement(countLabel);

  return (
    <ActionBar
      primaryAction={
        <View style={styles.status}>
          <IconButton
            variant="plain"
            icon="close"
            color="text"
            label={t("selection.cancel")}
            onPress={onCancel}
          />
          <Text weight="semibold" style={styles.count}>
            {countLabel}
          </Text>
        </View>
      }
    >
      {getAvailableActions(messages, canWrite).map((action) => (
        <ActionBarButton
          key={action}
          icon={ACTION_ICONS[action]}
          label={t(`action.${action}`)}
          onPress={() => onAction(action, messages)}
        />
      ))}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center" },
  count: { flexShrink: 1 },
});
