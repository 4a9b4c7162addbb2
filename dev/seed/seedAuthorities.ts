import { storeApiKey } from "../../apps/server/src/authorities/apiKeys";
import { saveAuthorities } from "../../apps/server/src/authorities/directory";
import type { Context } from "../../apps/server/src/context";
import { AUTHORITIES, getApiKey } from "./authorities";

export async function seedAuthorities(context: Context): Promise<void> {
  const authorities = Object.values(AUTHORITIES).map(
    ({ businessNumber, ...fields }) => ({ id: businessNumber, ...fields }),
  );
  await saveAuthorities(context, authorities);
  for (const { id } of authorities) {
    await storeApiKey(context, id, getApiKey(id));
  }
}
