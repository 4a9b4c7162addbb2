import { CITIZEN } from "../../../dev/seed/testLogins";
import { failRequests, suspendRequests } from "../support/network";
import { test } from "../support/test";

test("folders", async ({ app, capture, text }) => {
  const { folders, messageList } = text;
  await app.signIn(CITIZEN);
  await app.openTab("folders");
  await capture("list", app.findControl(folders.newFolder), {
    includeAllSizes: true,
  });

  await app.press(folders.newFolder);
  await app.fill(folders.name.label, "Tax");
  await app.press(folders.create);
  await capture("name-taken", app.findText(folders.name.name_taken), {
    includeAllSizes: true,
  });
  await app.press(text.common.cancel);

  await app.press(folders.edit.replace("{{name}}", "House"));
  await capture("edit", app.findControl(folders.rename));
  await app.press(folders.delete);
  await capture("delete", app.findText(folders.deleteMessage), {
    includeAllSizes: true,
  });
  await app.press(text.common.cancel);

  await app.press("House");
  await capture("own-folder", app.findRow("ejendomsvurdering"));
  await app.goBack();

  await app.press(text.navigation.systemFolder.trash);
  await app.findRow("Vejarbejde").waitFor();
  await capture("trash", app.findText(messageList.trashNote));
  await app.findRow("Vejarbejde").click();
  await capture("trashed-letter", app.findText(text.messageDetail.trash.title));
  await app.press(messageList.action.purge);
  await capture("purge", app.findText(messageList.purge.title_one));
});

test("empty-folders", async ({ app, capture, page, person, text }) => {
  const foldersUrl = "**/api/mailboxes/*/folders";
  const restoreRequests = await failRequests(page, foldersUrl);
  const resumeRequests = await suspendRequests(page, foldersUrl);
  await app.signIn(person);
  await app.openTab("folders");
  await capture("loading", app.findSkeleton());
  await resumeRequests();
  await capture("error", app.findControl(text.common.tryAgain));
  await restoreRequests();
  await app.press(text.common.tryAgain);

  for (const kind of ["sent", "archive", "trash"] as const) {
    await app.press(text.navigation.systemFolder[kind]);
    await capture(kind, app.findText(text.messageList.empty[kind].title));
    await app.goBack();
  }
});

test("search", async ({ app, capture, page, text }) => {
  const { start, empty, offline, resultCount_other } = text.search;
  const searchUrl = "**/api/mailboxes/*/messages?*q=*";
  await app.signIn(CITIZEN);
  await app.findRow("eye clinic").waitFor();
  await app.openTab("search");
  await capture("start", app.findText(start.title));

  const resumeRequests = await suspendRequests(page, searchUrl);
  await app.search("fradrag");
  await capture("loading", app.findSkeleton());
  await resumeRequests();
  await capture("results", app.findText(resultCount_other));

  await app.search("submarine");
  await capture("empty", app.findText(empty.title));

  const restoreRequests = await failRequests(page, searchUrl);
  await app.search("pension");
  await capture("error", app.findControl(text.common.tryAgain));
  await restoreRequests();

  await page.context().setOffline(true);
  await app.search("aarhus");
  await capture("offline", app.findText(offline));
});
