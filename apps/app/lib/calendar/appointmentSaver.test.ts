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
    save: (changes = {}) =>
      saver.saveAppointment(services.calendar, "mailbox", {
        ...APPOINTMENT,
        ...changes,
      }),
  };
}

test("saves the appointment's instants in the Danish time zone", async () => {
  const { calendar, save } = setUp();
  await save();
  const { start, end } = APPOINTMENT;
  expect(calendar.getEvents()).toMatchObject([
    { start, end, timeZone: "Europe/Copenhagen" },
  ]);
});

test("updates the event when it is saved again", async () => {
  const { calendar, save } = setUp();
  await save();
  expect(await save({ location: "Entrance K1" })).toBe("updated");
  expect(calendar.getEvents()).toMatchObject([{ location: "Entrance K1" }]);
});

test("creates one event for a double tap", async () => {
  const { calendar, save } = setUp();
  expect(await Promise.all([save(), save()])).toEqual(["created", "updated"]);
  expect(calendar.getEvents()).toHaveLength(1);
});

test("creates an event again that the user deleted", async () => {
  const { calendar, save } = setUp();
  await save();
  calendar.deleteEvent(calendar.getEvents()[0].id);
  expect(await save()).toBe("created");
  expect(calendar.getEvents()).toHaveLength(1);
});

test("gives each appointment its own event", async () => {
  const { calendar, save } = setUp();
  await save();
  await save({ id: "follow-up" });
  expect(calendar.getEvents()).toHaveLength(2);
});

test("rejects with a code if no calendar is writable", async () => {
  const { calendar, save } = setUp();
  calendar.setWritable(false);
  await expect(save()).rejects.toMatchObject({ code: "no_writable_calendar" });
});

test("saves after an earlier save failed", async () => {
  const { calendar, save } = setUp();
  calendar.setWritable(false);
  await Promise.allSettled([save()]);
  calendar.setWritable(true);
  expect(await save()).toBe("created");
});
