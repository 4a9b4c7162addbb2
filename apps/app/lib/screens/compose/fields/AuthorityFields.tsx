import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Authority } from "../../../api/generated/schema";
import { useAuthorities } from "../../../authorities/queries";
import { Divider, Sheet } from "../../../components";
import type { DraftContent } from "../../../drafts/draft";
import { AuthorityDirectory } from "./AuthorityDirectory";
import { ChoiceSheet } from "./ChoiceSheet";
import { FieldRow } from "./FieldRow";
import { usePicker } from "./usePicker";
import { useRecipientError } from "./useRecipientError";

/** The recipient from the directory, then its topic if it has several. */
export function AuthorityFields({
  isReadOnly,
}: {
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation("compose");
  const { control, setValue, clearErrors } = useFormContext<DraftContent>();
  const [authorityId, authorityName] = useWatch({
    control,
    name: ["recipient", "recipientName"],
  });
  const topic = useController({ control, name: "topic" });
  const error = useRecipientError();
  const directoryPicker = usePicker();
  const topicPicker = usePicker();
  const topics =
    useAuthorities().data?.find(({ id }) => id === authorityId)?.topics ?? [];

  function selectAuthority(authority: Authority): void {
    directoryPicker.close();
    if (authority.id === authorityId) return;
    const hasSeveralTopics = authority.topics.length > 1;
    setValue("recipient", authority.id);
    setValue("recipientName", authority.name);
    setValue("topic", hasSeveralTopics ? null : (authority.topics[0] ?? null));
    clearErrors(["recipient", "topic"]);
    if (hasSeveralTopics) topicPicker.open();
  }

  return (
    <>
      <FieldRow
        label={t("fields.to")}
        value={authorityName}
        placeholder={t("placeholders.authority")}
        error={error}
        onPress={isReadOnly ? undefined : directoryPicker.open}
      />
      {(topics.length > 1 || topic.fieldState.error) && (
        <>
          <Divider inset="text" />
          <FieldRow
            label={t("fields.topic")}
            value={topic.field.value}
            placeholder={t("placeholders.topic")}
            error={topic.fieldState.error && t("errors.topic")}
            onPress={isReadOnly ? undefined : topicPicker.open}
          />
        </>
      )}
      <Sheet
        fullHeight
        visible={directoryPicker.isOpen}
        onClose={directoryPicker.close}
        title={t("directory.title")}
      >
        <AuthorityDirectory
          selectedId={authorityId}
          onSelect={selectAuthority}
        />
      </Sheet>
      <ChoiceSheet
        visible={topicPicker.isOpen}
        onClose={topicPicker.close}
        title={t("placeholders.topic")}
        choices={topics.map((name) => ({ value: name, label: name }))}
        selectedValue={topic.field.value}
        onSelect={topic.field.onChange}
      />
    </>
  );
}
