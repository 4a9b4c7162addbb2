import type { Appointment } from "../api/generated/schema";
import { createTaskQueue } from "../async/taskQueue";
import { AppError } from "../errors/AppError";
import { getMailboxDirectory } from "../mailboxes/getMailboxDirectory";
import type { KeyValueStore } from "../platform/cacheStorage";
import type { CalendarEvent, CalendarService } from "../platform/calendar";
import { DANISH_TIME_ZONE } from "../time/constants";

type SaveResult = "created" | "updated" | "denied";

interface AppointmentSaver {
  isSaved(mailboxId: string, appointmentId: string): boolean;
  /** Rejects with `no_writable_calendar` if the device has no calendar to add to. */
  saveAppointment(
    calendar: CalendarService,
    mailboxId: string,
    appointment: Appointment,
  ): Promise<SaveResult>;
}

/** The value is the `savedToCalendarEventId`, which is valid only on this device. */
function getStorageKey(mailboxId: string, appointmentId: string): string {
  return `${getMailboxDirectory(mailboxId)}/appointments/${appointmentId}`;
}

function toCalendarEvent({
  title,
  start,
  end,
  location,
}: Appointment): CalendarEvent {
  return {
    title,
    start: new Date(start),
    end: new Date(end),
    location: location || null,
    timeZone: DANISH_TIME_ZONE,
  };
}

export function createAppointmentSaver({
  storage,
}: {
  storage: KeyValueStore;
}): AppointmentSaver {
  const enqueueTask = createTaskQueue();

  async function saveEvent(
    calendar: CalendarService,
    storageKey: string,
    event: CalendarEvent,
  ): Promise<SaveResult> {
    if ((await calendar.requestPermission()) === "denied") return "denied";

    const savedToCalendarEventId = storage.getItem(storageKey);
    if (savedToCalendarEventId) {
      const updateResult = await calendar.updateEvent(
        savedToCalendarEventId,
        event,
      );
      if (updateResult === "updated") return "updated";
    }
    const result = await calendar.createEvent(event);
    if (result.status === "noWritableCalendar") {
      throw new AppError("no_writable_calendar");
    }
    storage.setItem(storageKey, result.eventId);
    return "created";
  }

  return {
    isSaved: (mailboxId, appointmentId) =>
      storage.getItem(getStorageKey(mailboxId, appointmentId)) !== null,
    saveAppointment(calendar, mailboxId, appointment) {
      // Saves run in sequence, so that a double tap finds the first tap's event.
      return enqueueTask(() =>
        saveEvent(
          calendar,
          getStorageKey(mailboxId, appointment.id),
          toCalendarEvent(appointment),
        ),
      );
    },
  };
}
