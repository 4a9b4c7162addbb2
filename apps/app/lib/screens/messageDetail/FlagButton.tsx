import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHeader } from "../../api/generated/schema";
import { ActionBarButton, IconButton } from "../../components";
import { useMessageActions } from "../../messages/useMessageActions";
import { useServices } from "../../platform/ServicesProvider";

interface FlagButtonProps {
  header: MessageHeader;
  placement: "headerBar" | "actionBar";
}

export function FlagButton({
  header,
  placement,
}: FlagButtonProps): ReactElement {
  const { t } = useTranslation("messageList");
  const { setFlagged } = useMessageActions();
  const { haptics } = useServices();
  const { flagged } = header;
  const icon = flagged ? "flag" : "flag-outline";
  const color = flagged ? "flag" : undefined;
  const label = t(flagged ? "action.unflag" : "action.flag");

  function toggleFlag(): void {
    haptics.playEffect("selection");
    setFlagged([header], !flagged);
  }

  return placement === "headerBar" ? (
    <IconButton icon={icon} color={color} label={label} onPress={toggleFlag} />
  ) : (
    <ActionBarButton
      icon={icon}
      iconColor={color}
      label={label}
      onPress={toggleFlag}
    />
  );
}
