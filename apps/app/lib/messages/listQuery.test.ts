import { setUpTestSession } from "../../test/testSession";
import type { Message } from "../api/generated/schema";
import { getListQueryOptions } from "./listQuery";
import { messageKeys } from "./messageKeys";
import { createOptimisticUpdates } from "./optimisticUpdates";

const environment = setUpTestSession();

test("a fetched list updates the folder of a cached message, and keeps its body", async () => {
  const { api, queryClient } = (await environment.launchSignedIn()).getScope();
  const { id, mailboxId, folderId } = environment.api.addMessage();
  const detailKey = messageKeys.detail(mailboxId, id);
  queryClient.setQueryData<Message>(detailKey, {
    ...(await api.get("/messages/{id}", { path: { id } })),
    folderId: "deleted-folder-id",
    body: "Cached body",
  });

  await queryClient.fetchQuery(
    getListQueryOptions({
      api,
      queryClient,
      updates: createOptimisticUpdates(queryClient),
      mailboxId,
      source: { folder: "inbox", filter: "all" },
    }),
  );

  expect(queryClient.getQueryData(detailKey)).toMatchObject({
    folderId,
    body: "Cached body",
  });
});
