import { useEffect, useState } from "react";

import type { ServiceInfo } from "../api/generated/schema";
import { reportError } from "../errors/reportError";
import { useServices } from "../platform/ServicesProvider";
import { useIsOffline } from "../query/useIsOffline";
import { useSession } from "../session/SessionProvider";
import { readJson, writeJson } from "../storage/jsonStorage";

const SERVICE_INFO_KEY = "serviceInfo";

/**
 * Public information that screens need also before sign-in and after a wipe,
 * when there is no query cache. Null until the server has answered once.
 */
export function useServiceInfo(): ServiceInfo | null {
  const { cacheStorage, crashReporter } = useServices();
  const { plainStore } = cacheStorage;
  const { publicApi } = useSession().transport;
  const isOffline = useIsOffline();
  const [serviceInfo, setServiceInfo] = useState(() =>
    readJson<ServiceInfo>(plainStore, SERVICE_INFO_KEY),
  );

  useEffect(() => {
    if (isOffline) return;
    const controller = new AbortController();
    publicApi.get("/service-info", { signal: controller.signal }).then(
      (info) => {
        writeJson(plainStore, SERVICE_INFO_KEY, info);
        setServiceInfo(info);
      },
      (error) => reportError(crashReporter, error),
    );
    return () => controller.abort();
  }, [isOffline, publicApi, plainStore, crashReporter]);

  return serviceInfo;
}
