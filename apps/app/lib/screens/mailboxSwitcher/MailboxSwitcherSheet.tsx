import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Mailbox } from "../../api/generated/schema";
import { Sheet, Skeleton, SkeletonGroup } from "../../components";
import { ErrorBanner } from "../../errors";
import { useMailboxes } from "../../mailboxes/queries";
import { useMailboxControls } from "../../mailboxes/useMailboxControls";
import { useMailboxState } from "../../mailboxes/useMailboxStore";
import { useServices } from "../../platform/ServicesProvider";
import { radii } from "../../theme";
import { MailboxOptions } from "./MailboxOptions";

const MIN_SEARCHABLE_COUNT = 8;

export function MailboxSwitcherSheet(): ReactElement {
  const { t } = useTranslation("mailboxes");
  const { screenReader } = useServices();
  const isOpen = useMailboxState((state) => state.isSwitcherOpen);
  const { switchMailbox, closeSwitcher } = useMailboxControls();
  const { data: mailboxes, error, refetch } = useMailboxes();
  const isSearchable = (mailboxes?.length ?? 0) >= MIN_SEARCHABLE_COUNT;

  const handleSelect = useCallback(
    ({ id, ownerName }: Mailbox) => {
      switchMailbox(id);
      closeSwitcher();
      screenReader.announceMessage(t("switched", { name: ownerName }));
    },
    [closeSwitcher, screenReader, switchMailbox, t],
  );

  return (
    <Sheet
      visible={isOpen}
      onClose={closeSwitcher}
      title={t("title")}
      fullHeight={isSearchable}
    >
      {mailboxes && (
        <MailboxOptions
          mailboxes={mailboxes}
          isSearchable={isSearchable}
          onSelect={handleSelect}
        />
      )}
      {!mailboxes && error && (
        <ErrorBanner error={error} onRetry={() => void refetch()} />
      )}
      {!mailboxes && !error && (
        <SkeletonGroup>
          <Skeleton height={68} radius={radii.card} />
        </SkeletonGroup>
      )}
    </Sheet>
  );
}
