import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UpcomingItem } from "../api/generated/schema";
import { RowSection, Sheet, Text, Touchable } from "../components";
import { useFitsFewRows, useIsNarrow } from "../hooks";
import { useUpcomingItems } from "../messages/queries";
import { useOpenMessage } from "../messages/useOpenMessage";
import { layout, spacing } from "../theme";
import { useCurrentTime } from "../time/useCurrentTime";
import { UpcomingRow } from "./UpcomingRow";

const CARD_ITEM_COUNT = 3;
/** Where three rows would fill the screen above the post. */
const COMPACT_CARD_ITEM_COUNT = 1;

/** Open deadlines and future appointments. It renders nothing without any. */
export function UpcomingCard(): ReactElement {
  const { t } = useTranslation("upcoming");
  const { data = [] } = useUpcomingItems();
  const now = useCurrentTime();
  const openMessage = useOpenMessage();
  const isNarrow = useIsNarrow();
  const cardItemCount = useFitsFewRows()
    ? COMPACT_CARD_ITEM_COUNT
    : CARD_ITEM_COUNT;
  const [showsAll, setShowsAll] = useState(false);
  // Cached items outlive their time while the app is offline.
  const items = data.filter(({ dueAt }) => Date.parse(dueAt) > now);

  function renderItem(item: UpcomingItem): ReactElement {
    function openItem(): void {
      setShowsAll(false);
      openMessage(item.message.id);
    }
    return (
      <UpcomingRow key={item.id} item={item} now={now} onPress={openItem} />
    );
  }

  return (
    <>
      <RowSection leading="icon" title={t("title")}>
        {items.slice(0, cardItemCount).map(renderItem)}
        {items.length > cardItemCount && (
          <Touchable
            feedback="highlight"
            onPress={() => setShowsAll(true)}
            style={[styles.showAll, isNarrow && styles.narrowShowAll]}
          >
            <Text variant="subject" weight="semibold" color="primary">
              {t("showAll")}
            </Text>
          </Touchable>
        )}
      </RowSection>
      <Sheet
        visible={showsAll}
        title={t("title")}
        onClose={() => setShowsAll(false)}
      >
        <View>{items.map(renderItem)}</View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  showAll: {
    justifyContent: "center",
    paddingLeft: layout.rowPadding + layout.rowIconSize + spacing.md,
  },
  narrowShowAll: {
    paddingLeft: layout.rowPadding,
    paddingVertical: spacing.sm,
  },
});
