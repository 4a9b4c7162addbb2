import fc from "fast-check";
import { expect, test } from "vitest";

import { purgeExpiredTrash } from "../../src/messages/purge.js";
import { DAY_MS } from "../../src/time.js";
import { createAuthority, createUser } from "../support/accounts.js";
import {
  createFolder,
  getUnreadCount,
  listFolders,
  listMessages,
  moveMessage,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const sender = await createAuthority(server);

// The model holds what each message's folder, opened state and Trash day must be.
const ACTIONS = {
  async deliverMessage({ user, model }) {
    model.messages.push({
      id: await receiveMessage(server, user, { sender }),
      folder: "inbox",
      isOpened: false,
    });
  },
  async openMessage({ user, message }) {
    if (!message) return;
    await user.patch(`/messages/${message.id}`, { opened: true }).expect(200);
    message.isOpened = true;
  },
  async moveMessage({ user, model, message, folder }) {
    if (!message) return;
    await moveMessage(user, message.id, model.folderIds[folder]);
    if (message.folder !== folder) {
      Object.assign(message, { folder, movedOnDay: model.day });
    }
  },
  async deleteFolder({ user, model }) {
    await user.delete(`/folders/${model.folderIds.custom}`).expect(200);
    model.folderIds.custom = await createFolder(user, "Skat");
    for (const message of model.messages) {
      if (message.folder === "custom") message.folder = "inbox";
    }
  },
  async purgeAfterTwentyDays({ model }) {
    server.clock.advanceTime(20 * DAY_MS);
    model.day += 20;
    await purgeExpiredTrash(server.context);
    model.messages = model.messages.filter(
      ({ folder, movedOnDay }) =>
        folder !== "trash" || model.day - movedOnDay < 30,
    );
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    "deliverMessage",
    "moveMessage",
    "moveMessage",
  ),
  messageIndex: fc.nat(),
  folder: fc.constantFrom("inbox", "archive", "trash", "trash", "custom"),
});

async function expectMailboxToMatch(user, model) {
  const countUnopened = (messages) =>
    messages.filter(({ isOpened }) => !isOpened).length;
  for (const folder of await listFolders(user)) {
    const expected = model.messages.filter(
      (message) => message.folder === folder.kind,
    );
    const listed = await listMessages(user, { folder: folder.id });
    expect(listed.map(({ id }) => id).reverse()).toEqual(
      expected.map(({ id }) => id),
    );
    expect(folder.unreadCount).toBe(countUnopened(expected));
  }
  expect(await getUnreadCount(user)).toBe(
    countUnopened(model.messages.filter(({ folder }) => folder !== "trash")),
  );
}

test("no sequence of actions loses a message outside a purge or miscounts", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      server.clock.setTime(START_TIME);
      const user = await createUser(server);
      await createFolder(user, "Skat");
      const folderIds = Object.fromEntries(
        (await listFolders(user)).map(({ kind, id }) => [kind, id]),
      );
      const model = { folderIds, messages: [], day: 0 };

      for (const { action, messageIndex, folder } of steps) {
        await ACTIONS[action]({
          user,
          model,
          folder,
          message: model.messages[messageIndex % model.messages.length],
        });
      }
      await expectMailboxToMatch(user, model);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12 });
});
