import { DRAFT_ID, setUpTestDrafts } from "../../test/testDrafts";
import { waitUntil } from "../../test/testSession";
import { createSubmission } from "./createSubmission";
import { discardDraft, discardServerDraft } from "./editDraft";
import { syncDraft } from "./syncDraft";

const drafts = setUpTestDrafts();

function getServerBodies() {
  return drafts.listServerDrafts().map(({ body }) => body);
}

/** Saves a draft, and returns a copy of it as the server holds it. */
async function saveDraft() {
  drafts.writeDraft();
  await syncDraft(drafts.manager, DRAFT_ID);
  return { ...drafts.listServerDrafts()[0]! };
}

function editElsewhere() {
  const submission = createSubmission(drafts.getDraft(), "draft");
  return drafts.manager.api.post("/messages", {
    body: { ...submission, body: "Other device" },
  });
}

async function waitForDiscard() {
  await waitUntil(() =>
    drafts.manager.store
      .listDrafts()
      .every(
        ({ status, revision }) => status !== "discarded" || revision === null,
      ),
  );
}

test("a discard keeps a later version from another device", async () => {
  await saveDraft();
  await editElsewhere();

  discardDraft(drafts.manager, DRAFT_ID);

  await waitForDiscard();
  expect(getServerBodies()).toEqual(["Other device"]);
});

test("a discard deletes this device's save whose response was lost", async () => {
  await saveDraft();
  drafts.typeBody("Second version");
  drafts.api.dropNextResponse("POST /messages");
  await syncDraft(drafts.manager, DRAFT_ID);

  discardDraft(drafts.manager, DRAFT_ID);
  drafts.setOnline(false);
  drafts.setOnline(true);

  await waitForDiscard();
  expect(getServerBodies()).toEqual([]);
});

test("deleting a listed draft deletes it from the server", async () => {
  discardServerDraft(drafts.manager, await saveDraft());

  await waitForDiscard();
  expect(getServerBodies()).toEqual([]);
});

test("deleting a listed draft keeps a version saved after the list loaded", async () => {
  const header = await saveDraft();

  discardServerDraft(drafts.manager, {
    ...header,
    receivedAt: "2020-01-01T00:00:00.000Z",
  });

  await waitForDiscard();
  expect(getServerBodies()).toEqual(["First version"]);
});
