import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../components";
import { useCanWrite } from "./useActiveMailbox";

/** Renders nothing with full access. */
export function ReadOnlyBanner(): ReactElement | null {
  const { t } = useTranslation("mailboxes");
  if (useCanWrite()) return null;
  return <Banner tone="violet" icon="eye-outline" title={t("access.read")} />;
}
