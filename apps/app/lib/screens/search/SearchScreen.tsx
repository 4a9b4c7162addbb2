import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import {
  Column,
  Screen,
  ScreenTitle,
  SearchField,
  StatusView,
} from "../../components";
import { useDebouncedValue, useIsNarrow } from "../../hooks";
import { MailboxHeader } from "../../mailboxes/MailboxHeader";
import { OfflineBanner } from "../../query";
import { normalizeLine } from "../../text/characters";
import { spacing } from "../../theme";
import { SearchResults } from "./SearchResults";

// Leaves the request time to answer within 100 ms of the last keystroke.
const DEBOUNCE_DELAY_MS = 50;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(["search", "navigation"]);
  const [text, setText] = useState("");
  const query = useDebouncedValue(normalizeLine(text), DEBOUNCE_DELAY_MS);
  const isNarrow = useIsNarrow();
  // The header does not scroll, and with large text it would hide the results.
  const hasRoomForTitle = !isNarrow || text === "";

  return (
    <Screen>
      <Column style={styles.header}>
        {hasRoomForTitle && (
          <>
            <MailboxHeader />
            <ScreenTitle>{t("navigation:tab.search")}</ScreenTitle>
          </>
        )}
        <SearchField
          label={t("label")}
          placeholder={t(isNarrow ? "navigation:tab.search" : "label")}
          maxLength={LIMITS.searchMaxCharacters}
          value={text}
          onChangeText={setText}
        />
      </Column>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.scrollContent}
        >
          <Column style={styles.introduction}>
            <OfflineBanner message={t("offline")} />
            <StatusView
              icon="search-outline"
              title={t("start.title")}
              message={t("start.message")}
            />
          </Column>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  scrollContent: { flexGrow: 1 },
  introduction: { flexGrow: 1, paddingTop: spacing.sm },
});
