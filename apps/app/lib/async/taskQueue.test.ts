import { createTaskQueue } from "./taskQueue";

test("starts a task only after the previous one has finished", async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  void enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push("first");
  });
  await enqueueTask(async () => events.push("second"));

  expect(events).toEqual(["first", "second"]);
});

test("a rejection reaches only its own caller", async () => {
  const enqueueTask = createTaskQueue();

  const first = enqueueTask(() => Promise.reject(new Error("Failed")));
  const second = enqueueTask(async () => "Done");

  await expect(first).rejects.toThrow("Failed");
  await expect(second).resolves.toBe("Done");
});
