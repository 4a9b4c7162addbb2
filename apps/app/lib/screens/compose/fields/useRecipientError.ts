import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { DraftContent } from "../../../drafts/draft";

export function useRecipientError(): string | undefined {
  const { t } = useTranslation("compose");
  const type = useWatch<DraftContent, "recipientType">({
    name: "recipientType",
  });
  const { errors } = useFormState<DraftContent>({ name: "recipient" });
  if (!errors.recipient) return undefined;

  switch (errors.recipient.message) {
    case "recipient_accepts_no_messages":
      return t("errors.acceptsNoMessages");
    case "recipient_must_be_authority":
      return t("errors.mustBeAuthority");
    case "unknown_recipient":
      return t(
        type === "authority" ? "errors.authority" : "errors.unknownRecipient",
      );
    default:
      return t(`errors.${type}`);
  }
}
