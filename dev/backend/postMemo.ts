import { sendRequest } from "../http/sendRequest";
import { getApiKey } from "../seed/authorities";

/** Posts a MeMo document with the API key of the seeded authority `senderId`. */
export function postMemo(
  serverUrl: string,
  senderId: string,
  content: Buffer,
): Promise<Response> {
  return sendRequest(`${serverUrl}/integration/memos`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${getApiKey(senderId)}`,
      "Content-Type": "application/xml",
    },
    body: new Uint8Array(content),
  });
}
