import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Mailbox } from "../../api/generated/schema";
import { Button, SearchField, SectionHeader, Text } from "../../components";
import { useActiveMailboxId } from "../../mailboxes/useActiveMailbox";
import { layout, spacing } from "../../theme";
import { groupMailboxes } from "./groupMailboxes";
import { MailboxOption } from "./MailboxOption";

/** A sheet does not recycle rows, so a long list renders in pages. */
const PAGE_SIZE = 25;

interface MailboxOptionsProps {
  mailboxes: Mailbox[];
  isSearchable: boolean;
  onSelect: (mailbox: Mailbox) => void;
}

export function MailboxOptions({
  mailboxes,
  isSearchable,
  onSelect,
}: MailboxOptionsProps): ReactElement {
  const { t } = useTranslation("mailboxes");
  const activeId = useActiveMailboxId();
  const [query, setQuery] = useState("");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { groups, remainingCount } = groupMailboxes(mailboxes, query, limit);

  function handleQueryChange(nextQuery: string): void {
    setQuery(nextQuery);
    setLimit(PAGE_SIZE);
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t("search")}
          value={query}
          onChangeText={handleQueryChange}
        />
      )}
      {groups.map(({ ownerType, mailboxes: members }) => (
        <View key={ownerType}>
          {ownerType !== "self" && (
            <SectionHeader
              title={t(`group.${ownerType}`)}
              style={styles.heading}
            />
          )}
          {members.map((mailbox) => (
            <MailboxOption
              key={mailbox.id}
              mailbox={mailbox}
              isActive={mailbox.id === activeId}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
      {groups.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.noMatch}>
          {t("noMatch", { query: query.trim() })}
        </Text>
      )}
      {remainingCount > 0 && (
        <Button
          variant="tonal"
          label={t("showMore", { remaining: remainingCount })}
          onPress={() => setLimit(limit + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: layout.rowPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  noMatch: { padding: spacing.xl },
});
