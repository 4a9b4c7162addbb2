import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Card,
  Column,
  HeaderBar,
  ListCell,
  Screen,
  ScreenTitle,
  SearchField,
  Text,
  ToggleRow,
} from "../../components";
import { useMailboxes } from "../../mailboxes/queries";
import {
  useNotificationManager,
  useNotificationState,
} from "../../notifications/useNotificationManager";
import { filterByWords } from "../../text/filterByWords";
import { spacing } from "../../theme";
import { NotificationStatusBanner } from "./NotificationStatusBanner";
import { returnToSettings } from "./returnToSettings";

const MIN_SEARCHABLE_COUNT = 9;

export function MailboxNotificationsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { updateSettings } = useNotificationManager();
  const { mutedMailboxIds } = useNotificationState().settings;
  const mailboxes = useMailboxes().data ?? [];
  const [query, setQuery] = useState("");
  const matches = filterByWords(mailboxes, query, ({ ownerName }) => ownerName);

  function setMailboxEnabled(mailboxId: string, isEnabled: boolean): void {
    const otherIds = mutedMailboxIds.filter((id) => id !== mailboxId);
    updateSettings({
      mutedMailboxIds: isEnabled ? otherIds : [...otherIds, mailboxId],
    });
  }

  const header = (
    <Column style={styles.header}>
      <ScreenTitle>{t("notifications.mailboxes")}</ScreenTitle>
      <Text color="textSecondary">{t("notifications.mailboxesHint")}</Text>
      <NotificationStatusBanner />
      {mailboxes.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t("notifications.search")}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {!!query && matches.length === 0 && (
        <Text color="textSecondary">{t("notifications.noMatch")}</Text>
      )}
    </Column>
  );

  return (
    <Screen>
      <HeaderBar onBack={returnToSettings} />
      <FlashList
        CellRendererComponent={ListCell}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        renderItem={({ item: { id, ownerName, ownerType } }) => (
          <Column style={styles.row}>
            <Card>
              <ToggleRow
                icon={
                  ownerType === "organisation"
                    ? "business-outline"
                    : "person-outline"
                }
                title={ownerName}
                value={!mutedMailboxIds.includes(id)}
                onValueChange={(isEnabled) => setMailboxEnabled(id, isEnabled)}
              />
            </Card>
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: { paddingBottom: spacing.sm },
});
