import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Message, MessageHeader } from "../../api/generated/schema";
import {
  Icon,
  IconTile,
  SectorTile,
  Skeleton,
  Text,
  Title,
} from "../../components";
import { useIsNarrow } from "../../hooks";
import { useFormatter } from "../../i18n";
import { layout, radii, spacing } from "../../theme";

const MAX_REGULAR_TITLE_LENGTH = 80;

/** The no-break space keeps the mark on the line of the name's last word. */
function VerifiedMark(): ReactElement {
  return (
    <>
      {"\u00a0"}
      <Icon name="shield-checkmark" size={16} color="primary" />
    </>
  );
}

/** Renders from list data at once, and gains the full subject with the detail. */
export function MessageHeading({
  header,
}: {
  header: MessageHeader | Message;
}): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { formatDateTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const { direction, senderName, recipientName } = header;
  const detail = "fullSubject" in header ? header : undefined;
  const isIncoming = direction === "in";
  const recipient = t("header.to", {
    name: [recipientName, !isIncoming && detail?.topic]
      .filter(Boolean)
      .join(" · "),
  });
  const title = isIncoming ? senderName : recipient;
  const counterpart = isIncoming
    ? recipient
    : t("header.from", { name: senderName });
  const date = formatDateTime(header.receivedAt);
  const label = [title, isIncoming && t("header.verified"), counterpart, date]
    .filter(Boolean)
    .join(", ");
  const subject = detail?.fullSubject ?? header.subject;
  const tile =
    isIncoming || header.sector ? (
      <SectorTile sector={header.sector} />
    ) : (
      <IconTile icon="person-outline" />
    );

  return (
    <>
      <Title
        selectable
        role="heading"
        compact={subject.length > MAX_REGULAR_TITLE_LENGTH}
      >
        {subject}
      </Title>
      <View accessible aria-label={label} style={styles.sender}>
        {!isNarrow && tile}
        <View style={styles.texts}>
          <Text weight="semibold">
            {title}
            {isIncoming && <VerifiedMark />}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${counterpart} · ${date}`}
          </Text>
        </View>
      </View>
    </>
  );
}

/** For a message that a link opened, which no list has cached. */
export function MessageHeadingSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="80%" height={30} />
      <View style={styles.sender}>
        <Skeleton
          width={layout.tileSize}
          height={layout.tileSize}
          radius={radii.tile}
        />
        <View style={[styles.texts, styles.skeletonLines]}>
          <Skeleton width="50%" />
          <Skeleton width="70%" height={12} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, justifyContent: "center" },
  skeletonLines: { gap: spacing.sm },
});
