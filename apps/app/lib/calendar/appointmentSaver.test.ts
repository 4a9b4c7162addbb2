import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { createAppointmentSaver } from "./appointmentSaver";

const APPOINTMENT = {
  id: "appointment",
  title: "Eye examination",
  start: "2027-01-26T09:30:00.000Z",
  end: "2027-01-26T10:15:00.000Z",
  location: "Entrance J3",
};

function setUp() {
  const { services, controls } = createFakeServices({ apiUrl: "" });
  const storage = services.cacheStorage.plainStore;
  const saver = createAppointmentSaver({ storage });
  return {
    calendar: controls.calendar,
    saveAppointment: (changes = {}) =>
      saver.saveAppointment(services.calendar, "mailbox", {
        ...APPOINTMENT,
        ...changes,
      }),
  };
}

test("saves the appointment's instants in the Danish time zone", async () => {
  const { calendar, saveAppointment } = setUp();
  await saveAppointment();
  const { start, end } = APPOINTMENT;
  expect(calendar.getEvents()).toMatchObject([
    { start, end, timeZone: "Europe/Copenhagen" },
  ]);
});

test("updates the event when it is saved again", async () => {
  const { calendar, saveAppointment } = setUp();
  await saveAppointment();
  expect(await saveAppointment({ location: "Entrance K1" })).toBe("updated");
  expect(calendar.getEvents()).toMatchObject([{ location: "Entrance K1" }]);
});

test("creates one event for a double tap", async () => {
  const { calendar, saveAppointment } = setUp();
  expect(await Promise.all([saveAppointment(), saveAppointment()])).toEqual([
    "created",
    "updated",
  ]);
  expect(calendar.getEvents()).toHaveLength(1);
});

test("creates an event again that the user deleted", async () => {
  const { calendar, saveAppointment } = setUp();
  await saveAppointment();
  calendar.deleteEvent(calendar.getEvents()[0].id);
  expect(await saveAppointment()).toBe("created");
  expect(calendar.getEvents()).toHaveLength(1);
});

test("gives each appointment its own event", async () => {
  const { calendar, saveAppointment } = setUp();
  await saveAppointment();
  await saveAppointment({ id: "follow-up" });
  expect(calendar.getEvents()).toHaveLength(2);
});

test("rejects with a code if no calendar is writable", async () => {
  const { calendar, saveAppointment } = setUp();
  calendar.setWritable(false);
  await expect(saveAppointment()).rejects.toMatchObject({
    code: "no_writable_calendar",
  });
});

test("saves after an earlier save failed", async () => {
  const { calendar, saveAppointment } = setUp();
  calendar.setWritable(false);
  await Promise.allSettled([saveAppointment()]);
  calendar.setWritable(true);
  expect(await saveAppointment()).toBe("created");
});
