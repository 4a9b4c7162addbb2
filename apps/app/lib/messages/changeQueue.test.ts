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
  const update = { commitUpdate: jest.fn(), rollBackUpdate: jest.fn() };
  const updates = {
    beginUpdate: jest.fn(() => update),
    trackRequest: jest.fn(),
  };
  const sendChange = jest.fn().mockResolvedValue(undefined);
  const queue = createChangeQueue(storage, updates, sendChange);
  return { storage, update, updates, sendChange, queue };
}

test("sends rapid toggles one at a time, in order", async () => {
  const { queue, sendChange } = setUp();
  const changes = [true, false, true].map(createFlagChange);

  changes.forEach(queue.enqueueChange);
  expect(sendChange).toHaveBeenCalledTimes(1);
  await queue.flushChanges();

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
    queue.enqueueChange(createFlagChange(true));
    await queue.flushChanges();

    const restarted = setUp(storage);
    await restarted.queue.flushChanges();

    expect(restarted.updates.beginUpdate).toHaveBeenCalledWith(
      createFlagChange(true),
    );
    expect(restarted.sendChange).toHaveBeenCalledWith(createFlagChange(true));
  },
);

test("forgets a change that the server accepted", async () => {
  const { queue, storage } = setUp();
  queue.enqueueChange(createFlagChange(true));
  await queue.flushChanges();

  expect(setUp(storage).updates.beginUpdate).not.toHaveBeenCalled();
});

test.each(["message_not_found", "internal_error"] as const)(
  "rolls back and reports %s, then sends the next change",
  async (code) => {
    const { queue, sendChange, update } = setUp();
    const listener = jest.fn();
    queue.subscribeToRefusals(listener);
    sendChange.mockRejectedValueOnce(new AppError(code));

    [true, false].map(createFlagChange).forEach(queue.enqueueChange);
    await queue.flushChanges();

    expect(listener.mock.calls).toEqual([[new AppError(code)]]);
    expect(update.rollBackUpdate).toHaveBeenCalledTimes(1);
    expect(update.commitUpdate).toHaveBeenCalledTimes(1);
  },
);

test("keeps nothing of a discarded mailbox", async () => {
  const { queue, sendChange, storage } = setUp();
  sendChange.mockRejectedValue(new AppError("no_connection"));
  queue.enqueueChange(createFlagChange(true));
  await queue.flushChanges();

  queue.discardMailbox(MAILBOX_ID);

  expect(setUp(storage).updates.beginUpdate).not.toHaveBeenCalled();
});

test("sends a change that a full disk cannot store", async () => {
  const { queue, sendChange, storage } = setUp();
  jest.spyOn(storage, "setItem").mockImplementation(() => {
    throw new Error("Failed to set value");
  });

  queue.enqueueChange(createFlagChange(true));
  await queue.flushChanges();

  expect(sendChange).toHaveBeenCalledTimes(1);
});
