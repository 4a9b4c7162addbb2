import { DEV_SERVER_URL, DEV_SETTINGS, getLocalUrl } from "../backend/settings";
import { TEST_LOGINS } from "../seed/testLogins";

export const PHONE_METRO_PORT = 8081;

const { ports } = DEV_SETTINGS;

const PREVIEW_LINE = `  Browser preview   ${getLocalUrl(ports.preview)}`;

const ADDRESS_LINES = [
  `  Citizen portal    ${DEV_SERVER_URL}/portal`,
  `  API               ${DEV_SERVER_URL}`,
  `  eID provider      ${getLocalUrl(ports.eidProvider)}`,
  `  Push gateway      ${getLocalUrl(ports.pushGateway)}`,
];

const PHONE_LINES = [
  "",
  "On a phone (a development build; Expo Go lacks the native modules)",
  "  iOS simulator     npm run ios",
  "  Android           npm run android, then forward the ports:",
  ...[ports.server, ports.eidProvider, PHONE_METRO_PORT].map(
    (port) => `                    adb reverse tcp:${port} tcp:${port}`,
  ),
  `  Installed build   open it and enter ${getLocalUrl(PHONE_METRO_PORT)}`,
];

const LOGIN_LINES = TEST_LOGINS.map(
  ({ login, name, description }) =>
    `  ${login.padEnd(18)}${name}. ${description}`,
);

export function formatInstructions(options: {
  phone?: boolean;
  preview?: boolean;
}): string {
  return [
    "",
    "Kuvert is running. Press Ctrl-C to stop it.",
    ...(options.preview ? [PREVIEW_LINE] : []),
    ...ADDRESS_LINES,
    ...(options.phone ? PHONE_LINES : []),
    "",
    "Test logins (choose one on the eID page; no password)",
    ...LOGIN_LINES,
    "",
  ].join("\n");
}
