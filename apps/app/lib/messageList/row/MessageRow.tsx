import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";

import type { Folder, MessageHeader } from "../../api/generated/schema";
import { Icon, SectorTile, Touchable } from "../../components";
import { getFolderIcon, useFolderName } from "../../folders/folderDisplay";
import { useIsNarrow } from "../../hooks";
import { useFormatter } from "../../i18n";
import { createStyles, layout, spacing } from "../../theme";
import { getAvailableActions, type MessageAction } from "../messageActions";
import { describeRow } from "./describeRow";
import type { MessageTag } from "./messageTags";
import { RowContent } from "./RowContent";
import { SwipeableRow } from "./SwipeableRow";

export type RowAction = MessageAction | "open" | "select";

export interface MessageRowProps {
  header: MessageHeader;
  now: number;
  canWrite: boolean;
  /** True for the message in the detail pane. */
  isActive: boolean;
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined;
  searchQuery: string | undefined;
  /** Labels a search result. */
  folder: Folder | undefined;
  onAction: (action: RowAction, header: MessageHeader) => void;
}

export function MessageRow({
  header,
  now,
  canWrite,
  isActive,
  isSelected,
  searchQuery,
  folder,
  onAction,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation("messageList");
  const formatter = useFormatter();
  const getFolderName = useFolderName();
  const styles = useStyles();
  const isStacked = useIsNarrow();

  const isSelecting = isSelected !== undefined;
  const folderTag: MessageTag | null = folder
    ? {
        label: getFolderName(folder),
        tone: "neutral",
        icon: getFolderIcon(folder.kind),
      }
    : null;
  const description = describeRow(header, folderTag, { t, formatter, now });
  const actions = getAvailableActions([header], canWrite);
  const accessibleActions = isSelecting ? [] : [...actions, "select" as const];

  const checkbox = isSelecting && (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={28}
      color={isSelected ? "primary" : "textSecondary"}
    />
  );

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const action = accessibleActions.find(
      (name) => name === nativeEvent.actionName,
    );
    if (action) onAction(action, header);
  }

  return (
    <SwipeableRow
      leadingAction={actions[0]}
      trailingAction={actions[1]}
      isEnabled={!isSelecting}
      onAction={(action) => onAction(action, header)}
    >
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-label={description.label}
        aria-checked={isSelected}
        aria-selected={isActive || undefined}
        accessibilityActions={accessibleActions.map((name) => ({
          name,
          label: t(`action.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onAction(isSelecting ? "select" : "open", header)}
        onLongPress={() => onAction("select", header)}
        feedback="highlight"
        style={[styles.row, (isSelected ?? isActive) && styles.highlighted]}
      >
        {!isStacked &&
          (isSelecting ? (
            <View style={styles.checkboxTile}>{checkbox}</View>
          ) : (
            <SectorTile sector={header.sector} />
          ))}
        <RowContent
          header={header}
          description={description}
          searchQuery={searchQuery}
          isStacked={isStacked}
          checkbox={checkbox}
        />
      </Touchable>
    </SwipeableRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  checkboxTile: {
    width: layout.tileSize,
    height: layout.tileSize,
    alignItems: "center",
    justifyContent: "center",
  },
}));
