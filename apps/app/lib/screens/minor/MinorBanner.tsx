import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { useCurrentUser } from "../../session";
import { useLatestUser } from "../../session/queries";
import { MinorNoticeDialog } from "./MinorNoticeDialog";

/** Reopens the under-15 notice. It renders nothing for anyone older. */
export function MinorBanner(): ReactElement | null {
  const { t } = useTranslation("session");
  // Only a minor's answer can change during a session, on the 15th birthday.
  const { isMinor } = useLatestUser(useCurrentUser().isMinor);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  if (!isMinor) return null;

  return (
    <>
      <Banner
        tone="primary"
        icon="information-circle-outline"
        title={t("minor.bannerTitle")}
        message={t("minor.bannerMessage")}
        onPress={() => setIsNoticeVisible(true)}
      />
      <MinorNoticeDialog
        visible={isNoticeVisible}
        onClose={() => setIsNoticeVisible(false)}
      />
    </>
  );
}
