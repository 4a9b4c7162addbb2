import { createServer } from "node:http";

import express from "express";

import { listenOnLoopback, type RunningService } from "../http/listen";
import type { EidAccount } from "./account";
import type { EidClient } from "./brokerProfile";
import { createProvider } from "./createProvider";
import { createLoginRouter } from "./loginRouter";

interface EidProviderOptions {
  port: number;
  client: EidClient;
  accounts: EidAccount[];
}

interface EidProvider extends RunningService {
  /** Replaces an account that has the same login. */
  addAccount: (account: EidAccount) => void;
}

/** Starts an OpenID Connect provider whose issuer is the returned `url`. */
export async function startEidProvider(
  options: EidProviderOptions,
): Promise<EidProvider> {
  const accounts = new Map<string, EidAccount>();
  function addAccount(account: EidAccount): void {
    accounts.set(account.login, account);
  }
  options.accounts.forEach(addAccount);

  const app = express();
  const service = await listenOnLoopback(createServer(app), options.port);
  const provider = createProvider(service.url, options.client, accounts);

  // End-to-end tests run in other processes, so they add accounts over HTTP.
  app.post("/accounts", express.json(), (request, response) => {
    addAccount(request.body);
    response.sendStatus(204);
  });
  app.use("/interaction", createLoginRouter(provider, accounts));
  app.use(provider.callback());

  return { ...service, addAccount };
}
