import { useMemo } from "react";

import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from "../session";
import type { AttachmentCache } from "./attachmentCache";

export function useAttachmentCache(): AttachmentCache {
  const { api, storage } = useUserScope();
  const { files, clock } = useServices();
  return useMemo(
    () => ({ api, storage, files, clock }),
    [api, storage, files, clock],
  );
}
