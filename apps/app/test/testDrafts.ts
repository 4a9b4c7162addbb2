import { randomUUID } from "node:crypto";

import type { SelectedFile } from "../../../dev/services/fakePickers";
import { addAttachments } from "../lib/drafts/attachments/editAttachments";
import { createEmptyDraft, EMPTY_CONTENT } from "../lib/drafts/createDraft";
import type { Draft } from "../lib/drafts/draft";
import { createDraftManager } from "../lib/drafts/draftManager";
import { editDraft, openDraft } from "../lib/drafts/editDraft";
import { startDraftSync } from "../lib/drafts/startDraftSync";
import { PIN, setUpTestSession } from "./testSession";

export const DRAFT_ID = "draft";
export const SUBMIT_ROUTE = "POST /messages";
export const UPLOAD_ROUTE = "POST /mailboxes/{id}/attachments";

const CONTENT = {
  ...EMPTY_CONTENT,
  recipient: "19552101",
  recipientName: "Skattestyrelsen",
  subject: "Appeal",
  body: "First version",
};

/** The draft actions of a signed-in user, without React. They share `DRAFT_ID`. */
export function setUpTestDrafts() {
  const testSession = setUpTestSession();
  let app: Awaited<ReturnType<typeof testSession.launchApp>>;
  let manager: ReturnType<typeof createDraftManager>;
  let stopSync = () => {};

  function startManager() {
    manager = createDraftManager(app.getScope(), app.services);
    stopSync = startDraftSync(manager);
  }

  function typeBody(body: string) {
    editDraft(manager, DRAFT_ID, { content: { ...CONTENT, body } });
  }

  function listMessages(status: string) {
    return testSession.api.state.messages.filter(
      (message) => message.status === status,
    );
  }

  beforeEach(async () => {
    app = await testSession.launchSignedIn();
    startManager();
  });
  afterEach(() => stopSync());

  return {
    get api() {
      return testSession.api;
    },
    get manager() {
      return manager;
    },
    get controls() {
      return app.controls;
    },
    countRequests: testSession.countRequests,
    getDraft: () => manager.store.getDraft(DRAFT_ID),
    listStoredKeys: () =>
      manager.storage.getAllKeys().filter((key) => key.startsWith("drafts/")),
    listServerDrafts: () => listMessages("draft"),
    listSentMessages: () => listMessages("sent"),
    typeBody,
    /** Writes a complete message. Returns the function that closes its form. */
    writeDraft(fields: Partial<Draft> = {}) {
      const draft = createEmptyDraft(
        randomUUID(),
        app.getScope().user.mailboxId,
      );
      const closeForm = openDraft(manager, {
        ...draft,
        ...fields,
        id: DRAFT_ID,
      });
      typeBody(CONTENT.body);
      return closeForm;
    },
    async attachFiles(...files: SelectedFile[]) {
      app.controls.pickers.queueFiles(files);
      const result = await app.services.pickers.pickFiles();
      return addAttachments(
        manager,
        DRAFT_ID,
        result.status === "picked" ? result.files : [],
      );
    },
    setOnline: (isOnline: boolean) => app.controls.network.setOnline(isOnline),
    /** Kills the process: what is in flight never writes again. */
    async restart() {
      stopSync();
      const killedManager = manager;
      killedManager.store.updateDraft = () => {};
      app.getScope().closeScope();
      app = await app.restart();
      await app.session.unlockWithPin(PIN);
      startManager();
    },
  };
}
