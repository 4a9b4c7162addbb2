import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { TextInput } from "../../../components";
import type { ComposeKind } from "../../../drafts/composeSchema";
import type { DraftContent } from "../../../drafts/draft";
import { countCharacters } from "../../../text/characters";
import { layout } from "../../../theme";
import { FieldFooter } from "./FieldFooter";
import { useTextError } from "./useTextError";

interface BodyFieldProps {
  kind: ComposeKind;
  isReadOnly: boolean;
}

export function BodyField({ kind, isReadOnly }: BodyFieldProps): ReactElement {
  const { t } = useTranslation("compose");
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<DraftContent, "body">({ name: "body" });
  const limit = LIMITS.bodyMaxCharacters;
  const error = useTextError("body", fieldState.error, limit);
  const variant = kind === "forward" ? "note" : "body";

  // No maxLength: it would silently cut pasted text, and it counts UTF-16 units.
  return (
    <View>
      <TextInput
        ref={ref}
        aria-label={t(`fields.${variant}`)}
        placeholder={t(`placeholders.${variant}`)}
        accessibilityHint={error}
        value={value}
        onChangeText={onChange}
        readOnly={isReadOnly}
        multiline
        scrollEnabled={false}
        style={[styles.input, styles[variant]]}
      />
      <FieldFooter
        error={error}
        length={{ used: countCharacters(value), limit }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { padding: layout.rowPadding },
  body: { minHeight: 190 },
  note: { minHeight: 110 },
});
