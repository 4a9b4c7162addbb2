import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { TextField } from "../../../components";
import { countSubjectCharacters } from "../../../drafts/composeSchema";
import type { DraftContent } from "../../../drafts/draft";
import { typography } from "../../../theme";
import { FieldFooter } from "./FieldFooter";
import { FieldRow } from "./FieldRow";
import { useTextError } from "./useTextError";

export function SubjectField({
  isReadOnly,
}: {
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation("compose");
  const { control, setFocus } = useFormContext<DraftContent>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "subject" });
  const recipientType = useWatch({ control, name: "recipientType" });
  const limit = LIMITS.subjectMaxCharacters;
  const error = useTextError("subject", fieldState.error, limit);

  // A person or a business gets the letter under the authority's own subject.
  if (recipientType !== "authority") {
    return <FieldRow label={t("fields.subject")} value={value} error={error} />;
  }

  return (
    <View>
      <TextField
        ref={ref}
        variant="row"
        label={t("fields.subject")}
        placeholder={t("placeholders.subject")}
        accessibilityHint={error}
        value={value}
        onChangeText={onChange}
        readOnly={isReadOnly}
        // A long subject wraps, but Return still moves on.
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("body")}
        style={{
          fontSize: typography.body.fontSize,
          lineHeight: typography.body.lineHeight,
        }}
      />
      <FieldFooter
        error={error}
        length={{ used: countSubjectCharacters(value), limit }}
      />
    </View>
  );
}
