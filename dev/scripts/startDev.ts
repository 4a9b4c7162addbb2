import { parseArgs } from "node:util";

import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

import {
  prepareDatabase,
  startPreview,
  startStandIns,
  waitUntilReady,
  waitUntilServerReady,
} from "../backend/backend";
import { SERVER_ENTRY } from "../backend/processes";
import {
  DEV_SERVER_URL,
  DEV_SETTINGS,
  EXPO_ENVIRONMENT,
  getLocalUrl,
  getServerEnvironment,
  ROOT_DIRECTORY,
} from "../backend/settings";
import { formatInstructions, PHONE_METRO_PORT } from "./instructions";
import { runScript } from "./runScript";

const PREVIEW_METRO_PORT = 8083;

const SERVER_COMMAND = {
  name: "server",
  command: `tsx watch --clear-screen=false ${SERVER_ENTRY}`,
  env: { LOG_LEVEL: "warn", ...getServerEnvironment(DEV_SETTINGS) },
};

const PHONE_COMMAND = {
  name: "phone",
  command: `expo start apps/app --dev-client --localhost --port ${PHONE_METRO_PORT}`,
  env: { ...EXPO_ENVIRONMENT, API_URL: DEV_SERVER_URL },
};

const PREVIEW_COMMAND = {
  name: "preview",
  command: `expo start dev --localhost --port ${PREVIEW_METRO_PORT}`,
  env: EXPO_ENVIRONMENT,
};

runScript(async () => {
  const { values: options } = parseArgs({
    options: { phone: { type: "boolean" }, preview: { type: "boolean" } },
  });

  // Binding first makes a second instance fail before it uses the database.
  await startStandIns(DEV_SETTINGS);
  await prepareDatabase(DEV_SETTINGS);

  const commands: ConcurrentlyCommandInput[] = [SERVER_COMMAND];
  if (options.phone) commands.push(PHONE_COMMAND);
  if (options.preview) {
    commands.push(PREVIEW_COMMAND);
    await startPreview(DEV_SETTINGS, {
      type: "metro",
      url: getLocalUrl(PREVIEW_METRO_PORT),
    });
  }

  // concurrently forwards signals. The stand-ins exit with this process.
  concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ["failure", "success"],
    prefixColors: ["auto"],
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([
    waitUntilServerReady(DEV_SETTINGS),
    options.preview &&
      waitUntilReady(`${getLocalUrl(PREVIEW_METRO_PORT)}/status`),
  ]).then(
    () => console.log(formatInstructions(options)),
    // Keep running: `tsx watch` starts the server when its source is fixed.
    (error: Error) => console.error(error.message),
  );
});
