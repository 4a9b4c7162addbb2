import type {
  CalendarEvent,
  CalendarService,
} from "../../apps/app/lib/platform/calendar";
import { createSystemState, type DeviceStorage } from "./deviceStorage";
import type { Fake } from "./fake";

/** `start` and `end` are ISO 8601 strings in UTC. */
type StoredEvent = Omit<CalendarEvent, "start" | "end"> & {
  id: string;
  start: string;
  end: string;
};

interface CalendarState {
  permission: "granted" | "denied";
  isWritable: boolean;
  events: StoredEvent[];
}

export interface CalendarControls {
  /** The default is "granted". */
  setPermission(permission: "granted" | "denied"): void;
  setWritable(isWritable: boolean): void;
  getEvents(): StoredEvent[];
  deleteEvent(eventId: string): void;
}

function toStoredEvent(id: string, event: CalendarEvent): StoredEvent {
  return {
    ...event,
    id,
    start: event.start.toISOString(),
    end: event.end.toISOString(),
  };
}

export function createFakeCalendar(
  storage: DeviceStorage,
): Fake<CalendarService, CalendarControls> {
  const state = createSystemState<CalendarState>(storage, "calendar", {
    permission: "granted",
    isWritable: true,
    events: [],
  });

  function getEventsExcept(eventId: string): StoredEvent[] {
    return state.getState().events.filter(({ id }) => id !== eventId);
  }

  function saveEvent(eventId: string, event: CalendarEvent): void {
    if (state.getState().permission === "denied") {
      throw new Error("The calendar permission is denied.");
    }
    state.updateState({
      events: [...getEventsExcept(eventId), toStoredEvent(eventId, event)],
    });
  }

  return {
    service: {
      requestPermission: async () => state.getState().permission,
      async createEvent(event) {
        if (!state.getState().isWritable) {
          return { status: "noWritableCalendar" };
        }
        const eventId = crypto.randomUUID();
        saveEvent(eventId, event);
        return { status: "created", eventId };
      },
      async updateEvent(eventId, event) {
        if (!state.getState().events.some(({ id }) => id === eventId)) {
          return "notFound";
        }
        saveEvent(eventId, event);
        return "updated";
      },
    },
    controls: {
      setPermission: (permission) => state.updateState({ permission }),
      setWritable: (isWritable) => state.updateState({ isWritable }),
      getEvents: () => state.getState().events,
      deleteEvent: (eventId) =>
        state.updateState({ events: getEventsExcept(eventId) }),
    },
  };
}
