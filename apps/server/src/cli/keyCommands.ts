import { idSchema } from "../api/commonSchemas.js";
import { issueApiKey } from "../authorities/apiKeys.js";
import {
  revokeAuthorityKey,
  selectAuthorityKeys,
} from "../db/repositories/authorityKeys.js";
import { getAuthority } from "./authorityCommands.js";
import {
  CliError,
  parseArgument,
  printRows,
  type RegisterCommands,
} from "./command.js";

export const registerKeyCommands: RegisterCommands = (program, environment) => {
  const { getContext, printLine } = environment;
  const command = program
    .command("key")
    .description("manage authorities' API keys");

  command
    .command("issue <businessNumber>")
    .description("create a key and print it once; earlier keys stay valid")
    .action(async (businessNumber: string) => {
      const { id, name } = await getAuthority(getContext(), businessNumber);
      const { keyId, apiKey } = await issueApiKey(getContext(), id);
      printLine(`Issued key ${keyId} to ${name}. It cannot be shown again:`);
      printLine(apiKey);
    });

  command
    .command("list <businessNumber>")
    .description("print the ids of an authority's keys")
    .action(async (businessNumber: string) => {
      const { id } = await getAuthority(getContext(), businessNumber);
      const keys = await selectAuthorityKeys(getContext().db, id);
      printRows(
        environment,
        ["id", "created_at", "revoked_at"],
        keys.map((key) => [
          key.id,
          key.createdAt.toISOString(),
          key.revokedAt?.toISOString() ?? "",
        ]),
      );
    });

  command
    .command("revoke <keyId>")
    .description("refuse a key from its next request")
    .action(async (input: string) => {
      const { db, getCurrentTime } = getContext();
      const keyId = parseArgument("keyId", idSchema, input.trim());
      if (!(await revokeAuthorityKey(db, keyId, getCurrentTime()))) {
        throw new CliError(`No key has the id ${keyId}.`);
      }
      printLine(`Revoked key ${keyId}.`);
    });
};
