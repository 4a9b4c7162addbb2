import {
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  type ModifiableEventProperties,
  requestCalendarPermissions,
} from "expo-calendar";
import { Platform } from "react-native";

import type { CalendarEvent, CalendarService } from "../calendar";

/** How far the user can have moved an event that is still updated. */
const SEARCH_RANGE_MS = 90 * 24 * 60 * 60 * 1000;

function toEventDetails(
  event: CalendarEvent,
): Partial<ModifiableEventProperties> {
  return {
    title: event.title,
    startDate: event.start,
    endDate: event.end,
    location: event.location ?? "",
    timeZone: event.timeZone,
  };
}

async function getWritableCalendars(): Promise<ExpoCalendar[]> {
  // Without the entity type, iOS also demands the reminders permission.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications);
}

async function findDefaultCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await getWritableCalendars();
  if (calendars.length === 0) return undefined;
  if (Platform.OS === "ios") return getDefaultCalendarSync();
  const visibleCalendars = calendars.filter((calendar) => calendar.isVisible);
  return (
    visibleCalendars.find((calendar) => calendar.isPrimary) ??
    visibleCalendars[0] ??
    calendars[0]
  );
}

/**
 * `ExpoCalendarEvent.get` does not serve: on iOS it looks up an
 * `eventIdentifier` although `id` is a `calendarItemIdentifier`, and on Android
 * it throws a TypeError for a deleted event.
 */
async function findEvent(
  eventId: string,
  { start, end }: CalendarEvent,
): Promise<ExpoCalendarEvent | undefined> {
  const rangeStart = new Date(start.getTime() - SEARCH_RANGE_MS);
  const rangeEnd = new Date(end.getTime() + SEARCH_RANGE_MS);
  const calendars = await getWritableCalendars();
  const eventLists = await Promise.all(
    calendars.map((calendar) => calendar.listEvents(rangeStart, rangeEnd)),
  );
  return eventLists.flat().find(({ id }) => id === eventId);
}

export function createNativeCalendar(): CalendarService {
  return {
    async requestPermission() {
      // Full access: with write-only access iOS hides the event to update.
      const { granted } = await requestCalendarPermissions();
      return granted ? "granted" : "denied";
    },
    async createEvent(event) {
      const calendar = await findDefaultCalendar();
      if (!calendar) return { status: "noWritableCalendar" };
      const { id } = await calendar.createEvent(toEventDetails(event));
      return { status: "created", eventId: id };
    },
    async updateEvent(eventId, event) {
      const savedEvent = await findEvent(eventId, event);
      if (!savedEvent) return "notFound";
      await savedEvent.update(toEventDetails(event));
      return "updated";
    },
  };
}
