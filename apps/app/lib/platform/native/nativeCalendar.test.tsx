import { Platform } from "react-native";

import { createNativeCalendar } from "./nativeCalendar";

let mockCalendars: ReturnType<typeof createCalendar>[] = [];
jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  requestCalendarPermissions: async () => ({ granted: false }),
  getCalendars: async () => mockCalendars,
  getDefaultCalendarSync: () =>
    mockCalendars.find(({ id }) => id === "default"),
}));

const EVENT = {
  title: "Eye examination",
  start: new Date("2027-03-01T09:00:00Z"),
  end: new Date("2027-03-01T09:30:00Z"),
  location: "Rigshospitalet",
  timeZone: "Europe/Copenhagen",
};
const DETAILS = {
  title: EVENT.title,
  startDate: EVENT.start,
  endDate: EVENT.end,
  location: EVENT.location,
  timeZone: EVENT.timeZone,
};
const calendar = createNativeCalendar();

function createCalendar(id: string, events: object[] = []) {
  return {
    id,
    allowsModifications: id !== "holidays",
    isVisible: true,
    isPrimary: id === "primary",
    createEvent: jest.fn(async () => ({ id: `event-in-${id}` })),
    listEvents: async () => events,
  };
}

test("reports a refused permission", async () => {
  expect(await calendar.requestPermission()).toBe("denied");
});

test("creates the event in the platform's default calendar", async () => {
  mockCalendars = ["holidays", "default", "primary"].map((id) =>
    createCalendar(id),
  );

  expect(await calendar.createEvent(EVENT)).toEqual({
    status: "created",
    eventId: Platform.OS === "ios" ? "event-in-default" : "event-in-primary",
  });
});

test("reports a device with only read-only calendars", async () => {
  mockCalendars = [createCalendar("holidays")];

  expect(await calendar.createEvent(EVENT)).toEqual({
    status: "noWritableCalendar",
  });
});

test("updates the saved event in any writable calendar", async () => {
  const update = jest.fn();
  mockCalendars = [
    createCalendar("default"),
    createCalendar("family", [{ id: "7", update }]),
  ];

  expect(await calendar.updateEvent("7", EVENT)).toBe("updated");
  expect(update).toHaveBeenCalledWith(DETAILS);
});

test("reports an event that the user deleted", async () => {
  mockCalendars = [createCalendar("default", [{ id: "8" }])];

  expect(await calendar.updateEvent("7", EVENT)).toBe("notFound");
});
