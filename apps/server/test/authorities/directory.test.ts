import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { saveAuthorities } from "../../src/authorities/directory.js";
import { createUser, generateBusinessNumber } from "../support/accounts.js";
import { runCli } from "../support/cli.js";
import { createClient } from "../support/client.js";
import { addressTo, submitMessage } from "../support/mailbox.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const user = await createUser(server);
await saveAuthorities(server.context, [
  { id: "10000001", name: "Aarhus Kommune", topics: ["Boligstøtte"] },
  { id: "10000002", name: "Høje-Taastrup Kommune" },
  { id: "10000003", name: "Ærø Kommune" },
]);

async function searchDirectory(q, client = user) {
  return (await client.get("/authorities").query({ q }).expect(200)).body.items;
}

describe("GET /authorities", () => {
  test.each([
    ["århus", ["Aarhus Kommune"]],
    ["hoeje taastrup", ["Høje-Taastrup Kommune"]],
    ["ÆRØ", ["Ærø Kommune"]],
    ["støtte aarhus", ["Aarhus Kommune"]],
    ["støtte ærø", []],
    ["%", []],
  ])("matches %j", async (q, names) => {
    expect((await searchDirectory(q)).map(({ name }) => name)).toEqual(names);
  });

  test("sorts the names in Danish order", async () => {
    expect((await searchDirectory("kommune")).map(({ name }) => name)).toEqual([
      "Høje-Taastrup Kommune",
      "Ærø Kommune",
      "Aarhus Kommune",
    ]);
  });

  test("lists a recent recipient first, for the author only", async () => {
    const author = await createUser(server);
    await submitMessage(author, { recipient: addressTo({ id: "10000001" }) });
    expect((await searchDirectory("", author))[0].id).toBe("10000001");
    expect((await searchDirectory(""))[0].id).toBe("10000002");
  });
});

describe("operator commands", () => {
  const runCommand = (...commandArguments) => runCli(server, commandArguments);

  async function addAuthorityWithKey() {
    const id = generateBusinessNumber();
    await runCommand("authority", "add", `DK ${id}`, `Nævn ${id}`);
    const [, apiKey] = await runCommand("key", "issue", id);
    return {
      id,
      getInbox: () =>
        createClient(server.url, apiKey).get("/integration/inbox"),
    };
  }

  async function importText(text) {
    const directory = await mkdtemp(join(tmpdir(), "kuvert-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, "authorities.csv"), text);
    return runCommand(
      "authority",
      "import",
      join(directory, "authorities.csv"),
    );
  }

  test("adds an authority with its options", async () => {
    await runCommand(
      "authority",
      "add",
      "10000004",
      "Skatteankenævn",
      "--sector",
      "tax",
      "--topics",
      "Klage | Frist",
      "--accepts-messages",
      "no",
    );
    expect(await runCommand("authority", "list")).toContain(
      "10000004\tSkatteankenævn\ttax\tKlage | Frist\tno\tenabled",
    );
  });

  test("disables an authority's key and directory entry", async () => {
    const { id, getInbox } = await addAuthorityWithKey();
    await runCommand("authority", "disable", id);
    await getInbox().expect(401);
    expect(await searchDirectory(id)).toEqual([]);
  });

  test("enables a disabled authority", async () => {
    const { id, getInbox } = await addAuthorityWithKey();
    await runCommand("authority", "disable", id);
    await runCommand("authority", "enable", id);
    await getInbox().expect(200);
  });

  test("revokes a listed key", async () => {
    const { id, getInbox } = await addAuthorityWithKey();
    const [, row] = await runCommand("key", "list", id);
    await runCommand("key", "revoke", row.split("\t")[0]);
    await getInbox().expect(401);
  });

  test("refuses a key for an unknown authority", async () => {
    await expect(runCommand("key", "issue", "19999999")).rejects.toThrow(
      "No authority has the business number 19999999.",
    );
  });

  test("keeps stored topics when an import has no such column", async () => {
    await importText("cvr,name\n10000001,Aarhus Kommune\n");
    expect(await searchDirectory("aarhus")).toMatchObject([
      { topics: ["Boligstøtte"] },
    ]);
  });

  test("imports nothing from a file with one faulty line", async () => {
    await expect(
      importText("cvr,name\n10000005,Samsø Kommune\n123,Fanø Kommune\n"),
    ).rejects.toThrow("Line 3");
    expect(await searchDirectory("samsø")).toEqual([]);
  });
});
