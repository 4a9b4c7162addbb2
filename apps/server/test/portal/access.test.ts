import { describe, expect, test } from "vitest";

import { isSameName } from "../../src/grants/people.js";
import {
  createAuthority,
  createUser,
  generateNationalId,
  grantAccess,
} from "../support/accounts.js";
import { deliverMessage } from "../support/deliveries.js";
import { createPortalUser, getPageText } from "../support/portal.js";
import {
  addAccount,
  signIn,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();

async function createOwnerAndDelegate() {
  return {
    owner: await createPortalUser(server),
    delegate: await createUser(server, { name: "Søren Åby" }),
  };
}

function submitGrant(owner, { nationalId, name }, values = {}) {
  return owner.submitForm("/access", { nationalId, name, ...values });
}

async function getAccessLevel(user, owner) {
  const { body } = await user.get("/mailboxes");
  return body.items.find(({ id }) => id === owner.mailboxId)?.accessLevel;
}

test.each([
  ["  søren   kjær-åby ", true],
  ["SOEREN KJAER AABY", true],
  ["Søren Åby", true],
  ["Søren A\u030aby", true],
  ["Søren", false],
  ["Åby", false],
  ["Søren Holm Åby", false],
  ["Signe Åby", false],
  ["-", false],
])("the name %j matches Søren Kjær Åby: %s", (typedName, expected) => {
  expect(isSameName(typedName, "Søren Kjær Åby")).toBe(expected);
});

describe("granting", () => {
  test("gives read access for a number and name as people type them", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();

    await submitGrant(owner, {
      nationalId: delegate.nationalId.replace(/^\d{6}/, " $& - "),
      name: "soeren aaby",
    }).expect(303);

    expect(await getAccessLevel(delegate, owner)).toBe("read");
    expect(await owner.readPage("/access")).toContain(
      "Søren Åby Since 10 January 2027 · no end date",
    );
  });

  test("reaches a person who has a mailbox but has never signed in", async () => {
    const owner = await createPortalUser(server);
    const account = addAccount(server);
    await deliverMessage(await createAuthority(server), account, {
      recipient: {
        type: "person",
        identifier: account.nationalId,
        name: account.name,
      },
    });

    await submitGrant(owner, account).expect(303);

    expect(await getAccessLevel(await signIn(server, account), owner)).toBe(
      "read",
    );
  });

  test("gives the same error for a name mismatch and an unknown number", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();

    const mismatch = await submitGrant(owner, {
      ...delegate,
      name: "Signe Åby",
    }).expect(422);
    const unknown = await submitGrant(owner, {
      nationalId: generateNationalId(),
      name: "Signe Åby",
    }).expect(422);

    expect(getPageText(mismatch)).toContain("We found nobody");
    expect(getPageText(mismatch)).toBe(getPageText(unknown));
    expect(await getAccessLevel(delegate, owner)).toBeUndefined();
  });

  test.each([
    [{ nationalId: "170580123" }, "A CPR number has 10 digits."],
    [{ name: " " }, "Enter the person’s name."],
    [{ endDate: "2027-01-09" }, "Choose today or a later date."],
    [{ endDate: "2027-02-30" }, "Choose today or a later date."],
  ])("refuses %j and keeps the typed value", async (values, message) => {
    const { owner, delegate } = await createOwnerAndDelegate();

    const response = await submitGrant(owner, delegate, values).expect(422);

    expect(getPageText(response)).toContain(message);
    expect(response.text).toContain(`value="${Object.values(values)[0]}"`);
  });

  test("refuses the owner's own number", async () => {
    const owner = await createPortalUser(server);

    expect(getPageText(await submitGrant(owner, owner))).toContain(
      "This is your own CPR number.",
    );
  });

  test("refuses even a match after ten misses", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();
    for (let index = 0; index < 10; index++) {
      await submitGrant(owner, { ...delegate, name: "Wrong Name" }).expect(422);
    }

    await submitGrant(owner, delegate).expect(429);

    expect(await getAccessLevel(delegate, owner)).toBeUndefined();
  });

  test.each(["2027-07-01", "1.7.2027"])(
    "lasts through the end date %s in Danish time",
    async (endDate) => {
      const { owner, delegate } = await createOwnerAndDelegate();
      await submitGrant(owner, delegate, { endDate });
      expect(await owner.readPage("/access")).toContain("until 1 July 2027");

      server.clock.setTime("2027-07-01T21:59:59Z");
      expect(await getAccessLevel(delegate, owner)).toBe("read");
      server.clock.advanceTime(1000);
      expect(await getAccessLevel(delegate, owner)).toBeUndefined();
    },
  );

  test("makes one grant from a double submit", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();

    await Promise.all([
      submitGrant(owner, delegate),
      submitGrant(owner, delegate),
    ]);

    expect((await owner.readPage("/access")).match(/Søren Åby/g)).toHaveLength(
      1,
    );
  });

  test("does not let a delegate grant onward", async () => {
    const [owner, delegate, third] = [
      await createUser(server),
      await createPortalUser(server),
      await createUser(server),
    ];
    await grantAccess(server, owner, delegate);

    await submitGrant(delegate, third, { mailboxId: owner.mailboxId });

    expect(await getAccessLevel(third, owner)).toBeUndefined();
  });

  test("puts no national ID in a URL, the list or the log", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();

    const response = await submitGrant(owner, delegate).redirects(1);

    expect(
      [response.redirects, response.text, server.logLines].join(),
    ).not.toContain(delegate.nationalId);
  });
});

describe("revoking", () => {
  test("ends only the chosen one of two grants", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();
    const other = await createUser(server);
    await grantAccess(server, owner, other);
    const grantId = await grantAccess(server, owner, delegate);

    await owner.submitForm(`/access/${grantId}/revoke`).expect(303);

    expect(await getAccessLevel(delegate, owner)).toBeUndefined();
    expect(await getAccessLevel(other, owner)).toBe("read");
  });

  test("leaves another owner's grant alone", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();
    const grantId = await grantAccess(server, owner, delegate);
    const stranger = await createPortalUser(server);

    await stranger.submitForm(`/access/${grantId}/revoke`);

    expect(await getAccessLevel(delegate, owner)).toBe("read");
  });
});
