import { createSession } from "../backend/createSession";
import { DEV_SERVER_URL } from "../backend/settings";
import { TEST_LOGINS } from "../seed/testLogins";
import { runScript } from "./runScript";

runScript(async () => {
  const [login] = process.argv.slice(2);
  const logins = TEST_LOGINS.map((account) => account.login);
  if (!login || !logins.includes(login)) {
    throw new Error(
      `Usage: npm run dev:token -- LOGIN\nLOGIN is one of: ${logins.join(", ")}`,
    );
  }
  const session = await createSession(DEV_SERVER_URL, login);
  console.log(JSON.stringify(session, null, 2));
});
