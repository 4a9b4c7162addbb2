import { setUpTestSession } from "../../test/testSession";
import {
  deleteMessageFiles,
  loadAttachment,
  MAX_CACHE_BYTES,
} from "./attachmentCache";

const environment = setUpTestSession();

async function setUp() {
  const { services, controls, getScope } = await environment.launchSignedIn();
  const { api, storage } = getScope();
  const cache = { api, storage, files: services.files, clock: services.clock };

  function loadFile(file, options = {}) {
    controls.clock.advanceTime(1000);
    return loadAttachment(cache, file, options);
  }
  return { cache, loadFile, listPaths: controls.files.listPaths };
}

function addFile(fields = {}) {
  const { mailboxId, attachments } = environment.api.addMessage({
    files: [{ fileName: "Decision.pdf" }],
  });
  return { ...attachments[0], mailboxId, ...fields };
}

test("builds the path from ids, never from the file's name", async () => {
  const { loadFile } = await setUp();
  const file = addFile({ fileName: "../../escape.sh", mimeType: "../x" });
  expect(await loadFile(file)).toBe(
    `mailboxes/${file.mailboxId}/attachments/${file.messageId}/${file.id}.bin`,
  );
});

test("downloads a file only once", async () => {
  const { loadFile } = await setUp();
  const file = addFile();
  await loadFile(file);
  await loadFile(file);
  expect(environment.countRequests("GET /attachments/{id}")).toBe(1);
});

test("keeps the stored copy when downloading it again fails", async () => {
  const { loadFile, listPaths } = await setUp();
  const file = addFile();
  const path = await loadFile(file);
  environment.api.setReachable(false);
  await expect(loadFile(file, { bypassCache: true })).rejects.toMatchObject({
    code: "no_connection",
  });
  expect(listPaths()).toEqual([path]);
});

test("evicts the least recently used file beyond the limit", async () => {
  const { loadFile, listPaths } = await setUp();
  const [first, second, third] = [1, 2, 3].map(() =>
    addFile({ sizeBytes: MAX_CACHE_BYTES / 2 }),
  );
  await loadFile(first);
  await loadFile(second);
  const expectedPaths = [await loadFile(first), await loadFile(third)];
  expect(listPaths().sort()).toEqual(expectedPaths.sort());
});

test("keeps the file in view even if it alone exceeds the limit", async () => {
  const { loadFile, listPaths } = await setUp();
  const path = await loadFile(addFile({ sizeBytes: MAX_CACHE_BYTES + 1 }));
  expect(listPaths()).toEqual([path]);
});

test("deletes only the files of the given message", async () => {
  const { cache, loadFile, listPaths } = await setUp();
  const file = addFile();
  const deletedPath = await loadFile(file);
  const retainedPath = await loadFile(addFile());
  await deleteMessageFiles(cache, file.mailboxId, file.messageId);
  expect(listPaths()).toEqual([retainedPath]);
  expect(cache.storage.getAllKeys()).not.toContain(deletedPath);
});
