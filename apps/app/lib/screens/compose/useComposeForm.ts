import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { shallow } from "zustand/shallow";

import {
  type ComposeRules,
  createComposeSchema,
} from "../../drafts/composeSchema";
import type { DraftContent } from "../../drafts/draft";
import { editDraft } from "../../drafts/editDraft";
import { useDraft, useDraftManager } from "../../drafts/useDraftManager";

const VALIDATED_FIELDS = ["recipient", "topic", "subject", "body"] as const;

/** A form that writes each change to the draft and shows the server's 422s. */
export function useComposeForm(
  draftId: string,
  rules: ComposeRules,
): UseFormReturn<DraftContent> {
  const manager = useDraftManager();
  const failure = useDraft(draftId, (draft) => draft.failure);
  const form = useForm<DraftContent>({
    defaultValues: manager.store.getDraft(draftId).content,
    resolver: zodResolver(createComposeSchema(rules)),
  });
  const { subscribe, setError, clearErrors } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (shallow(values, manager.store.getDraft(draftId).content)) return;
          editDraft(manager, draftId, { content: { ...values } });
        },
      }),
    [subscribe, manager, draftId],
  );

  useEffect(() => {
    const errors = VALIDATED_FIELDS.flatMap((name) => {
      const error = failure?.fieldErrors.find(({ field }) => field === name);
      return error ? { name, message: error.code } : [];
    });
    for (const { name, message } of errors) setError(name, { message });
    return () => errors.forEach(({ name }) => clearErrors(name));
  }, [failure, setError, clearErrors]);

  return form;
}
