import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type {
  MessageHeader,
  RecipientType,
} from "../../../api/generated/schema";
import { Banner, Chip, SectionHeader } from "../../../components";
import type { DraftContent } from "../../../drafts/draft";
import { prefixSubject } from "../../../drafts/prefixSubject";
import { spacing } from "../../../theme";

const RECIPIENT_TYPES: RecipientType[] = ["person", "business", "authority"];

interface RecipientTypeFieldProps {
  original: MessageHeader | undefined;
  isReadOnly: boolean;
}

export function RecipientTypeField({
  original,
  isReadOnly,
}: RecipientTypeFieldProps): ReactElement {
  const { t } = useTranslation("compose");
  const { control, setValue, clearErrors } = useFormContext<DraftContent>();
  const selectedType = useWatch({ control, name: "recipientType" });

  function selectType(type: RecipientType): void {
    if (type === selectedType) return;
    // A typed number carries over between person and business.
    if (type === "authority" || selectedType === "authority") {
      setValue("recipient", "");
    }
    setValue("recipientType", type);
    setValue("recipientName", "");
    setValue("topic", null);
    if (type !== "authority" && original) {
      setValue("subject", prefixSubject("forward", original.subject));
    }
    clearErrors();
  }

  if (original?.direction === "out") {
    return (
      <Banner
        tone="primary"
        icon="information-circle-outline"
        message={t("forward.sentNote")}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t("recipientType.label")} style={styles.header} />
      <View style={styles.chips}>
        {RECIPIENT_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`recipientType.${type}`)}
            selected={type === selectedType}
            disabled={isReadOnly}
            onPress={() => selectType(type)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
