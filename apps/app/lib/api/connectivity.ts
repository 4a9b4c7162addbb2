import { AppError, hasErrorCode, isConnectionError } from "../errors/AppError";
import type { NetworkStatus } from "../platform/networkStatus";
import { createEmitter, type Unsubscribe } from "../platform/subscription";

const FIRST_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 30_000;

export interface Connectivity {
  /** True if the device has no network or the server is unreachable. */
  isOffline(): boolean;
  subscribe(listener: (isOffline: boolean) => void): Unsubscribe;
}

export interface ConnectivityMonitor extends Connectivity {
  /** Runs `request`, and learns from it whether the server is reachable. */
  trackRequest<Result>(request: () => Promise<Result>): Promise<Result>;
  /** Follows the network, and probes an unreachable server until it answers. */
  startMonitoring(): Unsubscribe;
}

function isUnreachableError(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, "service_unavailable");
}

export function createConnectivityMonitor(
  network: NetworkStatus,
  probeServer: () => Promise<unknown>,
): ConnectivityMonitor {
  const changes = createEmitter<boolean>();
  let isStarted = false;
  let isServerReachable = true;
  let wasOffline = !network.isOnline();
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function isOffline(): boolean {
    return !network.isOnline() || !isServerReachable;
  }

  function setServerReachable(isReachable: boolean): void {
    isServerReachable = isReachable;
    if (isReachable) cancelProbe();
    else scheduleProbe();
    if (isOffline() === wasOffline) return;
    wasOffline = isOffline();
    changes.emit(wasOffline);
  }

  function resetReachability(): void {
    probeDelayMs = FIRST_PROBE_DELAY_MS;
    setServerReachable(true);
  }

  function scheduleProbe(): void {
    if (!isStarted || probeTimer !== undefined) return;
    probeTimer = setTimeout(() => {
      probeTimer = undefined;
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      probeServer().then(() => setServerReachable(true), recordFailure);
    }, probeDelayMs);
  }

  function cancelProbe(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  function recordFailure(error: unknown): void {
    if (hasErrorCode(error, "cancelled")) return;
    setServerReachable(!isUnreachableError(error));
  }

  async function trackRequest<Result>(
    request: () => Promise<Result>,
  ): Promise<Result> {
    if (!network.isOnline()) throw new AppError("no_connection");
    try {
      const result = await request();
      // A probe does not reset the delay: it can pass while the database is down.
      resetReachability();
      return result;
    } catch (error) {
      recordFailure(error);
      throw error;
    }
  }

  function startMonitoring(): Unsubscribe {
    isStarted = true;
    wasOffline = isOffline();
    // What was known about the server does not hold on another network.
    const unsubscribe = network.subscribe(resetReachability);
    return () => {
      isStarted = false;
      cancelProbe();
      unsubscribe();
    };
  }

  return {
    isOffline,
    subscribe: changes.subscribe,
    trackRequest,
    startMonitoring,
  };
}
