import { readFile } from "node:fs/promises";

import { sectorSchema } from "../api/commonSchemas.js";
import { saveAuthorities } from "../authorities/directory.js";
import type { Context } from "../context.js";
import {
  type AuthorityRow,
  findAuthority,
  selectAuthorities,
  setDisabledAt,
} from "../db/repositories/authorities.js";
import { businessNumberSchema } from "../delivery/fieldSchemas.js";
import { compareNames } from "../text/collation.js";
import { authorityTextSchema } from "./authoritySchema.js";
import {
  CliError,
  parseArgument,
  printRows,
  type RegisterCommands,
} from "./command.js";
import { readAuthorityTable } from "./readAuthorityTable.js";

export async function getAuthority(
  { db }: Context,
  businessNumber: string,
): Promise<AuthorityRow> {
  const id = parseArgument(
    "businessNumber",
    businessNumberSchema,
    businessNumber,
  );
  const authority = await findAuthority(db, id);
  if (!authority) {
    throw new CliError(`No authority has the business number ${id}.`);
  }
  return authority;
}

function formatAuthority(authority: AuthorityRow): string[] {
  return [
    authority.id,
    authority.name,
    authority.sector,
    authority.topics.join(" | "),
    authority.acceptsMessages ? "yes" : "no",
    authority.disabledAt ? "disabled" : "enabled",
  ];
}

export const registerAuthorityCommands: RegisterCommands = (
  program,
  environment,
) => {
  const { getContext, printLine } = environment;
  const command = program
    .command("authority")
    .description("manage the directory of authorities");

  command
    .command("add <businessNumber> <name>")
    .description("add an authority, or update one")
    .option("--sector <sector>", sectorSchema.options.join(", "))
    .option("--topics <topics>", 'separated by "|"')
    .option(
      "--accepts-messages <yes|no>",
      "whether users can write to it first",
    )
    .action(
      async (
        businessNumber: string,
        name: string,
        options: Record<string, string>,
      ) => {
        const { shape } = authorityTextSchema;
        const authority = {
          id: parseArgument("businessNumber", shape.id, businessNumber),
          name: parseArgument("name", shape.name, name),
          sector: parseArgument("--sector", shape.sector, options.sector),
          topics: parseArgument("--topics", shape.topics, options.topics),
          acceptsMessages: parseArgument(
            "--accepts-messages",
            shape.acceptsMessages,
            options.acceptsMessages,
          ),
        };
        const addedCount = await saveAuthorities(getContext(), [authority]);
        printLine(
          `${addedCount ? "Added" : "Updated"} ${authority.name} (${authority.id}).`,
        );
      },
    );

  command
    .command("import <file>")
    .description(
      "add or update from CSV or TSV with the columns cvr, name, and optionally sector, topics, accepts_messages",
    )
    .option(
      "--encoding <label>",
      "of a file without a byte order mark",
      "utf-8",
    )
    .action(async (path: string, { encoding }: { encoding: string }) => {
      const bytes = await readFile(path).catch((error: Error) => {
        throw new CliError(`Cannot read ${path}: ${error.message}`);
      });
      const authorities = readAuthorityTable(bytes, encoding);
      const addedCount = await saveAuthorities(getContext(), authorities);
      printLine(
        `Added ${addedCount} and updated ${authorities.length - addedCount} authorities.`,
      );
    });

  command
    .command("list")
    .description("print the directory as TSV")
    .action(async () => {
      const authorities = await selectAuthorities(getContext().db);
      printRows(
        environment,
        ["cvr", "name", "sector", "topics", "accepts_messages", "status"],
        authorities.sort(compareNames).map(formatAuthority),
      );
    });

  command
    .command("disable <businessNumber>")
    .description(
      "refuse its keys and hide it from the directory; delivered post stays",
    )
    .action(async (businessNumber: string) => {
      const context = getContext();
      const { id, name } = await getAuthority(context, businessNumber);
      await setDisabledAt(context.db, id, context.getCurrentTime());
      printLine(`Disabled ${name} (${id}).`);
    });

  command
    .command("enable <businessNumber>")
    .description("undo disable")
    .action(async (businessNumber: string) => {
      const context = getContext();
      const { id, name } = await getAuthority(context, businessNumber);
      await setDisabledAt(context.db, id, null);
      printLine(`Enabled ${name} (${id}).`);
    });
};
