import type { RunningService } from "../http/listen";
import { startPushGateway } from "./startPushGateway";

let gateway: RunningService;

beforeEach(async () => {
  gateway = await startPushGateway(0);
});

afterEach(() => gateway.close());

function postNotifications(notifications: object[]) {
  return fetch(`${gateway.url}/api/push`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ notifications }),
  });
}

function createNotification(token: string, message: string) {
  return { tokens: [token], platform: 2, title: "New post", message };
}

async function readFirstEvent(response: Response) {
  let text = "";
  for await (const chunk of response.body!) {
    text += Buffer.from(chunk).toString();
    const data = /^data: (.*)\n\n/m.exec(text)?.[1];
    if (data) return JSON.parse(data);
  }
}

test("passes a subscriber only the notifications for its token", async () => {
  const events = await fetch(`${gateway.url}/events?token=second`);

  await postNotifications([
    createNotification("first", "Inger Holm"),
    createNotification("second", "Mette Holm"),
  ]);

  expect(await readFirstEvent(events)).toEqual({
    title: "New post",
    message: "Mette Holm",
  });
});

test.each([0, 101])(
  "refuses %i notifications in one request",
  async (count) => {
    const notification = createNotification("first", "Mette Holm");

    const response = await postNotifications(Array(count).fill(notification));

    expect(response.status).toBe(400);
  },
);
