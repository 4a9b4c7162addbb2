import { DRAFT_ID, setUpTestDrafts } from "../../test/testDrafts";
import { sendDraft } from "./sendDraft";

const drafts = setUpTestDrafts();

describe("with a full disk", () => {
  let setItem: jest.SpyInstance;

  beforeEach(() => {
    drafts.writeDraft();
    setItem = jest
      .spyOn(drafts.manager.storage, "setItem")
      .mockImplementation(() => {
        throw new Error("Failed to set value");
      });
    drafts.typeBody("Typed last");
  });

  test("a send delivers the text that was typed last", async () => {
    await sendDraft(drafts.manager, DRAFT_ID);
    expect(drafts.listSentMessages()).toMatchObject([{ body: "Typed last" }]);
  });

  test("the failure is reported until a write succeeds", () => {
    const { state } = drafts.manager.store;
    expect(state.getState().hasWriteFailed[DRAFT_ID]).toBe(true);

    setItem.mockRestore();
    drafts.typeBody("Stored");

    expect(state.getState().hasWriteFailed[DRAFT_ID]).toBe(false);
  });
});
