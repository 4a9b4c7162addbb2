import { Option } from "commander";

import type { AccessLevel } from "../auth/access.js";
import type { Context } from "../context.js";
import {
  ensureMailbox,
  findMailboxByOwnerKey,
  type MailboxRow,
  renameMailbox,
} from "../db/repositories/mailboxes.js";
import {
  businessNumberSchema,
  requiredLineSchema,
} from "../delivery/fieldSchemas.js";
import { grantAccess } from "../grants/grants.js";
import { CliError, parseArgument, type RegisterCommands } from "./command.js";
import {
  getPerson,
  parseUntilOption,
  printGrants,
  UNTIL_OPTION,
} from "./grantCommands.js";

async function getOrganisation(
  { db }: Context,
  input: string,
): Promise<MailboxRow> {
  const businessNumber = parseArgument(
    "businessNumber",
    businessNumberSchema,
    input,
  );
  const mailbox = await findMailboxByOwnerKey(db, businessNumber);
  if (!mailbox) {
    throw new CliError(
      `No organisation has the business number ${businessNumber}.`,
    );
  }
  return mailbox;
}

export const registerOrganisationCommands: RegisterCommands = (
  program,
  environment,
) => {
  const { getContext, printLine } = environment;
  const command = program
    .command("organisation")
    .description(
      "manage companies and associations, and their representatives",
    );

  command
    .command("add <businessNumber> <name>")
    .description("create the organisation's mailbox, or rename it")
    .action(async (numberInput: string, nameInput: string) => {
      const ownerKey = parseArgument(
        "businessNumber",
        businessNumberSchema,
        numberInput,
      );
      const ownerName = parseArgument("name", requiredLineSchema, nameInput);
      await getContext()
        .db.transaction()
        .execute(async (transaction) => {
          const { id } = await ensureMailbox(transaction, {
            kind: "organisation",
            ownerKey,
            ownerName,
          });
          await renameMailbox(transaction, id, ownerName);
        });
      printLine(`Saved ${ownerName} (${ownerKey}).`);
    });

  command
    .command("grant <businessNumber> <nationalId> <name>")
    .description(
      "add a representative, or change their access; `grant revoke` ends it",
    )
    .addOption(
      new Option(
        "--access <level>",
        "full access can also write, move and delete",
      )
        .choices(["read", "full"])
        .default("read"),
    )
    .option(...UNTIL_OPTION)
    .action(
      async (
        businessNumber: string,
        nationalId: string,
        name: string,
        options: { access: AccessLevel; until?: string },
      ) => {
        const context = getContext();
        const expiresAt = parseUntilOption(context, options.until);
        const organisation = await getOrganisation(context, businessNumber);
        const representative = await getPerson(
          context,
          "representative",
          nationalId,
          name,
        );
        const grantId = await grantAccess(context, {
          mailboxId: organisation.id,
          granteeUserId: representative.id,
          accessLevel: options.access,
          expiresAt,
          actorUserId: null,
        });
        printLine(
          `Grant ${grantId}: ${representative.name} has ${options.access} access to ${organisation.ownerName}.`,
        );
      },
    );

  command
    .command("list <businessNumber>")
    .description("print the organisation's representatives")
    .action(async (businessNumber: string) => {
      const { id } = await getOrganisation(getContext(), businessNumber);
      await printGrants(environment, id);
    });
};
