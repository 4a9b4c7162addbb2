import { createServer } from "node:http";
import path from "node:path";

import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { listenOnLoopback, type RunningService } from "../http/listen";
import { SIGN_IN_COMPLETE_PATH } from "../services/browser/openSignInPopup";

const PDFJS_DIRECTORY = path.dirname(
  require.resolve("pdfjs-dist/package.json"),
);

const LIBHEIF_DIRECTORY = path.dirname(
  require.resolve("libheif-js/package.json"),
);

const SIGN_IN_COMPLETE_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Returning to Kuvert</title>
<p>You can close this window.</p>
<script>
  new BroadcastChannel("sign-in-complete").postMessage(location.href);
  window.close();
</script>
</html>`;

export type PreviewSource =
  { type: "metro"; url: string } | { type: "export"; directory: string };

interface PreviewProxyOptions {
  port: number;
  serverUrl: string;
  pushGatewayUrl: string;
  source: PreviewSource;
}

/** Serves the preview and its backends on one origin, so none needs CORS. */
export function startPreviewProxy({
  port,
  serverUrl,
  pushGatewayUrl,
  source,
}: PreviewProxyOptions): Promise<RunningService> {
  const app = express();
  const server = createServer(app);

  app.use("/api", createProxyMiddleware({ target: serverUrl }));
  app.use("/push-gateway", createProxyMiddleware({ target: pushGatewayUrl }));
  app.use("/pdfjs", express.static(PDFJS_DIRECTORY));
  app.use("/libheif", express.static(LIBHEIF_DIRECTORY));
  app.get(SIGN_IN_COMPLETE_PATH, (_request, response) => {
    response.send(SIGN_IN_COMPLETE_PAGE);
  });

  if (source.type === "metro") {
    const metroProxy = createProxyMiddleware({ target: source.url });
    app.use(metroProxy);
    server.on("upgrade", metroProxy.upgrade);
  } else {
    // The export names asset directories after their source paths, which may
    // start with a dot.
    app.use(express.static(source.directory, { dotfiles: "allow" }));
    app.get("/{*route}", (_request, response) => {
      response.sendFile("index.html", { root: source.directory });
    });
  }

  return listenOnLoopback(server, port);
}
