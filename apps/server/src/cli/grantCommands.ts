import { idSchema } from "../api/commonSchemas.js";
import type { Context } from "../context.js";
import {
  findGrantMailboxId,
  selectActiveGrants,
} from "../db/repositories/grants.js";
import type { UserRow } from "../db/repositories/users.js";
import { nationalIdSchema } from "../delivery/fieldSchemas.js";
import { parseEndDate } from "../grants/endDate.js";
import { grantAccess, revokeGrant } from "../grants/grants.js";
import { findPerson } from "../grants/people.js";
import {
  type CliEnvironment,
  CliError,
  parseArgument,
  printRows,
  type RegisterCommands,
} from "./command.js";
import { getUserByNationalId } from "./deviceCommands.js";

export const UNTIL_OPTION = [
  "--until <date>",
  "the last day of access, as YYYY-MM-DD",
] as const;

/** `role` names the person in errors, which never repeat a national ID. */
export async function getPerson(
  context: Context,
  role: string,
  nationalIdInput: string,
  name: string,
): Promise<UserRow> {
  const nationalId = parseArgument(role, nationalIdSchema, nationalIdInput);
  const person = await findPerson(context, { nationalId, name });
  if (!person) {
    throw new CliError(
      `${role}: no mailbox has this national ID and name. A first sign-in or letter creates the mailbox.`,
    );
  }
  return person;
}

export function parseUntilOption(
  context: Context,
  until: string | undefined,
): Date | null {
  if (until === undefined) return null;
  const expiresAt = parseEndDate(until, context.getCurrentTime());
  if (!expiresAt) {
    throw new CliError("--until: must be today or a later date, as YYYY-MM-DD");
  }
  return expiresAt;
}

export async function printGrants(
  environment: CliEnvironment,
  mailboxId: string,
): Promise<void> {
  const { db, getCurrentTime } = environment.getContext();
  const grants = await selectActiveGrants(db, mailboxId, getCurrentTime());
  printRows(
    environment,
    ["id", "name", "access", "created_at", "expires_at"],
    grants.map((grant) => [
      grant.id,
      grant.granteeName,
      grant.accessLevel,
      grant.createdAt.toISOString(),
      grant.expiresAt?.toISOString() ?? "",
    ]),
  );
}

export const registerGrantCommands: RegisterCommands = (
  program,
  environment,
) => {
  const { getContext, printLine } = environment;
  const command = program
    .command("grant")
    .description(
      "manage reading access for an owner who cannot use the portal",
    );

  command
    .command(
      "add <ownerNationalId> <ownerName> <granteeNationalId> <granteeName>",
    )
    .description("let the grantee read the owner's post; both names must match")
    .option(...UNTIL_OPTION)
    .action(
      async (
        ownerNationalId: string,
        ownerName: string,
        granteeNationalId: string,
        granteeName: string,
        options: { until?: string },
      ) => {
        const context = getContext();
        const expiresAt = parseUntilOption(context, options.until);
        const owner = await getPerson(
          context,
          "owner",
          ownerNationalId,
          ownerName,
        );
        const grantee = await getPerson(
          context,
          "grantee",
          granteeNationalId,
          granteeName,
        );
        const grantId = await grantAccess(context, {
          mailboxId: owner.mailboxId,
          granteeUserId: grantee.id,
          accessLevel: "read",
          expiresAt,
          actorUserId: null,
        });
        printLine(
          `Grant ${grantId}: ${grantee.name} has read access to ${owner.name}.`,
        );
      },
    );

  command
    .command("list <ownerNationalId>")
    .description("print who can read the owner's post")
    .action(async (input: string) => {
      const owner = await getUserByNationalId(getContext(), input);
      await printGrants(environment, owner.mailboxId);
    });

  command
    .command("revoke <grantId>")
    .description(
      "end a delegate's or a representative's access from their next request",
    )
    .action(async (input: string) => {
      const context = getContext();
      const grantId = parseArgument("grantId", idSchema, input.trim());
      const mailboxId = await findGrantMailboxId(context.db, grantId);
      const grant =
        mailboxId &&
        (await revokeGrant(context, grantId, { mailboxId, actorUserId: null }));
      if (!grant) throw new CliError(`No active grant has the id ${grantId}.`);
      printLine(`Revoked grant ${grantId} to ${grant.granteeName}.`);
    });
};
