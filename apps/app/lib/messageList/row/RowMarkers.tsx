import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MessageHeader } from "../../api/generated/schema";
import { Icon } from "../../components";
import { isUnread } from "../../messages/messageChange";
import { spacing } from "../../theme";

export function RowMarkers({
  header,
}: {
  header: MessageHeader;
}): ReactElement {
  return (
    <View style={styles.markers}>
      {header.hasAttachments && <Icon name="attach" size={18} />}
      {header.flagged && <Icon name="flag" size={18} color="flag" />}
      {isUnread(header) && <Icon name="mail" size={20} color="primary" />}
      {header.direction === "in" && !isUnread(header) && (
        <Icon name="mail-open-outline" size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 21,
  },
});
