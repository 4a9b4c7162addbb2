import type { Request, RequestHandler, Response } from "express";

import type {
  ErrorCode,
  Problem,
} from "../../apps/app/lib/api/generated/schema";
import { ProblemError } from "./problems";

interface LoggedRequest {
  /** Method and path with ids replaced: `PATCH /messages/{id}`. */
  route: string;
  url: string;
  body: unknown;
}

/** A fault names routes as in `LoggedRequest`. */
export interface FaultControls {
  requests: LoggedRequest[];
  setReachable(isReachable: boolean): void;
  refuseNext(
    route: string,
    code: ErrorCode,
    extensions?: Partial<Problem>,
  ): void;
  /** Handles the request, then closes the connection without answering. */
  dropNextResponse(route: string): void;
  /** Handles the request, and holds the response until the result is called. */
  holdNextResponse(route: string): () => void;
  /** From now on, handles requests for other routes but never answers them. */
  holdAllResponsesExcept(routes: string[]): void;
}

type Fault = (response: Response) => void;

function getRoute({ method, path }: Request): string {
  return `${method} ${path.replace(/^\/(mailboxes|messages|folders|attachments|devices)\/[^/]+/, "/$1/{id}")}`;
}

/** Replaces the moment of sending with `intercept`, which may send later or never. */
function interceptResponse(
  response: Response,
  intercept: (send: () => void) => void,
): void {
  const end = response.end.bind(response);
  response.end = (body?: unknown) => {
    intercept(() => end(body));
    return response;
  };
}

export function createFaults(): {
  controls: FaultControls;
  middleware: RequestHandler;
} {
  const requests: LoggedRequest[] = [];
  const queuedFaults = new Map<string, Fault[]>();
  let isReachable = true;
  let answeredRoutes: string[] | undefined;

  function queueFault(route: string, fault: Fault): void {
    queuedFaults.set(route, [...(queuedFaults.get(route) ?? []), fault]);
  }

  return {
    middleware(request, response, next) {
      if (!isReachable) return void request.socket.destroy();
      const route = getRoute(request);
      requests.push({ route, url: request.url, body: request.body });
      queuedFaults.get(route)?.shift()?.(response);
      if (answeredRoutes?.includes(route) === false) {
        interceptResponse(response, () => {});
      }
      next();
    },
    controls: {
      requests,
      setReachable(value) {
        isReachable = value;
      },
      refuseNext(route, code, extensions) {
        queueFault(route, () => {
          throw new ProblemError(code, extensions);
        });
      },
      dropNextResponse(route) {
        queueFault(route, (response) =>
          interceptResponse(response, () => response.destroy()),
        );
      },
      holdNextResponse(route) {
        let release = (): void => {};
        const released = new Promise<void>((resolve) => {
          release = resolve;
        });
        queueFault(route, (response) =>
          interceptResponse(response, (send) => void released.then(send)),
        );
        return release;
      },
      holdAllResponsesExcept(routes) {
        answeredRoutes = routes;
      },
    },
  };
}
