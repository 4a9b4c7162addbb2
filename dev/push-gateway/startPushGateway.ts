import { EventEmitter } from "node:events";
import { createServer } from "node:http";

import express, { type Response } from "express";

import { listenOnLoopback, type RunningService } from "../http/listen";

const MAX_NOTIFICATION_COUNT = 100;

interface GorushNotification {
  tokens: string[];
  title: string;
  message: string;
}

function refuseRequest(response: Response, message: string): void {
  response.status(400).json({ code: 400, message });
}

/**
 * Starts a stand-in for Gorush. It passes each notification to the subscribers
 * of `GET /events?token=` as a server-sent event, and stores nothing.
 */
export function startPushGateway(port: number): Promise<RunningService> {
  const subscriptions = new EventEmitter().setMaxListeners(0);
  const app = express();

  app.post("/api/push", express.json(), (request, response) => {
    const notifications: GorushNotification[] | undefined =
      request.body?.notifications;
    if (!Array.isArray(notifications) || notifications.length === 0) {
      return refuseRequest(response, "notifications must not be empty.");
    }
    if (notifications.length > MAX_NOTIFICATION_COUNT) {
      return refuseRequest(
        response,
        `notifications exceeds the limit of ${MAX_NOTIFICATION_COUNT}.`,
      );
    }

    let tokenCount = 0;
    for (const { tokens, title, message } of notifications) {
      for (const token of tokens) {
        subscriptions.emit(`token:${token}`, { title, message });
      }
      tokenCount += tokens.length;
    }
    response.json({ counts: tokenCount, logs: [], success: "ok" });
  });

  app.get("/events", (request, response) => {
    const { token } = request.query;
    if (typeof token !== "string") {
      return refuseRequest(response, "The token parameter is required.");
    }

    function sendEvent(payload: object): void {
      response.write(`data: ${JSON.stringify(payload)}\n\n`);
    }
    subscriptions.on(`token:${token}`, sendEvent);
    response.on("close", () => subscriptions.off(`token:${token}`, sendEvent));

    response.type("text/event-stream").set("Cache-Control", "no-store");
    // A proxy forwards the headers only with the first body bytes.
    response.write(": subscribed\n\n");
  });

  return listenOnLoopback(createServer(app), port);
}
