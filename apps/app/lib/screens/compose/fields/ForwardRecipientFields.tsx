import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components";
import type { DraftContent } from "../../../drafts/draft";
import { AuthorityFields } from "./AuthorityFields";
import { useRecipientError } from "./useRecipientError";

/** The server's limit for an identifier, separators included. */
const NUMBER_MAX_LENGTH = 40;

export function ForwardRecipientFields({
  isReadOnly,
}: {
  isReadOnly: boolean;
}): ReactElement {
  const type = useWatch<DraftContent, "recipientType">({
    name: "recipientType",
  });
  if (type === "authority") return <AuthorityFields isReadOnly={isReadOnly} />;
  return <NumberField type={type} isReadOnly={isReadOnly} />;
}

interface NumberFieldProps {
  type: "person" | "business";
  isReadOnly: boolean;
}

function NumberField({ type, isReadOnly }: NumberFieldProps): ReactElement {
  const { t } = useTranslation("compose");
  const {
    field: { ref, value, onChange },
  } = useController<DraftContent, "recipient">({ name: "recipient" });
  const error = useRecipientError();

  return (
    <TextField
      ref={ref}
      variant="row"
      label={t(`fields.${type}`)}
      placeholder={t(`placeholders.${type}`)}
      error={error}
      value={value}
      onChangeText={onChange}
      readOnly={isReadOnly}
      inputMode="numeric"
      autoComplete="off"
      maxLength={NUMBER_MAX_LENGTH}
    />
  );
}
