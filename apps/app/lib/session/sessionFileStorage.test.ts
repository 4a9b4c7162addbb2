import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { createSessionFileStorage } from "./sessionFileStorage";

test("a file that is picked as the session ends is not kept", async () => {
  const { services, controls } = createFakeServices({ apiUrl: "" });
  const session = new AbortController();
  const files = createSessionFileStorage(services.files, session.signal);
  const content = new Uint8Array([1]);
  controls.pickers.queueFiles([{ name: "a.pdf", mimeType: null, content }]);
  const result = await services.pickers.pickFiles();
  if (result.status !== "picked") throw new Error("No file was picked.");

  const pendingImport = files.importFile(result.files[0]!, "drafts/a.pdf");
  session.abort();

  await expect(pendingImport).rejects.toMatchObject({ code: "cancelled" });
  expect(controls.files.listPaths()).toEqual([]);
});
