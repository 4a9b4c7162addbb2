import { idSchema } from "../api/commonSchemas.js";
import { hashNationalId } from "../auth/nationalIds.js";
import type { Context } from "../context.js";
import { type DeviceRow, selectDevices } from "../db/repositories/devices.js";
import {
  findUserByNationalIdHash,
  type UserRow,
} from "../db/repositories/users.js";
import { nationalIdSchema } from "../delivery/fieldSchemas.js";
import { blockAllDevices, blockDevice } from "../devices/deviceState.js";
import {
  CliError,
  parseArgument,
  printRows,
  type RegisterCommands,
} from "./command.js";

export async function getUserByNationalId(
  { db, config }: Context,
  input: string,
): Promise<UserRow> {
  const nationalId = parseArgument("nationalId", nationalIdSchema, input);
  const user = await findUserByNationalIdHash(
    db,
    hashNationalId(config, nationalId),
  );
  if (!user) throw new CliError("No user has this national ID.");
  return user;
}

/** A device's owner chose its name, which must not send escape sequences to a terminal. */
function getPrintableName({ name }: DeviceRow): string {
  return name.replace(/\p{Control}/gu, "");
}

export const registerDeviceCommands: RegisterCommands = (
  program,
  environment,
) => {
  const { getContext, printLine } = environment;
  const command = program
    .command("device")
    .description("list and block a person's devices");

  command
    .command("list <nationalId>")
    .description("print the person's name and devices")
    .action(async (nationalId: string) => {
      const user = await getUserByNationalId(getContext(), nationalId);
      const devices = await selectDevices(getContext().db, user.id);
      printRows(
        environment,
        [
          "id",
          "owner",
          "name",
          "platform",
          "registered_at",
          "last_used_at",
          "blocked_at",
          "wiped_at",
        ],
        devices.map((device) => [
          device.id,
          user.name,
          getPrintableName(device),
          device.platform,
          ...[
            device.registeredAt,
            device.lastUsedAt,
            device.blockedAt,
            device.wipedAt,
          ].map((time) => time?.toISOString() ?? ""),
        ]),
      );
    });

  command
    .command("block <deviceIdOrNationalId>")
    .description(
      "block one device, or all of a person's devices; this cannot be undone",
    )
    .action(async (input: string) => {
      const context = getContext();
      const deviceId = idSchema.safeParse(input.trim()).data;
      if (deviceId) {
        printLine(
          `Blocked ${getPrintableName(await blockDevice(context, deviceId, null))} (${deviceId}).`,
        );
        return;
      }
      const user = await getUserByNationalId(context, input);
      const devices = await blockAllDevices(context, user.id, null);
      for (const device of devices) {
        printLine(`Blocked ${getPrintableName(device)} (${device.id}).`);
      }
      printLine(`${user.name} has no unblocked devices.`);
    });
};
