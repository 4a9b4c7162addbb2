import type { Services } from "../platform/services";
import {
  type ConnectivityMonitor,
  createConnectivityMonitor,
} from "./connectivity";
import { createHttpClient, type HttpClient } from "./httpClient";
import { createJsonClient } from "./jsonClient";
import type { JsonClient } from "./routeTypes";

/** The connection to the server, which outlives sessions. */
export interface Transport {
  sendRequest: HttpClient;
  /** For the routes that take no access token. */
  publicApi: JsonClient;
  connectivity: ConnectivityMonitor;
}

export function createTransport({
  settings,
  network,
}: Pick<Services, "settings" | "network">): Transport {
  const httpClient = createHttpClient(settings.apiUrl);
  const connectivity = createConnectivityMonitor(network, () =>
    createJsonClient(httpClient).get("/service-info"),
  );
  const sendRequest: HttpClient = (request) =>
    connectivity.trackRequest(() => httpClient(request));

  return {
    sendRequest,
    publicApi: createJsonClient(sendRequest),
    connectivity,
  };
}
