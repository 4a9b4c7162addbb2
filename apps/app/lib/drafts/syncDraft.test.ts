import { removeMessages } from "../../../../dev/api-server/messages";
import { addMailbox } from "../../../../dev/api-server/state";
import { createFile } from "../../test/fileFixtures";
import { DRAFT_ID, setUpTestDrafts, SUBMIT_ROUTE } from "../../test/testDrafts";
import { waitUntil } from "../../test/testSession";
import { createSubmission } from "./createSubmission";
import { isDeviceOnly } from "./draft";
import { discardDraft, moveDraft } from "./editDraft";
import { refreshDrafts } from "./refreshDrafts";
import { syncDraft } from "./syncDraft";

const drafts = setUpTestDrafts();

function saveDraft() {
  return syncDraft(drafts.manager, DRAFT_ID);
}

function getServerBodies() {
  return drafts.listServerDrafts().map(({ body }) => body);
}

function addCompanyMailbox() {
  return addMailbox(drafts.api.state, {
    ownerName: "Bakery ApS",
    ownerType: "organisation",
    accessLevel: "full",
  });
}

test("a restart mid-draft keeps the text and the attachments", async () => {
  const file = createFile("Form.pdf");
  drafts.setOnline(false);
  drafts.writeDraft();
  await drafts.attachFiles(file);
  drafts.typeBody("Typed last ");

  await drafts.restart();

  const { content, attachments } = drafts.getDraft();
  expect(content.body).toBe("Typed last ");
  expect(
    attachments.map(({ path }) => drafts.controls.files.readFile(path!)),
  ).toEqual([file.content]);
});

test("several keystrokes make one save after a pause", async () => {
  drafts.writeDraft();
  drafts.typeBody("Second");
  drafts.typeBody("Third");

  await waitUntil(() => !isDeviceOnly(drafts.getDraft()));

  expect(getServerBodies()).toEqual(["Third"]);
  expect(drafts.countRequests(SUBMIT_ROUTE)).toBe(1);
});

test("a draft written offline is saved on reconnect, and not sent", async () => {
  drafts.setOnline(false);
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));

  drafts.setOnline(true);

  await waitUntil(() => !isDeviceOnly(drafts.getDraft()));
  expect(drafts.api.state.messages).toMatchObject([
    { status: "draft", attachments: [{ fileName: "Form.pdf" }] },
  ]);
});

test("an edit during a save follows it, with the new revision", async () => {
  const releaseSave = drafts.api.holdNextResponse(SUBMIT_ROUTE);
  drafts.writeDraft();
  const firstSync = saveDraft();
  await waitUntil(() => getServerBodies().length === 1);

  drafts.typeBody("Second version");
  const secondSync = saveDraft();
  releaseSave();
  await Promise.all([firstSync, secondSync]);

  expect(getServerBodies()).toEqual(["Second version"]);
});

test("a lost response to a save does not duplicate the draft", async () => {
  drafts.writeDraft();
  drafts.api.dropNextResponse(SUBMIT_ROUTE);
  await saveDraft();
  drafts.typeBody("Second version");

  await drafts.restart();
  await saveDraft();

  expect(getServerBodies()).toEqual(["Second version"]);
});

test("a draft discarded offline is deleted from the server after a restart", async () => {
  drafts.writeDraft();
  await saveDraft();
  drafts.setOnline(false);
  discardDraft(drafts.manager, DRAFT_ID);

  await drafts.restart();
  drafts.setOnline(true);

  await waitUntil(() => drafts.listStoredKeys().length === 0);
  expect(getServerBodies()).toEqual([]);
});

test("changing the sender during a save leaves one draft, in the new mailbox", async () => {
  const company = addCompanyMailbox();
  const releaseSave = drafts.api.holdNextResponse(SUBMIT_ROUTE);
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));
  await waitUntil(() => getServerBodies().length === 1);

  const moving = moveDraft(drafts.manager, DRAFT_ID, company.id);
  releaseSave();
  await moving;

  expect(drafts.listServerDrafts()).toMatchObject([
    { mailboxId: company.id, attachments: [{ fileName: "Form.pdf" }] },
  ]);
});

test("a draft keeps its text when access to its mailbox ends", async () => {
  const company = addCompanyMailbox();
  drafts.writeDraft({ mailboxId: company.id })();
  await saveDraft();
  drafts.api.state.mailboxes = drafts.api.state.mailboxes.filter(
    ({ id }) => id !== company.id,
  );

  await refreshDrafts(drafts.manager);

  expect(drafts.getDraft()).toMatchObject({
    status: "draft",
    content: { body: "First version" },
  });
});

describe("after a change on another device", () => {
  let closeForm: () => void;

  beforeEach(async () => {
    closeForm = drafts.writeDraft();
    await saveDraft();
  });

  function submitElsewhere(submitMode: "draft" | "send") {
    const submission = createSubmission(drafts.getDraft(), submitMode);
    return drafts.manager.api.post("/messages", {
      body: { ...submission, body: "Other device" },
    });
  }

  function discardElsewhere() {
    removeMessages(drafts.api.state, [drafts.getDraft().messageId]);
  }

  async function closeAndRefresh() {
    closeForm();
    await refreshDrafts(drafts.manager);
    await saveDraft();
  }

  test("an edit replaces the device's saved text", async () => {
    await submitElsewhere("draft");
    await closeAndRefresh();
    expect(drafts.getDraft().content.body).toBe("Other device");
  });

  test("an edit and an edit in the open form are both kept", async () => {
    await submitElsewhere("draft");
    await refreshDrafts(drafts.manager);
    drafts.typeBody("This device");
    await saveDraft();
    expect(getServerBodies().sort()).toEqual(["Other device", "This device"]);
  });

  test("a file that was removed leaves this device too", async () => {
    await drafts.attachFiles(createFile("Form.pdf"));
    await saveDraft();
    await drafts.manager.api.post("/messages", {
      body: {
        ...createSubmission(drafts.getDraft(), "draft"),
        attachmentIds: [],
      },
    });
    await closeAndRefresh();
    expect(drafts.controls.files.listPaths()).toEqual([]);
  });

  test("a sent draft does not come back", async () => {
    await submitElsewhere("send");
    await closeAndRefresh();
    expect([...drafts.listStoredKeys(), ...getServerBodies()]).toEqual([]);
  });

  test("a discarded draft does not come back", async () => {
    discardElsewhere();
    await closeAndRefresh();
    expect([...drafts.listStoredKeys(), ...getServerBodies()]).toEqual([]);
  });

  test("a discarded draft with unsaved edits comes back", async () => {
    discardElsewhere();
    drafts.typeBody("This device");
    await closeAndRefresh();
    expect(getServerBodies()).toEqual(["This device"]);
  });

  test("unsaved edits to a sent draft become a new draft", async () => {
    await submitElsewhere("send");
    drafts.typeBody("This device");
    await closeAndRefresh();
    expect(getServerBodies()).toEqual(["This device"]);
  });
});
