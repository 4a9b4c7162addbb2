import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
  createDevice,
  createUser,
  generateBusinessNumber,
  generateNationalId,
} from "../support/accounts.js";
import { runCli } from "../support/cli.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();

const runCommand = (...commandArguments) => runCli(server, commandArguments);

async function getOtherMailboxes(user) {
  const { body } = await user.get("/mailboxes");
  return body.items.filter(({ ownerType }) => ownerType !== "self");
}

describe("device", () => {
  test("lists a person's devices by a national ID with a hyphen", async () => {
    const user = await createUser(server);

    const [, ...rows] = await runCommand(
      "device",
      "list",
      user.nationalId.replace(/^\d{6}/, "$&-"),
    );

    expect(rows.map((row) => row.split("\t").slice(0, 4))).toEqual([
      [user.deviceId, "Karen Lund", "iPhone 16", "ios"],
    ]);
  });

  test.each([
    ["deviceId", [403, 200]],
    ["nationalId", [403, 403]],
  ])("blocks by %s", async (identifierName, expectedStatuses) => {
    const user = await createUser(server);
    const tablet = await createDevice(server, user.id);

    await runCommand("device", "block", user[identifierName]);

    expect([
      (await user.get("/me")).status,
      (await tablet.get("/me")).status,
    ]).toEqual(expectedStatuses);
  });

  test.each([
    ["an unknown device", randomUUID(), "No device has this id."],
    [
      "an unknown person",
      generateNationalId(),
      "No user has this national ID.",
    ],
    ["nine digits", "123456789", "10 digits"],
  ])("refuses to block %s", async (_name, input, message) => {
    await expect(runCommand("device", "block", input)).rejects.toThrow(message);
  });
});

describe("organisation", () => {
  async function addOrganisation() {
    const businessNumber = generateBusinessNumber();
    await runCommand(
      "organisation",
      "add",
      `DK ${businessNumber}`,
      "Lunds VVS ApS",
    );
    return businessNumber;
  }

  test("gives a representative read access by default", async () => {
    const user = await createUser(server);

    await runCommand(
      "organisation",
      "grant",
      await addOrganisation(),
      user.nationalId,
      user.name,
    );

    expect(await getOtherMailboxes(user)).toMatchObject([
      {
        ownerType: "organisation",
        ownerName: "Lunds VVS ApS",
        accessLevel: "read",
      },
    ]);
  });

  test("lowers a representative's access from full to read", async () => {
    const user = await createUser(server);
    const command = [
      "organisation",
      "grant",
      await addOrganisation(),
      user.nationalId,
      user.name,
      "--access",
    ];
    await runCommand(...command, "full");
    expect(await getOtherMailboxes(user)).toMatchObject([
      { accessLevel: "full" },
    ]);

    await runCommand(...command, "read");

    expect(await getOtherMailboxes(user)).toMatchObject([
      { accessLevel: "read" },
    ]);
  });

  test("revokes a representative by the listed id", async () => {
    const [user, businessNumber] = [
      await createUser(server),
      await addOrganisation(),
    ];
    await runCommand(
      "organisation",
      "grant",
      businessNumber,
      user.nationalId,
      user.name,
    );
    const [, row] = await runCommand("organisation", "list", businessNumber);

    await runCommand("grant", "revoke", row.split("\t")[0]);

    expect(await getOtherMailboxes(user)).toEqual([]);
  });
});

describe("grant", () => {
  test("records reading access with an end date", async () => {
    const [owner, grantee] = [
      await createUser(server),
      await createUser(server, { name: "Bo Lund" }),
    ];

    await runCommand(
      "grant",
      "add",
      owner.nationalId,
      owner.name,
      grantee.nationalId,
      "bo lund",
      "--until",
      "2027-01-31",
    );

    const [, row] = await runCommand("grant", "list", owner.nationalId);
    expect(row).toMatch(/\tBo Lund\tread\t.*\t2027-01-31T23:00:00.000Z$/);
    expect(await getOtherMailboxes(grantee)).toMatchObject([
      { id: owner.mailboxId, accessLevel: "read" },
    ]);
  });

  test.each([
    ["owner", "Another Name", "Karen Lund"],
    ["grantee", "Karen Lund", "Another Name"],
  ])(
    "grants nothing when the %s's name does not match",
    async (role, ownerName, granteeName) => {
      const [owner, grantee] = [
        await createUser(server),
        await createUser(server),
      ];

      await expect(
        runCommand(
          "grant",
          "add",
          owner.nationalId,
          ownerName,
          grantee.nationalId,
          granteeName,
        ),
      ).rejects.toThrow(`${role}: no mailbox`);

      expect(await getOtherMailboxes(grantee)).toEqual([]);
    },
  );

  test("refuses to revoke an unknown grant", async () => {
    await expect(runCommand("grant", "revoke", randomUUID())).rejects.toThrow(
      "No active grant",
    );
  });
});
