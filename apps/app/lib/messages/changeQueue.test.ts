import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { createHeader, MAILBOX_ID } from "../../test/mailFixtures";
import { AppError } from "../errors/AppError";
import { createChangeQueue } from "./changeQueue";
import type { MessageChange } from "./messageChange";

function createFlagChange(flagged: boolean): MessageChange {
  return {
    kind: "flag",
    mailboxId: MAILBOX_ID,
    headers: [createHeader(1)],
    flagged,
  };
}

function createStorage() {
  const { services } = createFakeServices({ apiUrl: "http://localhost" });
  return services.cacheStorage.plainStore;
}

function setUp(storage = createStorage()) {
  const update = { commit: jest.fn(), rollBack: jest.fn() };
  const updates = { begin: jest.fn(() => update), trackRequest: jest.fn() };
  const sendChange = jest.fn().mockResolvedValue(undefined);
  const queue = createChangeQueue(storage, updates, sendChange);
  return { storage, update, updates, sendChange, queue };
}

test("sends rapid toggles one at a time, in order", async () => {
  const { queue, sendChange } = setUp();
  const changes = [true, false, true].map(createFlagChange);

  changes.forEach(queue.enqueue);
  expect(sendChange).toHaveBeenCalledTimes(1);
  await queue.flush();

  expect(sendChange.mock.calls.flat()).toEqual(changes);
});

test.each([
  "no_connection",
  "timeout",
  "rate_limited",
  "session_revoked",
] as const)(
  "shows and sends a change again after %s and a restart",
  async (code) => {
    const { queue, sendChange, storage } = setUp();
    sendChange.mockRejectedValue(new AppError(code));
    queue.enqueue(createFlagChange(true));
    await queue.flush();

    const restarted = setUp(storage);
    await restarted.queue.flush();

    expect(restarted.updates.begin).toHaveBeenCalledWith(
      createFlagChange(true),
    );
    expect(restarted.sendChange).toHaveBeenCalledWith(createFlagChange(true));
  },
);

test("forgets a change that the server accepted", async () => {
  const { queue, storage } = setUp();
  queue.enqueue(createFlagChange(true));
  await queue.flush();

  expect(setUp(storage).updates.begin).not.toHaveBeenCalled();
});

test.each(["message_not_found", "internal_error"] as const)(
  "rolls back and reports %s, then sends the next change",
  async (code) => {
    const { queue, sendChange, update } = setUp();
    const listener = jest.fn();
    queue.subscribeToRefusals(listener);
    sendChange.mockRejectedValueOnce(new AppError(code));

    [true, false].map(createFlagChange).forEach(queue.enqueue);
    await queue.flush();

    expect(listener.mock.calls).toEqual([[new AppError(code)]]);
    expect(update.rollBack).toHaveBeenCalledTimes(1);
    expect(update.commit).toHaveBeenCalledTimes(1);
  },
);

test("keeps nothing of a discarded mailbox", async () => {
  const { queue, sendChange, storage } = setUp();
  sendChange.mockRejectedValue(new AppError("no_connection"));
  queue.enqueue(createFlagChange(true));
  await queue.flush();

  queue.discardMailbox(MAILBOX_ID);

  expect(setUp(storage).updates.begin).not.toHaveBeenCalled();
});

test("sends a change that a full disk cannot store", async () => {
  const { queue, sendChange, storage } = setUp();
  jest.spyOn(storage, "setItem").mockImplementation(() => {
    throw new Error("Failed to set value");
  });

  queue.enqueue(createFlagChange(true));
  await queue.flush();

  expect(sendChange).toHaveBeenCalledTimes(1);
});
