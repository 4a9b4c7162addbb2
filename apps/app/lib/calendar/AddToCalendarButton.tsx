import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Appointment } from "../api/generated/schema";
import { Button, useToast } from "../components";
import { toAppError, useErrorToast } from "../errors";
import { PermissionDeniedDialog } from "../links/PermissionDeniedDialog";
import { useServices } from "../platform/ServicesProvider";
import { createScopedHook } from "../session/createScopedHook";
import { createAppointmentSaver } from "./appointmentSaver";

const useAppointmentSaver = createScopedHook(createAppointmentSaver);

interface AddToCalendarButtonProps {
  mailboxId: string;
  appointment: Appointment;
}

export function AddToCalendarButton({
  mailboxId,
  appointment,
}: AddToCalendarButtonProps): ReactElement {
  const { t } = useTranslation("calendar");
  const { calendar } = useServices();
  const saver = useAppointmentSaver();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const isSaved = saver.isSaved(mailboxId, appointment.id);

  const save = useMutation({
    mutationFn: () => saver.saveAppointment(calendar, mailboxId, appointment),
    onSuccess(result) {
      if (result !== "denied") showToast({ message: t(result) });
    },
    onError(error): void {
      showError(toAppError(error, "calendar_failed"), () => save.mutate());
    },
  });

  return (
    <>
      <Button
        variant="tonal"
        size="compact"
        icon={isSaved ? "checkmark-circle-outline" : "calendar-outline"}
        label={t(isSaved ? "update" : "add")}
        accessibilityHint={appointment.title}
        loading={save.isPending}
        onPress={() => save.mutate()}
      />
      <PermissionDeniedDialog
        visible={save.data === "denied"}
        icon="calendar-outline"
        title={t("denied.title")}
        message={t("denied.message")}
        onClose={save.reset}
      />
    </>
  );
}
